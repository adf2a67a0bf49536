import { useServices } from '@/src/services/ServicesContext';
import { useRecords } from '@/src/storage/useRecords';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

import { getVenueStore, type Venue } from './VenueStore';

function useVenue(venueId: string | null): Venue | undefined {
  return useRecords(getVenueStore(useServices())).records.find(({ id }) => id === venueId);
}

/** The venue of the next check: the one that was chosen last. */
export function useSelectedVenue(): Venue | undefined {
  const [lastVenueId] = useUserSetting('lastVenueId');
  return useVenue(lastVenueId);
}

/** A result stays usable when the record of its venue is unreadable. */
export function useVenueName(venueId: string): string {
  return useVenue(venueId)?.name ?? 'Unknown venue';
}
