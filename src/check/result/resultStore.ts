import { memoizeByServices } from '@/src/services/memoizeByServices';
import { CountedRecordStore } from '@/src/storage/CountedRecordStore';
import type { KeyValueStore } from '@/src/storage/KeyValueStore';

import { checkResultSchema, type CheckResult } from './checkResult';

export function createResultStore(keyValueStore: KeyValueStore): CountedRecordStore<CheckResult> {
  return new CountedRecordStore(keyValueStore, 'result', checkResultSchema);
}

export const getResultStore = memoizeByServices(({ keyValueStore }) =>
  createResultStore(keyValueStore),
);
