import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Touchable } from '@/src/components/Touchable';
import { MIN_TOUCH_SIZE } from '@/src/theme/metrics';
import { usePalette } from '@/src/theme/usePalette';

type PlayButtonProps = { isPlaying: boolean; isDisabled: boolean; onPress: () => void };

/** Drawn, because Android's symbol font has these two shapes only as outlines. */
const PLAY_PATH = 'M15 11.5v21L33 22z';
const PAUSE_PATH = 'M14 12h3.5v20H14zM26.5 12H30v20h-3.5z';

export function PlayButton({ isPlaying, isDisabled, onPress }: PlayButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={isPlaying ? 'Pause' : 'Play'}
      disabled={isDisabled}
      onPress={() => {
        void impactAsync(ImpactFeedbackStyle.Light);
        onPress();
      }}
    >
      <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} viewBox="0 0 44 44">
        <Path
          d={isPlaying ? PAUSE_PATH : PLAY_PATH}
          fill={palette.text}
          stroke={palette.text}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}
