import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/usePalette';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: radii.card, overflow: 'hidden' },
}));
