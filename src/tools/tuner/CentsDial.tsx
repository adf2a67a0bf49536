import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/src/components/Text';
import { useElementSize } from '@/src/components/useElementSize';
import { usePalette } from '@/src/theme/usePalette';

import { getIntonationColor, IN_TUNE_CENTS } from './cents';

const MAX_CENTS = 50;
const DEGREES_PER_CENT = 0.9;
const TICK_STEP_CENTS = 2.5;
const MAJOR_TICK_STEP_CENTS = 12.5;
const TICKS_CENTS = Array.from(
  { length: (2 * MAX_CENTS) / TICK_STEP_CENTS + 1 },
  (_, index) => index * TICK_STEP_CENTS - MAX_CENTS,
);

// Lengths in the units of the drawing, which is scaled to fit. The pivot lies below it.
const WIDTH = 300;
const HEIGHT = 114;
const TOP_MARGIN = 2;
const RADIUS = 207;
const MINOR_TICK_LENGTH = 12;
const MAJOR_TICK_LENGTH = 22;
const NEEDLE_LENGTH = 108;

const NEEDLE_WIDTH = 4;
/** Critically damped. Unlike a timed animation, a spring keeps its speed when a reading moves it. */
const NEEDLE_SPRING = { mass: 1, stiffness: 400, damping: 40 };

type CentsDialProps = {
  /** Null rests a grey needle in the middle. */
  cents: number | null;
  hasLabels?: boolean;
};

/** Decorative: the text beside it gives the same reading. Fills the width of its parent. */
export function CentsDial({ cents, hasLabels }: CentsDialProps): ReactElement {
  const { width, onLayout } = useElementSize();
  return (
    <View aria-hidden onLayout={onLayout} style={styles.dial}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-WIDTH / 2} ${-RADIUS - TOP_MARGIN} ${WIDTH} ${HEIGHT}`}
      >
        {TICKS_CENTS.map((tickCents) => (
          <Tick key={tickCents} cents={tickCents} />
        ))}
      </Svg>
      <Needle cents={cents} scale={width / WIDTH} />
      {hasLabels && (
        <View style={styles.labels}>
          {[`−${MAX_CENTS}`, `+${MAX_CENTS}`].map((label) => (
            <Text key={label} variant="caption" color="secondaryText" allowFontScaling={false}>
              {label}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

function Tick({ cents }: { cents: number }): ReactElement {
  const palette = usePalette();
  const isMajor = cents % MAJOR_TICK_STEP_CENTS === 0;
  const neutralColor = isMajor ? palette.secondaryText : palette.track;
  return (
    <Line
      y1={-RADIUS}
      y2={-RADIUS + (isMajor ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH)}
      transform={`rotate(${cents * DEGREES_PER_CENT})`}
      stroke={Math.abs(cents) <= IN_TUNE_CENTS ? palette.green : neutralColor}
      strokeWidth={2}
      strokeLinecap="round"
    />
  );
}

function Needle({ cents, scale }: { cents: number | null; scale: number }): ReactElement {
  const palette = usePalette();
  const color = cents === null ? palette.track : palette[getIntonationColor(cents)];
  const targetDegrees = Math.round(cents ?? 0) * DEGREES_PER_CENT;
  const degrees = useSharedValue(targetDegrees);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  useEffect(() => degrees.set(withSpring(targetDegrees, NEEDLE_SPRING)), [degrees, targetDegrees]);

  // The arm is twice the radius long, so that its centre, about which it turns, is the pivot.
  return (
    <Animated.View
      style={[styles.arm, { top: TOP_MARGIN * scale, height: 2 * RADIUS * scale }, rotation]}
    >
      <View style={[styles.needle, { height: NEEDLE_LENGTH * scale, backgroundColor: color }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dial: { width: '100%', aspectRatio: WIDTH / HEIGHT, pointerEvents: 'none' },
  arm: { position: 'absolute', alignSelf: 'center', width: NEEDLE_WIDTH },
  needle: { borderRadius: NEEDLE_WIDTH / 2 },
  labels: {
    position: 'absolute',
    left: '3%',
    right: '3%',
    top: '78%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
