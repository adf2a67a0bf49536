import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/src/theme/palettes';
import { usePalette } from '@/src/theme/usePalette';

type SegmentedProgressProps = { label: string; segmentColors: readonly ColorRole[] };

export function SegmentedProgress({ label, segmentColors }: SegmentedProgressProps): ReactElement {
  const palette = usePalette();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.row}>
      {segmentColors.map((color, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: palette[color] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  segment: { flex: 1, height: 4, borderRadius: 2 },
});
