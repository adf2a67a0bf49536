import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from './KeyValueStore';
import { decodeRecord, encodeRecord } from './recordCodec';

export type StoredRecord = { id: string; createdAt: string };

export type RecordStoreState<Data> = {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  records: readonly Data[];
  /** Records that failed validation. They stay in storage untouched. */
  unreadableCount: number;
};

/** ISO timestamps in UTC sort as plain strings. */
function compareNewestFirst(first: StoredRecord, second: StoredRecord): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? 1 : -1;
}

/** One kind of record, stored under `${kind}/${id}`. State changes only after a write succeeds. */
export class RecordStore<Data extends StoredRecord> {
  readonly state = createStore<RecordStoreState<Data>>(() => ({
    status: 'loading',
    records: [],
    unreadableCount: 0,
  }));
  private loadPromise: Promise<void> | null = null;

  constructor(
    protected readonly keyValueStore: KeyValueStore,
    protected readonly kind: string,
    private readonly schema: ZodType<Data>,
  ) {}

  /** Reads storage once. After a rejection the next call reads again. */
  load(): Promise<void> {
    this.loadPromise ??= this.readStorage().then(
      () => this.state.setState({ status: 'ready' }),
      (error: unknown) => {
        this.loadPromise = null;
        this.state.setState({ status: 'failed' });
        throw error;
      },
    );
    return this.loadPromise;
  }

  findRecord(id: string): Data | undefined {
    return this.state.getState().records.find((record) => record.id === id);
  }

  /** Inserts `record`, or replaces the one with its id. */
  async save(record: Data): Promise<void> {
    await this.load();
    await this.keyValueStore.setItem(this.getKey(record.id), encodeRecord(this.schema, record));
    this.state.setState(({ records }) => ({
      records: [record, ...records.filter(({ id }) => id !== record.id)].sort(compareNewestFirst),
    }));
  }

  async remove(recordId: string): Promise<void> {
    await this.load();
    await this.keyValueStore.removeItem(this.getKey(recordId));
    this.state.setState(({ records }) => ({
      records: records.filter(({ id }) => id !== recordId),
    }));
  }

  protected async readStorage(): Promise<void> {
    const keyPrefix = this.getKey('');
    const keys = (await this.keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const entries = await this.keyValueStore.multiGet(keys);
    const records = entries
      .map(([, json]) => decodeRecord(this.schema, json))
      .filter((record) => record !== null)
      .sort(compareNewestFirst);
    this.state.setState({ records, unreadableCount: entries.length - records.length });
  }

  private getKey(id: string): string {
    return `${this.kind}/${id}`;
  }
}
