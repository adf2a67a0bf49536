import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { decodeRecord, encodeRecord } from './recordCodec';
import { RecordStore, type StoredRecord } from './RecordStore';

/** `sequenceNumber` is the value of the creation counter once this record existed. */
export type CountedRecord = StoredRecord & { sequenceNumber: number };

const counterSchema = z.int().nonnegative();

/**
 * A RecordStore that also counts how many records were ever created, for the free limits.
 *
 * Two keys cannot be written atomically, so creation is one write: the record carries the count.
 * The counter's own key is written before any removal, and loading takes the larger of the two.
 */
export class CountedRecordStore<Data extends CountedRecord> extends RecordStore<Data> {
  readonly createdCount = createStore<number>(() => 0);
  private readonly mutex = new Mutex();

  /** Stores and counts a new record. A repeated call with the same id counts once. */
  create(fields: Omit<Data, 'sequenceNumber'>): Promise<Data> {
    return this.mutex.runExclusive(async () => {
      await this.load();
      const sequenceNumber =
        this.findRecord(fields.id)?.sequenceNumber ?? this.createdCount.getState() + 1;
      const record = { ...fields, sequenceNumber } as Data;
      await this.save(record);
      this.createdCount.setState((count) => Math.max(count, sequenceNumber));
      return record;
    });
  }

  override remove(recordId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.load();
      const counterJson = encodeRecord(counterSchema, this.createdCount.getState());
      await this.keyValueStore.setItem(this.getCounterKey(), counterJson);
      await super.remove(recordId);
    });
  }

  protected override async readStorage(): Promise<void> {
    await super.readStorage();
    const counterJson = await this.keyValueStore.getItem(this.getCounterKey());
    const { records, unreadableCount } = this.state.getState();
    const minimumCount = Math.max(
      decodeRecord(counterSchema, counterJson) ?? 0,
      records.length + unreadableCount,
    );
    this.createdCount.setState(
      records.reduce((count, record) => Math.max(count, record.sequenceNumber), minimumCount),
    );
  }

  private getCounterKey(): string {
    return `createdCount/${this.kind}`;
  }
}
