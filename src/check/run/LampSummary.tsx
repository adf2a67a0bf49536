import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/Text';
import { spacing } from '@/src/theme/metrics';

import type { CheckRunState } from './CheckRun';
import { formatLiveFrequency } from './formatLiveFrequency';
import { Lamp } from './Lamp';
import { RATING_STYLES } from '../bands/ratingStyles';

const BULB_DIAMETER = 26;

/** The lamp on one line, for the phases in which the countdown has the screen. */
export function LampSummary({ rating, frequencyHz }: CheckRunState): ReactElement {
  const { label, tone } = RATING_STYLES[rating];
  const frequency = rating !== 'clear' && frequencyHz ? formatLiveFrequency(frequencyHz) : null;
  return (
    <View style={styles.summary}>
      <Lamp rating={rating} bulbDiameter={BULB_DIAMETER} />
      <Text variant="label" color={tone} isTabular style={styles.label}>
        {frequency ? `${label} · ${frequency.value}\u00A0${frequency.unit}` : label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
