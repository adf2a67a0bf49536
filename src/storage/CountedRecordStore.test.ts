import * as fc from 'fast-check';
import { z } from 'zod';

import { MemoryKeyValueStore } from '@/dev/fakes/MemoryKeyValueStore';

import { CountedRecordStore } from './CountedRecordStore';

const schema = z.object({ id: z.string(), createdAt: z.string(), sequenceNumber: z.int() });
const createFields = (id) => ({ id, createdAt: '2027-01-01T12:00:00.000Z' });

async function openStore(keyValueStore) {
  const store = new CountedRecordStore(keyValueStore, 'item', schema);
  await store.load();
  return store;
}

test('a double tap creates and counts one record', async () => {
  const store = await openStore(new MemoryKeyValueStore());

  await Promise.all([store.create(createFields('first')), store.create(createFields('first'))]);

  expect(store.createdCount.getState()).toBe(1);
});

test('concurrent creations are each counted', async () => {
  const store = await openStore(new MemoryKeyValueStore());

  await Promise.all([store.create(createFields('first')), store.create(createFields('second'))]);

  expect(store.createdCount.getState()).toBe(2);
});

test('after a kill at any write, the count equals the records that were ever stored', async () => {
  const operations = fc.array(fc.constantFrom('create', 'remove-newest', 'remove-oldest'));
  await fc.assert(
    fc.asyncProperty(operations, fc.nat(12), async (operationNames, writeCount) => {
      const keyValueStore = new MemoryKeyValueStore();
      const store = await openStore(keyValueStore);
      keyValueStore.remainingWriteCount = writeCount;
      let expectedCount = 0;
      for (const [index, name] of operationNames.entries()) {
        const target = store.state.getState().records.at(name === 'remove-newest' ? 0 : -1);
        const operation =
          name === 'create'
            ? store.create(createFields(String(index))).then(() => expectedCount++)
            : store.remove(target?.id ?? 'absent');
        await operation.catch(() => {});
      }

      expect((await openStore(keyValueStore)).createdCount.getState()).toBe(expectedCount);
    }),
    { seed: 1 },
  );
});
