import { getEntitlementStore } from '@/src/billing/EntitlementStore';
import { getRemainingCount } from '@/src/billing/freeLimits';
import { requestUpgrade } from '@/src/billing/UpgradeSheet';
import type { Services } from '@/src/services/Services';

import type { Measurement, ResultNotes } from './checkResult';
import { getResultStore } from './resultStore';
import { promptForNewVenue } from '../venues/venuePrompts';
import type { Venue } from '../venues/VenueStore';

/**
 * Offers Full when no free save is left, and asks for a venue when none is selected. Resolves with
 * false when the user declines either, and rejects when storage fails.
 */
export async function saveNewResult(
  services: Services,
  result: Measurement & ResultNotes,
  selectedVenue: Venue | undefined,
): Promise<boolean> {
  const store = getResultStore(services);
  await store.load();
  const { resultCount } = getEntitlementStore(services).getAllowances();
  const hasSaveLeft = getRemainingCount(resultCount, store.createdCount.getState()) > 0;
  if (!hasSaveLeft && !(await requestUpgrade('results'))) return false;
  const venue = selectedVenue ?? (await promptForNewVenue(services, 'Where was this check?'));
  if (!venue) return false;
  await store.create({ ...result, venueId: venue.id });
  return true;
}
