import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatWholeHz } from '@/src/audio-ui/formatFrequency';
import { Card } from '@/src/components/Card';
import { Text } from '@/src/components/Text';
import { spacing } from '@/src/theme/metrics';
import type { Tone } from '@/src/theme/palettes';

import type { BandComparison } from './compareBands';
import { formatBandTitle, formatNominalFrequency, type Band } from '../bands/band';

type ColumnProps = { title: string; tone: Tone; bands: readonly Band[] };

/** Window width, divided by the system text scale, that three columns need. */
const MIN_SCALED_WIDTH = 300;

export function ComparisonColumns({
  both,
  currentOnly,
  earlierOnly,
}: BandComparison): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const flexDirection = width / fontScale < MIN_SCALED_WIDTH ? 'column' : 'row';
  return (
    <View style={[styles.columns, { flexDirection }]}>
      <Column title="Both times" tone="danger" bands={both.map(({ current }) => current)} />
      <Column title="This time only" tone="warning" bands={currentOnly} />
      <Column title="Last time only" tone="success" bands={earlierOnly} />
    </View>
  );
}

function Column({ title, tone, bands }: ColumnProps): ReactElement {
  return (
    <Card
      accessible
      aria-label={`${title}: ${bands.map(formatBandTitle).join(', ') || 'none'}`}
      style={styles.column}
    >
      <Text variant="footnote" weight="semibold" color={tone}>
        {title}
      </Text>
      {bands.length === 0 && <Text color="secondaryText">None</Text>}
      {bands.map(({ centerHz, label }) => (
        <View key={centerHz}>
          <Text variant="headline">{formatNominalFrequency(centerHz)}</Text>
          <Text variant="subtitle" color="secondaryText">
            {label}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {formatWholeHz(centerHz)} Hz
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.sm },
  column: { flex: 1, gap: spacing.md, paddingVertical: spacing.md, paddingHorizontal: 10 },
});
