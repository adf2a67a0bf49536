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

/** Three fit the narrowest phone. It grows with the system text size, and the columns then wrap. */
const MIN_COLUMN_WIDTH = 88;
/** In a narrower window the long titles wrap, so all break before their last word and stay level. */
const MIN_ONE_LINE_TITLE_WINDOW_WIDTH = 380;

export function ComparisonColumns({
  both,
  currentOnly,
  earlierOnly,
}: BandComparison): ReactElement {
  return (
    <View style={styles.columns}>
      <Column title="Both times" tone="danger" bands={both.map(({ current }) => current)} />
      <Column title="This time only" tone="warning" bands={currentOnly} />
      <Column title="Last time only" tone="success" bands={earlierOnly} />
    </View>
  );
}

function Column({ title, tone, bands }: ColumnProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      aria-label={`${title}: ${bands.map(formatBandTitle).join(', ') || 'none'}`}
      style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
    >
      <Text variant="footnote" weight="semibold" color={tone}>
        {width < MIN_ONE_LINE_TITLE_WINDOW_WIDTH ? title.replace(/ (?=\S+$)/, '\n') : title}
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
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.md, paddingHorizontal: 10 },
});
