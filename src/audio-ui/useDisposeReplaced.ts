import { useAnimatedReaction, useSharedValue, type DerivedValue } from 'react-native-reanimated';

type SkiaObject = { dispose: () => void };

/**
 * Frees the Skia objects that `value` no longer holds, without waiting for garbage collection.
 * Each is kept for one more change, because a React render reads `value` from the JS thread.
 */
export function useDisposeReplaced<Value extends SkiaObject | null>(
  value: DerivedValue<Value>,
): void {
  const replaced = useSharedValue<SkiaObject | null>(null);
  useAnimatedReaction(
    () => value.get(),
    (current, previous) => {
      if (current === previous) return;
      replaced.get()?.dispose();
      replaced.set(previous);
    },
  );
}
