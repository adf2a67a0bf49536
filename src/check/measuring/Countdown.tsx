import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { formatCount } from '@/src/components/formatText';
import { Text } from '@/src/components/Text';
import { spacing } from '@/src/theme/metrics';
import { usePalette } from '@/src/theme/usePalette';

import { Instruction, type InstructionProps } from './Instruction';
import { useIsCompactHeight } from './useIsCompactHeight';

type CountdownProps = InstructionProps & {
  /** Rounded up to whole seconds. */
  remainingSec: number;
  durationSec: number;
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const DIAMETERS = { regular: 256, compact: 160 };
const STROKE_WIDTH = 8;
const ONE_SECOND_LINEAR = { duration: 1000, easing: Easing.linear };

/** A ring that empties around the remaining seconds, above what to do meanwhile. */
export function Countdown({
  remainingSec,
  durationSec,
  ...instructionProps
}: CountdownProps): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompactHeight();
  const diameter = isCompact ? DIAMETERS.compact : DIAMETERS.regular;
  const radius = (diameter - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth: STROKE_WIDTH };

  const elapsedRatio = useSharedValue(0);
  useEffect(() => {
    // The ring runs from this second to the next, so it cannot drift from the number.
    elapsedRatio.set(1 - remainingSec / durationSec);
    elapsedRatio.set(withTiming(1 - (remainingSec - 1) / durationSec, ONE_SECOND_LINEAR));
  }, [elapsedRatio, remainingSec, durationSec]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * elapsedRatio.get(),
  }));

  return (
    <View style={styles.countdown}>
      <View
        accessible
        role="timer"
        aria-label={`${formatCount(remainingSec, 'second')} left`}
        style={[styles.dial, { width: diameter, height: diameter }]}
      >
        <View style={styles.ring}>
          <Svg width={diameter} height={diameter} fill="none">
            <Circle {...ring} stroke={palette.field} />
            <AnimatedCircle
              {...ring}
              stroke={palette.accent}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          </Svg>
        </View>
        <Text variant={isCompact ? 'readout' : 'display'} isTabular>
          {remainingSec}
        </Text>
      </View>
      <Instruction {...instructionProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  dial: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
