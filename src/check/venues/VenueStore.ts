import { z } from 'zod';

import { memoizeByServices } from '@/src/services/memoizeByServices';
import type { KeyValueStore } from '@/src/storage/KeyValueStore';
import { nameSchema } from '@/src/storage/nameSchema';
import { RecordStore } from '@/src/storage/RecordStore';

const venueSchema = z.object({ id: z.string(), name: nameSchema, createdAt: z.iso.datetime() });

export type Venue = z.infer<typeof venueSchema>;

/** NFKC equates full-width and half-width forms; upper case also equates ß with ss. */
function getComparisonKey(name: string): string {
  return name.normalize('NFKC').toUpperCase();
}

export function sortVenuesByName(venues: readonly Venue[]): Venue[] {
  return [...venues].sort((first, second) => first.name.localeCompare(second.name));
}

export class VenueStore extends RecordStore<Venue> {
  constructor(keyValueStore: KeyValueStore) {
    super(keyValueStore, 'venue', venueSchema);
  }

  /** `name` must be output of `nameSchema`, which has already removed stray spaces. */
  async findByName(name: string): Promise<Venue | undefined> {
    await this.load();
    const key = getComparisonKey(name);
    return this.state.getState().records.find((venue) => getComparisonKey(venue.name) === key);
  }
}

export const getVenueStore = memoizeByServices(
  ({ keyValueStore }) => new VenueStore(keyValueStore),
);
