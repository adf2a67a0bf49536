export interface FileHandle {
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  read(offset: number, byteCount: number): Uint8Array;
  write(offset: number, bytes: Uint8Array): void;
  close(): void;
}

/**
 * Files that stay on this phone, under relative paths. The calls are synchronous, so that a capture
 * callback can make them, and they throw on failure.
 */
export interface FileStore {
  /** Creates an empty file and its directories, replacing any file at `path`. */
  createFile(path: string): FileHandle;
  openFile(path: string): FileHandle;
  /** Null when there is no file at `path`. */
  getByteCount(path: string): number | null;
  /** Paths of the files directly in `directory`; none when it does not exist. */
  listFiles(directory: string): string[];
  /** Atomic. `newPath` is in the same directory. */
  renameFile(path: string, newPath: string): void;
  /** Removes `directory` and its contents, if it exists. */
  removeDirectory(directory: string): void;
  getFreeByteCount(): number;
  /** The `source` under which the audio library's `<Audio>` plays the file. */
  getPlaybackUri(path: string): string;
  /** Opens the system's share sheet. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

/** Opens the file at `path` for the duration of `operation`. */
export function withOpenFile<Result>(
  fileStore: FileStore,
  path: string,
  operation: (file: FileHandle) => Result,
): Result {
  const file = fileStore.openFile(path);
  try {
    return operation(file);
  } finally {
    file.close();
  }
}

export function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
