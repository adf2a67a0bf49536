import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/usePalette';

import type { Beat } from './BarLoop';

type BeatDotsProps = { beatsPerBar: number; beat: Pick<Beat, 'index' | 'timeSec'> | null };

const CELL_SIZE = 48;
const HALO_OPACITY = 0.45;
/** A fade is not motion, and in a bar of one beat it is all that shows the beat. */
const HALO_FADE = { duration: 190, reduceMotion: ReduceMotion.Never };

/** One dot per beat of the bar. The current one is larger, coloured and flashes. */
export function BeatDots({ beatsPerBar, beat }: BeatDotsProps): ReactElement {
  const styles = useStyles();
  const label = beat ? `Beat ${beat.index + 1} of ${beatsPerBar}` : `Bar of ${beatsPerBar}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: beatsPerBar }, (_, index) => (
        <View key={index} style={styles.cell}>
          {index === beat?.index && <Halo key={beat.timeSec} />}
          <View style={[styles.dot, index === beat?.index && styles.currentDot]} />
        </View>
      ))}
    </View>
  );
}

function Halo(): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(HALO_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(0, HALO_FADE)), [opacity]);
  return <Animated.View style={[styles.halo, animatedStyle]} />;
}

const useStyles = createThemedStyles((palette) => ({
  row: { height: CELL_SIZE, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  cell: {
    flex: 1,
    maxWidth: CELL_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: '56%', height: '56%', borderRadius: radii.capsule, backgroundColor: palette.track },
  currentDot: { width: '78%', height: '78%', backgroundColor: palette.accent },
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.capsule,
    backgroundColor: palette.accent,
    transform: [{ scale: 1.15 }],
  },
}));
