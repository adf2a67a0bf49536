import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/src/components/Card';
import { useElementSize } from '@/src/components/useElementSize';
import { spacing } from '@/src/theme/metrics';
import { usePalette } from '@/src/theme/usePalette';

import { useLevels } from './useLevels';
import { BAR_PITCH, BAR_WIDTH, createWaveformPath } from '../waveformPath';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The last few seconds, with the newest bar on the right. `children` lie over its top. */
export function LiveWaveform({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const { width, height, onLayout } = useElementSize();
  const path = useSharedValue('M0 0');
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));

  useLevels(({ waveform }, previousLevels) => {
    const slotCount = Math.floor(width / BAR_PITCH);
    if (waveform === previousLevels.waveform || slotCount === 0) return;
    const bars = waveform.slice(-slotCount);
    path.set(createWaveformPath(bars, slotCount - bars.length, height));
  });

  return (
    <Card style={styles.well}>
      <View
        accessible
        role="img"
        aria-label="Live waveform"
        onLayout={onLayout}
        style={styles.plot}
      >
        <Svg width={width} height={height}>
          <AnimatedPath
            animatedProps={animatedProps}
            stroke={palette.red}
            strokeWidth={BAR_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  well: { flexGrow: 1, minHeight: 64, maxHeight: 280 },
  plot: { position: 'absolute', inset: spacing.sm },
});
