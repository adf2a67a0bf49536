import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAllowances } from '@/src/billing/EntitlementStore';
import { LIMIT_EXPLANATIONS } from '@/src/billing/limitExplanations';
import { requestUpgrade } from '@/src/billing/UpgradeSheet';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { chooseOption } from '@/src/components/dialog/chooseOption';
import { EmptyState } from '@/src/components/EmptyState';
import { formatDay, formatDayAndTime } from '@/src/components/formatText';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/Screen';
import { Section } from '@/src/components/Section';
import { Text } from '@/src/components/Text';
import { useServices } from '@/src/services/ServicesContext';
import { useRecords } from '@/src/storage/useRecords';
import { spacing } from '@/src/theme/metrics';

import { compareBands, findEarlierResults } from './compareBands';
import { ComparisonChart } from './ComparisonChart';
import { ComparisonColumns } from './ComparisonColumns';
import { formatBandSummary } from '../bands/band';
import { RouteResult } from '../history/RouteResult';
import type { CheckResult } from '../result/checkResult';
import { getResultStore } from '../result/resultStore';
import { useVenueName } from '../venues/useVenues';

const TITLE = 'Compare';

export function CompareScreen(): ReactElement {
  const { canCompare } = useAllowances();
  return (
    <RouteResult title={TITLE}>
      {(result) => (
        <Screen kind="back" title={TITLE}>
          {canCompare ? (
            <Comparison result={result} />
          ) : (
            <EmptyState icon="lock" {...LIMIT_EXPLANATIONS.compare}>
              <Button label="See Full version" onPress={() => void requestUpgrade('compare')} />
            </EmptyState>
          )}
        </Screen>
      )}
    </RouteResult>
  );
}

function Comparison({ result }: { result: CheckResult }): ReactElement {
  const venueName = useVenueName(result.venueId);
  const { records } = useRecords(getResultStore(useServices()));
  const [chosenId, setChosenId] = useState<string | null>(null);
  const earlierResults = findEarlierResults(records, result);
  const earlierResult = earlierResults.find(({ id }) => id === chosenId) ?? earlierResults[0];

  if (!earlierResult) {
    return (
      <EmptyState
        icon="compare"
        title="No earlier visit"
        message={`This is the first saved check at ${venueName}. Save another there to see which bands come back.`}
      />
    );
  }

  const chooseEarlierResult = async (): Promise<void> => {
    const options = earlierResults.map(({ id, createdAt, bands }) => ({
      value: id,
      label: formatDayAndTime(createdAt),
      subtitle: formatBandSummary(bands),
      isSelected: id === earlierResult.id,
    }));
    setChosenId((await chooseOption('Compare with', options)) ?? chosenId);
  };

  const comparison = compareBands(result.bands, earlierResult.bands);
  const changes = earlierResult.changes.trim();
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {venueName}
        </Text>
        <Text variant="subtitle" color="secondaryText">
          {formatDayAndTime(result.createdAt)} against {formatDayAndTime(earlierResult.createdAt)}
        </Text>
      </View>
      <ComparisonChart {...comparison} />
      <ComparisonColumns {...comparison} />
      <Section title="What you changed last time">
        <Card style={styles.changes}>
          <Text variant="message" color={changes ? 'text' : 'secondaryText'}>
            {changes || 'Nothing was noted.'}
          </Text>
        </Card>
      </Section>
      <GroupedList>
        <ListRow
          icon="calendar"
          title="Compare with"
          value={formatDay(earlierResult.createdAt)}
          onPress={() => void chooseEarlierResult()}
        />
      </GroupedList>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
  changes: { padding: spacing.lg },
});
