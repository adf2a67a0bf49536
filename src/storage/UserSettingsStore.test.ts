import { MemoryKeyValueStore } from '@/dev/fakes/MemoryKeyValueStore';

import { UserSettingsStore } from './UserSettingsStore';

const createStorage = (data) =>
  new MemoryKeyValueStore(new Map([['settings', JSON.stringify({ schemaVersion: 1, data })]]));

async function readSettings(keyValueStore) {
  const store = new UserSettingsStore(keyValueStore);
  await store.load();
  return store.state.getState();
}

test('an invalid field falls back to its default and keeps the others', async () => {
  const settings = await readSettings(createStorage({ metronomeBpm: 9000, octave: 2 }));
  expect(settings).toMatchObject({ metronomeBpm: 100, octave: 2 });
});

test('a change after a failed read at launch keeps the stored settings', async () => {
  const keyValueStore = createStorage({ octave: 2 });
  const store = new UserSettingsStore(keyValueStore);
  keyValueStore.isReadFailing = true;
  await expect(store.load()).rejects.toThrow();
  keyValueStore.isReadFailing = false;

  store.update({ metronomeBpm: 113 });
  await new Promise(setImmediate);

  expect(await readSettings(keyValueStore)).toMatchObject({ metronomeBpm: 113, octave: 2 });
});
