import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useElementSize } from '@/src/components/useElementSize';
import { clamp } from '@/src/dsp/clamp';
import type { Palette } from '@/src/theme/palettes';
import { usePalette } from '@/src/theme/usePalette';

type LevelMeterProps = { label: string; levelDbfs: SharedValue<number> };

const FLOOR_DBFS = -72;
const YELLOW_FROM_DBFS = -12;
const RED_FROM_DBFS = -4;
const SEGMENT_PITCH = 7.5;
const SEGMENT_WIDTH = 5.5;
const METER_HEIGHT = 12;

function getLitColor(palette: Palette, segmentDbfs: number): string {
  if (segmentDbfs > RED_FROM_DBFS) return palette.red;
  return segmentDbfs > YELLOW_FROM_DBFS ? palette.yellow : palette.green;
}

/** A segmented peak meter that follows `levelDbfs` without a React render. */
export function LevelMeter({ label, levelDbfs }: LevelMeterProps): ReactElement {
  const palette = usePalette();
  const { width, onLayout } = useElementSize();
  const segmentCount = Math.floor(width / SEGMENT_PITCH);
  const litStyle = useAnimatedStyle(() => ({
    width: Math.round(segmentCount * clamp(1 - levelDbfs.get() / FLOOR_DBFS, 0, 1)) * SEGMENT_PITCH,
  }));

  const renderSegments = (getColor: (segmentDbfs: number) => string): ReactElement => (
    <View style={{ width }}>
      <Svg width={width} height={METER_HEIGHT}>
        {Array.from({ length: segmentCount }, (_, index) => (
          <Rect
            key={index}
            x={index * SEGMENT_PITCH}
            width={SEGMENT_WIDTH}
            height={METER_HEIGHT}
            rx={2}
            fill={getColor(FLOOR_DBFS * (1 - (index + 1) / segmentCount))}
          />
        ))}
      </Svg>
    </View>
  );

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.meter}>
      <View style={styles.layer}>{renderSegments(() => palette.track)}</View>
      <Animated.View style={[styles.layer, litStyle]}>
        {renderSegments((segmentDbfs) => getLitColor(palette, segmentDbfs))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, height: METER_HEIGHT, maxHeight: METER_HEIGHT },
  layer: { position: 'absolute', height: METER_HEIGHT, overflow: 'hidden' },
});
