import type { KeyValueStore } from '@/src/storage/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  /** Writes and removals that succeed before all further ones reject, as after a kill. */
  remainingWriteCount = Infinity;
  isReadFailing = false;

  constructor(readonly entries = new Map<string, string>()) {}

  getItem(key: string): Promise<string | null> {
    return this.read(() => this.entries.get(key) ?? null);
  }

  getAllKeys(): Promise<string[]> {
    return this.read(() => Array.from(this.entries.keys()));
  }

  multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return this.read(() => keys.map((key) => [key, this.entries.get(key) ?? null]));
  }

  setItem(key: string, value: string): Promise<void> {
    return this.write(() => this.entries.set(key, value));
  }

  removeItem(key: string): Promise<void> {
    return this.write(() => this.entries.delete(key));
  }

  private read<Value>(getValue: () => Value): Promise<Value> {
    if (this.isReadFailing) return Promise.reject(new Error('isReadFailing is set.'));
    return Promise.resolve(getValue());
  }

  private write(applyChange: () => void): Promise<void> {
    if (this.remainingWriteCount <= 0)
      return Promise.reject(new Error('remainingWriteCount is 0.'));
    this.remainingWriteCount--;
    applyChange();
    return Promise.resolve();
  }
}
