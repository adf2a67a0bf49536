import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWholeHz } from '@/src/audio-ui/formatFrequency';
import { Card } from '@/src/components/Card';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { Section } from '@/src/components/Section';
import { Text } from '@/src/components/Text';
import { spacing } from '@/src/theme/metrics';

import type { Measurement } from './checkResult';
import { FaderGraphic } from './FaderGraphic';
import { ResultHeadline } from './ResultHeadline';
import { getNextSteps, getObservations, SHOW_LEVEL_REMINDER } from './resultWording';
import { formatBandTitle, formatNearestFader, type Band } from '../bands/band';
import { RatingBadge } from '../bands/RatingBadge';
import { NumberedSteps } from '../NumberedSteps';

/** What a check found and what to do about it, for a new and for a saved result. */
export function ResultReport({ measurement }: { measurement: Measurement }): ReactElement {
  const { bands } = measurement;
  const otherBands = bands.slice(1);
  return (
    <>
      <ResultHeadline measurement={measurement} />
      <FaderGraphic bands={bands} />
      {otherBands.length > 0 && (
        <GroupedList separatorInset={spacing.lg}>
          {otherBands.map((band) => (
            <BandRow key={band.centerHz} band={band} />
          ))}
        </GroupedList>
      )}
      <GroupedList>
        {getObservations(measurement).map(({ icon, title, advice }) => (
          <ListRow key={title} icon={icon} title={title} subtitle={advice} />
        ))}
      </GroupedList>
      <Section title="What to do next" footnote={SHOW_LEVEL_REMINDER}>
        <Card>
          <NumberedSteps steps={getNextSteps(bands)} />
        </Card>
      </Section>
    </>
  );
}

function BandRow({ band }: { band: Band }): ReactElement {
  return (
    <View accessible style={styles.bandRow}>
      <View>
        <Text variant="headline">{formatBandTitle(band)}</Text>
        <Text variant="subtitle" color="secondaryText">
          {formatWholeHz(band.centerHz)} Hz · fader {formatNearestFader(band.centerHz)}
        </Text>
      </View>
      <View>
        <RatingBadge score={band.score} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bandRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
});
