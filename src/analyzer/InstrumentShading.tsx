import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/Text';
import { convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';
import { spacing } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/usePalette';

import type { InstrumentZone } from './instruments';

type InstrumentShadingProps = { zones: readonly InstrumentZone[]; plotWidth: number };

const ZONE_GAP = 1;

export function InstrumentShading({ zones, plotWidth }: InstrumentShadingProps): ReactElement[] {
  const styles = useStyles();
  return zones.map(({ name, lowerHz, upperHz }) => {
    const left = plotWidth * convertHzToAxisPosition(lowerHz);
    const right = plotWidth * convertHzToAxisPosition(upperHz);
    return (
      <View key={name} style={[styles.zone, { left, width: right - left - ZONE_GAP }]}>
        <View style={styles.shade} />
        <Text variant="caption" isCentered allowFontScaling={false} style={styles.name}>
          {name}
        </Text>
      </View>
    );
  });
}

const useStyles = createThemedStyles((palette) => ({
  zone: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'flex-end' },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: palette.accent, opacity: 0.12 },
  name: { paddingVertical: spacing.xs / 2, backgroundColor: palette.accentFill },
}));
