import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/ListRow';

import { useSelectedVenue } from './useVenues';

/** Shows the selected venue and opens the picker. */
export function VenueRow(): ReactElement {
  return (
    <ListRow
      icon="venue"
      title="Venue"
      value={useSelectedVenue()?.name ?? 'Not chosen'}
      onPress={() => router.navigate('/venues')}
    />
  );
}
