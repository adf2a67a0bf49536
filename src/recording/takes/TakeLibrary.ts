import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';

import { memoizeByServices } from '@/src/services/memoizeByServices';
import { CountedRecordStore } from '@/src/storage/CountedRecordStore';
import { getDirectory, type FileStore } from '@/src/storage/FileStore';
import type { KeyValueStore } from '@/src/storage/KeyValueStore';

import { takeSchema, type StopReason, type Take } from './Take';
import { inspectTakeFile, rewriteHeader } from './takeFile';
import { getAudioPath, getVersionDirectory } from './takePaths';
import type { WavFormat } from '../wav/wavFormat';
import { WavWriter } from '../wav/WavWriter';

export type OpenTake = { take: Take; writer: WavWriter };

/** Keeps takes' records and files consistent, whichever write a kill or a full disk stops. */
export class TakeLibrary {
  readonly store: CountedRecordStore<Take>;
  private readonly mutex = new Mutex();

  constructor(
    keyValueStore: KeyValueStore,
    private readonly fileStore: FileStore,
  ) {
    this.store = new CountedRecordStore(keyValueStore, 'take', takeSchema);
  }

  /** Creates empty files, then the record that lists and counts the take. */
  async createTake(format: WavFormat, title = this.getDefaultTitle()): Promise<OpenTake> {
    const id = randomUUID();
    const filePath = getAudioPath(id, false, title);
    let writer: WavWriter | undefined;
    try {
      writer = new WavWriter(this.fileStore, filePath, format);
      const take = await this.store.create({
        ...format,
        id,
        title,
        filePath,
        createdAt: new Date().toISOString(),
        durationSec: 0,
        normalized: false,
        stopReason: null,
      });
      return { take, writer };
    } catch (error) {
      writer?.close();
      this.fileStore.removeDirectory(id);
      throw error;
    }
  }

  /** Makes the header and the record agree with the samples on disk. It also repairs a take. */
  completeTake(takeId: string, stopReason: StopReason): Promise<void> {
    return this.updateTake(takeId, (take) => ({
      durationSec: rewriteHeader(this.fileStore, take),
      stopReason: take.stopReason ?? stopReason,
    }));
  }

  /** Rejects, and changes nothing, when the take no longer exists. */
  updateTake(takeId: string, getChanges: (take: Take) => Partial<Take>): Promise<void> {
    return this.mutex.runExclusive(() => {
      const take = this.getTake(takeId);
      return this.store.save({ ...take, ...getChanges(take) });
    });
  }

  /** The files go first: on a full phone, that makes room for the record's removal. */
  deleteTake(takeId: string): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.fileStore.removeDirectory(takeId);
      return this.store.remove(takeId);
    });
  }

  /**
   * The share sheet takes its name from the file, so the file is renamed, not copied. It keeps that
   * name, because the receiving app may read it long after the sheet has closed.
   */
  async shareTake(takeId: string): Promise<void> {
    const { title, normalized, filePath } = this.getTake(takeId);
    const titledPath = getAudioPath(takeId, normalized, title);
    if (titledPath !== filePath) {
      this.fileStore.renameFile(filePath, titledPath);
      // Without the new path on record, the take is shared under its old name.
      await this.updateTake(takeId, () => ({ filePath: titledPath })).catch(() =>
        this.fileStore.renameFile(titledPath, filePath),
      );
    }
    await this.fileStore.shareFile(this.getTake(takeId).filePath, 'audio/wav');
  }

  /**
   * Finishes what a kill interrupted. Call it only while nothing is recording or normalizing.
   * Resolves with whether a take was repaired, and rejects when the records cannot be read.
   */
  async recoverTakes(): Promise<boolean> {
    await this.store.load();
    let hasRepairedTake = false;
    for (const { id, stopReason } of this.store.state.getState().records) {
      try {
        await this.relinkRenamedFile(this.getTake(id));
        this.removeOtherVersion(this.getTake(id));
        if (stopReason !== null) continue;
        await this.completeTake(id, 'recovered');
        hasRepairedTake = true;
      } catch {
        // The list shows this take as damaged and offers the repair again.
      }
    }
    return hasRepairedTake;
  }

  /** Removes the original once its normalized copy is on record, or else an unfinished copy. */
  removeOtherVersion(take: Take): void {
    const directory = getVersionDirectory(take.id, !take.normalized);
    if (this.fileStore.listFiles(directory).length === 0) return;
    if (inspectTakeFile(this.fileStore, take) === 'intact')
      this.fileStore.removeDirectory(directory);
  }

  getTake(takeId: string): Take {
    const take = this.store.findRecord(takeId);
    if (!take) throw new Error(`No take has takeId "${takeId}".`);
    return take;
  }

  private async relinkRenamedFile({ id, filePath }: Take): Promise<void> {
    if (this.fileStore.getByteCount(filePath) !== null) return;
    const renamedPath = this.fileStore
      .listFiles(getDirectory(filePath))
      .find((path) => path.endsWith('.wav'));
    if (renamedPath) await this.updateTake(id, () => ({ filePath: renamedPath }));
  }

  private getDefaultTitle(): string {
    return `Take ${this.store.createdCount.getState() + 1}`;
  }
}

export const getTakeLibrary = memoizeByServices(
  ({ keyValueStore, fileStore }) => new TakeLibrary(keyValueStore, fileStore),
);
