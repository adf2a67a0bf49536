import { z } from 'zod';

import { MemoryKeyValueStore } from '@/dev/fakes/MemoryKeyValueStore';

import { RecordStore } from './RecordStore';

const schema = z.object({ id: z.string(), createdAt: z.iso.datetime() });
const createRecord = (id, day = 1) => ({ id, createdAt: `2027-01-0${day}T12:00:00.000Z` });

async function openStore(keyValueStore) {
  const store = new RecordStore(keyValueStore, 'item', schema);
  await store.load();
  return store;
}

const listIds = (store) => store.state.getState().records.map(({ id }) => id);

test('records are listed newest first after a restart', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  const store = await openStore(keyValueStore);
  await store.save(createRecord('middle', 2));
  await store.save(createRecord('newest', 3));
  await store.save(createRecord('oldest', 1));

  expect(listIds(await openStore(keyValueStore))).toEqual(['newest', 'middle', 'oldest']);
});

describe.each([
  ['malformed JSON', '{"schemaVersion":1,'],
  ['JSON null', 'null'],
  ['an invalid field', '{"schemaVersion":1,"data":{"id":7}}'],
  ['a later version', JSON.stringify({ schemaVersion: 2, data: createRecord('unreadable') })],
])('a record with %s', (_name, json) => {
  let keyValueStore;

  beforeEach(async () => {
    keyValueStore = new MemoryKeyValueStore(new Map([['item/unreadable', json]]));
    await (await openStore(keyValueStore)).save(createRecord('readable'));
  });

  test('is counted and does not hide the others', async () => {
    expect((await openStore(keyValueStore)).state.getState()).toMatchObject({
      records: [{ id: 'readable' }],
      unreadableCount: 1,
    });
  });

  test('stays in storage', () => {
    expect(keyValueStore.entries.get('item/unreadable')).toBe(json);
  });
});

test('a failed write leaves the list unchanged', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  const store = await openStore(keyValueStore);
  keyValueStore.remainingWriteCount = 0;

  await expect(store.save(createRecord('first'))).rejects.toThrow();

  expect(listIds(store)).toEqual([]);
});

test('a record that would be unreadable is not written', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  const store = await openStore(keyValueStore);

  await expect(store.save({ id: 'first', createdAt: 'yesterday' })).rejects.toThrow();

  expect(keyValueStore.entries.size).toBe(0);
});

test('loading succeeds on a second attempt after a failed read', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  const store = new RecordStore(keyValueStore, 'item', schema);
  keyValueStore.isReadFailing = true;
  await expect(store.load()).rejects.toThrow();
  keyValueStore.isReadFailing = false;

  await store.load();

  expect(store.state.getState().status).toBe('ready');
});
