import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { RecordStore, RecordStoreState, StoredRecord } from './RecordStore';

/** Loads `store` and follows its state. `reload` tries again after the status `failed`. */
export function useRecords<Data extends StoredRecord>(
  store: RecordStore<Data>,
): RecordStoreState<Data> & { reload: () => void } {
  const reload = useCallback(() => {
    // The status reports the failure.
    store.load().catch(() => {});
  }, [store]);
  useEffect(reload, [reload]);
  return { ...useStore(store.state), reload };
}
