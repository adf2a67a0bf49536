import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { chooseOption } from '@/src/components/dialog/chooseOption';
import { EmptyState } from '@/src/components/EmptyState';
import { formatCount } from '@/src/components/formatText';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { RecordsBoundary } from '@/src/components/RecordsBoundary';
import { Screen } from '@/src/components/Screen';
import { useServices } from '@/src/services/ServicesContext';
import { useRecords } from '@/src/storage/useRecords';
import { spacing } from '@/src/theme/metrics';

import { ResultRow } from './ResultRow';
import { MeasureButton } from '../measuring/MeasureButton';
import type { CheckResult } from '../result/checkResult';
import { getResultStore } from '../result/resultStore';
import { useRemainingSavesText } from '../result/useRemainingSavesText';
import { getVenueStore, sortVenuesByName } from '../venues/VenueStore';

const ALL_VENUES = { id: 'all', name: 'All venues' };

export function PastResultsScreen(): ReactElement {
  const results = useRecords(getResultStore(useServices()));
  return (
    <Screen kind="back" title="Past results" isScrollable={results.records.length === 0}>
      <RecordsBoundary state={results} noun="result">
        {results.records.length > 0 ? (
          <ResultList results={results.records} />
        ) : (
          <EmptyState
            icon="history"
            title="No saved results"
            message="Run a check and save it. It will be kept here with its venue."
          >
            <MeasureButton label="Start check" onPress={() => router.navigate('/check')} />
          </EmptyState>
        )}
      </RecordsBoundary>
    </Screen>
  );
}

function ResultList({ results }: { results: readonly CheckResult[] }): ReactElement {
  const { records: venues } = useRecords(getVenueStore(useServices()));
  const remainingSavesText = useRemainingSavesText();
  const [filterId, setFilterId] = useState(ALL_VENUES.id);
  const visitedVenueIds = new Set(results.map(({ venueId }) => venueId));
  const visitedVenues = venues.filter(({ id }) => visitedVenueIds.has(id));
  // Deleting a venue's last result lifts the filter.
  const filter = visitedVenues.find(({ id }) => id === filterId) ?? ALL_VENUES;
  const selectResults = (venueId: string): readonly CheckResult[] =>
    venueId === ALL_VENUES.id ? results : results.filter((result) => result.venueId === venueId);

  async function chooseFilter(): Promise<void> {
    const options = [ALL_VENUES, ...sortVenuesByName(visitedVenues)].map(({ id, name }) => ({
      value: id,
      label: name,
      subtitle: formatCount(selectResults(id).length, 'result'),
      isSelected: id === filter.id,
    }));
    setFilterId((await chooseOption('Show results from', options)) ?? filter.id);
  }

  return (
    <FlashList
      data={selectResults(filter.id)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ResultRow result={item} />}
      // By default the list holds its rows in position, which scrolls new first rows out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          <GroupedList footnote={remainingSavesText}>
            <ListRow
              icon="filter"
              title="Show"
              value={filter.name}
              onPress={() => void chooseFilter()}
            />
          </GroupedList>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.lg } });
