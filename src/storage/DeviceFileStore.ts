import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { captureSupport } from '@/modules/capture-support';

import { getFileName, type FileHandle, type FileStore } from './FileStore';

/** Keeps its files in one subdirectory of the app's documents, outside iCloud backup. */
export class DeviceFileStore implements FileStore {
  private readonly root = new Directory(Paths.document, 'recordings');

  createFile(path: string): FileHandle {
    this.root.create({ idempotent: true });
    // Apple advises setting the flag on every save, since file operations can reset it.
    captureSupport?.excludeFromBackup(this.root.uri);
    this.getFile(path).create({ intermediates: true, overwrite: true });
    return this.openFile(path);
  }

  openFile(path: string): FileHandle {
    const file = this.getFile(path);
    // Android would create a missing file in this mode.
    if (!file.exists) throw new Error(`No file exists at path "${path}".`);
    const handle = file.open(FileMode.ReadWrite);
    return {
      read: (offset, byteCount) => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      },
      write: (offset, bytes) => {
        handle.offset = offset;
        handle.writeBytes(bytes);
      },
      close: () => handle.close(),
    };
  }

  getByteCount(path: string): number | null {
    const file = this.getFile(path);
    return file.exists ? file.size : null;
  }

  listFiles(directory: string): string[] {
    const nativeDirectory = new Directory(this.root, directory);
    if (!nativeDirectory.exists) return [];
    return nativeDirectory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${directory}/${file.name}`);
  }

  renameFile(path: string, newPath: string): void {
    this.getFile(path).rename(getFileName(newPath));
  }

  removeDirectory(directory: string): void {
    const nativeDirectory = new Directory(this.root, directory);
    if (nativeDirectory.exists) nativeDirectory.delete();
  }

  getFreeByteCount(): number {
    return Paths.availableDiskSpace;
  }

  /** `<Audio>` strips the scheme and opens the rest as a path, without decoding percent escapes. */
  getPlaybackUri(path: string): string {
    return decodeURIComponent(this.getFile(path).uri);
  }

  shareFile(path: string, mimeType: string): Promise<void> {
    return shareAsync(this.getFile(path).uri, { mimeType });
  }

  private getFile(path: string): File {
    return new File(this.root, path);
  }
}
