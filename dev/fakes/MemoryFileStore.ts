import { getDirectory, type FileHandle, type FileStore } from '@/src/storage/FileStore';

import { MemoryFile } from './MemoryFile';

export const DEFAULT_FREE_BYTE_COUNT = 22e9;

export class MemoryFileStore implements FileStore {
  /** What `getFreeByteCount` reports. Writes do not change it. */
  freeByteCount = DEFAULT_FREE_BYTE_COUNT;
  /** Changes that succeed before all further ones throw, as after a kill. */
  remainingWriteCount = Infinity;
  openHandleCount = 0;
  readonly sharedPaths: string[] = [];

  constructor(readonly files = new Map<string, MemoryFile>()) {}

  createFile(path: string): FileHandle {
    this.countWrite();
    this.files.set(path, new MemoryFile());
    return this.openFile(path);
  }

  openFile(path: string): FileHandle {
    const file = this.getFile(path);
    this.openHandleCount++;
    return {
      read: (offset, byteCount) => file.read(offset, byteCount),
      write: (offset, bytes) => {
        this.countWrite();
        file.write(offset, bytes);
      },
      close: () => this.openHandleCount--,
    };
  }

  getByteCount(path: string): number | null {
    return this.files.get(path)?.byteCount ?? null;
  }

  listFiles(directory: string): string[] {
    return Array.from(this.files.keys()).filter((path) => getDirectory(path) === directory);
  }

  renameFile(path: string, newPath: string): void {
    this.countWrite();
    this.files.set(newPath, this.getFile(path));
    this.files.delete(path);
  }

  removeDirectory(directory: string): void {
    for (const path of Array.from(this.files.keys())) {
      if (!path.startsWith(`${directory}/`)) continue;
      this.countWrite();
      this.files.delete(path);
    }
  }

  getFreeByteCount(): number {
    return this.freeByteCount;
  }

  getPlaybackUri(path: string): string {
    return `file:///${path}`;
  }

  shareFile(path: string): Promise<void> {
    this.sharedPaths.push(path);
    return Promise.resolve();
  }

  readFile(path: string): Uint8Array<ArrayBuffer> {
    return this.getFile(path).read(0, Infinity);
  }

  protected getFile(path: string): MemoryFile {
    const file = this.files.get(path);
    if (!file) throw new Error(`No file exists at path "${path}".`);
    return file;
  }

  private countWrite(): void {
    if (this.remainingWriteCount <= 0) throw new Error('remainingWriteCount is 0.');
    this.remainingWriteCount--;
  }
}
