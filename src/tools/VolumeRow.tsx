import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Slider } from '@/src/components/Slider';
import { spacing } from '@/src/theme/metrics';

type VolumeRowProps = { volume: number; onChange: (volume: number) => void };

/** A volume slider that lines up with the ListRows of a GroupedList. */
export function VolumeRow({ volume, onChange }: VolumeRowProps): ReactElement {
  return (
    <Slider label="Volume" icon="volume" value={volume} onChange={onChange} style={styles.row} />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
