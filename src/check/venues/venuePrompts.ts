import { randomUUID } from 'expo-crypto';

import { promptForName } from '@/src/components/dialog/promptForName';
import type { Services } from '@/src/services/Services';
import { nameSchema } from '@/src/storage/nameSchema';
import { getUserSettingsStore } from '@/src/storage/UserSettingsStore';

import { getVenueStore, type Venue } from './VenueStore';

type VenuePromptOptions = {
  title: string;
  initialName?: string;
  /** Receives a valid name. Resolves with a message for the user, or with null on success. */
  submitValidName: (name: string) => Promise<string | null>;
};

function promptForVenueName({ submitValidName, ...options }: VenuePromptOptions): Promise<void> {
  return promptForName({
    ...options,
    fieldLabel: 'Venue name',
    submitName: async (typedName) => {
      const { success, data: name, error } = nameSchema.safeParse(typedName);
      return success ? submitValidName(name) : error.issues[0]!.message;
    },
  });
}

/** Creates and selects a venue, or selects the one that has the typed name. Null if cancelled. */
export async function promptForNewVenue(services: Services, title: string): Promise<Venue | null> {
  const store = getVenueStore(services);
  let selectedVenue: Venue | null = null;
  await promptForVenueName({
    title,
    submitValidName: async (name) => {
      const existingVenue = await store.findByName(name);
      const venue = existingVenue ?? {
        id: randomUUID(),
        name,
        createdAt: new Date().toISOString(),
      };
      if (!existingVenue) await store.save(venue);
      getUserSettingsStore(services).update({ lastVenueId: venue.id });
      selectedVenue = venue;
      return null;
    },
  });
  return selectedVenue;
}

export function promptForVenueRename(services: Services, venue: Venue): Promise<void> {
  const store = getVenueStore(services);
  return promptForVenueName({
    title: 'Rename venue',
    initialName: venue.name,
    submitValidName: async (name) => {
      const existingVenue = await store.findByName(name);
      if (existingVenue && existingVenue.id !== venue.id) return 'Another venue has this name.';
      await store.save({ ...venue, name });
      return null;
    },
  });
}
