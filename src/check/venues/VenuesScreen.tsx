import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { formatCount } from '@/src/components/formatText';
import { GroupedList } from '@/src/components/GroupedList';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { RecordsBoundary } from '@/src/components/RecordsBoundary';
import { Screen } from '@/src/components/Screen';
import { leaveScreen } from '@/src/components/ScreenHeader';
import { useServices } from '@/src/services/ServicesContext';
import { useRecords } from '@/src/storage/useRecords';
import { useUserSetting } from '@/src/storage/UserSettingsStore';
import { spacing } from '@/src/theme/metrics';

import { promptForNewVenue, promptForVenueRename } from './venuePrompts';
import { getVenueStore, sortVenuesByName, type Venue } from './VenueStore';
import { getResultStore } from '../result/resultStore';

export function VenuesScreen(): ReactElement {
  const services = useServices();
  const venues = useRecords(getVenueStore(services));
  const sortedVenues = sortVenuesByName(venues.records);

  async function addVenue(): Promise<void> {
    if (await promptForNewVenue(services, 'New venue')) leaveScreen();
  }

  return (
    <Screen
      kind="back"
      title="Venues"
      footer={<Button icon="add" label="New venue" onPress={() => void addVenue()} />}
    >
      <RecordsBoundary state={venues} noun="venue">
        {sortedVenues.length === 0 ? (
          <EmptyState
            icon="venue"
            title="No venues yet"
            message="Add the room you are in. Saved results are kept by venue."
          />
        ) : (
          <GroupedList>
            {sortedVenues.map((venue) => (
              <VenueOption key={venue.id} venue={venue} />
            ))}
          </GroupedList>
        )}
      </RecordsBoundary>
    </Screen>
  );
}

function VenueOption({ venue }: { venue: Venue }): ReactElement {
  const services = useServices();
  const [lastVenueId, setLastVenueId] = useUserSetting('lastVenueId');
  const { records: results } = useRecords(getResultStore(services));
  const resultCount = results.filter(({ venueId }) => venueId === venue.id).length;
  const isSelected = venue.id === lastVenueId;
  const countText = resultCount === 0 ? 'No results yet' : formatCount(resultCount, 'result');
  return (
    <View style={styles.option}>
      <View style={styles.name}>
        <ListRow
          icon={isSelected ? 'checkCircle' : 'venue'}
          iconColor={isSelected ? 'accent' : 'secondaryText'}
          title={venue.name}
          subtitle={isSelected ? `Selected · ${countText}` : countText}
          accessory={null}
          onPress={() => {
            setLastVenueId(venue.id);
            leaveScreen();
          }}
        />
      </View>
      <IconButton
        icon="edit"
        label={`Rename ${venue.name}`}
        size={20}
        onPress={() => void promptForVenueRename(services, venue)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  name: { flex: 1 },
});
