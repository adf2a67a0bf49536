import fixture from '@/dev/fixtures/formatVersion1.json';
import { createTestServices } from '@/dev/testing/createTestServices';
import { createPcmNoise, decodeTake, listTakes } from '@/dev/testing/recordingFixtures';
import { getEntitlementStore } from '@/src/billing/EntitlementStore';
import { getResultStore } from '@/src/check/result/resultStore';
import { getVenueStore } from '@/src/check/venues/VenueStore';
import { getVoiceProfileStore } from '@/src/check/voice/voiceProfileStore';
import { inspectTakeFile } from '@/src/recording/takes/takeFile';
import { getTakeLibrary } from '@/src/recording/takes/TakeLibrary';
import { getQuizSetStore } from '@/src/training/history/quizSets';

import { getUserSettingsStore } from './UserSettingsStore';

// The fixture is what version 1.0.0 stored. It never changes: every later release must open it.
const getTakeStore = (services) => getTakeLibrary(services).store;
let services;

beforeEach(async () => {
  services = createTestServices();
  for (const [key, record] of Object.entries(fixture.records)) {
    await services.keyValueStore.setItem(key, JSON.stringify(record));
  }
  for (const [path, base64] of Object.entries(fixture.base64Files)) {
    services.fileStore.createFile(path).write(0, Buffer.from(base64, 'base64'));
  }
  await services.entitlementCache.write(JSON.stringify(fixture.entitlement));
});

test.each([
  ['venue', getVenueStore],
  ['result', getResultStore],
  ['voiceProfile', getVoiceProfileStore],
  ['quizSet', getQuizSetStore],
  ['take', getTakeStore],
])('every stored %s opens with all its fields', async (kind, getStore) => {
  const storedEntries = Object.entries(fixture.records).filter(([key]) =>
    key.startsWith(`${kind}/`),
  );
  await getStore(services).load();

  expect.assertions(storedEntries.length || 1);
  for (const [, { data }] of storedEntries) {
    expect(getStore(services).findRecord(data.id)).toMatchObject(data);
  }
});

test.each([
  ['results', getResultStore, 3],
  ['takes', getTakeStore, 2],
])('the count of %s includes the deleted one', async (_name, getStore, expectedCount) => {
  await getStore(services).load();
  expect(getStore(services).createdCount.getState()).toBe(expectedCount);
});

test('every setting keeps its value', async () => {
  await getUserSettingsStore(services).load();
  expect(getUserSettingsStore(services).state.getState()).toMatchObject(
    fixture.records.settings.data,
  );
});

test('the Full version stays unlocked', async () => {
  await getEntitlementStore(services).loadCache();
  expect(getEntitlementStore(services).state.getState().full).toBe(true);
});

test('the take’s audio is intact after the launch repair', async () => {
  await getTakeLibrary(services).recoverTakes();
  const [take] = listTakes(services);

  expect(inspectTakeFile(services.fileStore, take)).toBe('intact');
  expect(decodeTake(services, take).channels).toEqual([
    createPcmNoise(1000, 1),
    createPcmNoise(1000, 2),
  ]);
});
