import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/theme/usePalette';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: palette.track },
  fill: { height: 4, backgroundColor: palette.accent },
}));
