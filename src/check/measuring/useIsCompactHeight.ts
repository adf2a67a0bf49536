import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 720;

/** A running measurement is watched hands-free, so on a short phone it shrinks to fit. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
