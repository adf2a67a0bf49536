import { getFileName, type FileHandle } from '@/src/storage/FileStore';

import { forEachPageSpan, MemoryFile, PAGE_BYTE_COUNT } from '../fakes/MemoryFile';
import { MemoryFileStore } from '../fakes/MemoryFileStore';

type StoredPage = { path: string; pageIndex: number; bytes: Uint8Array };

const STORE_NAME = 'pages';
const FLUSH_INTERVAL_MS = 200;

function getRequestResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error(`IndexedDB failed: ${request.error?.message}`));
  });
}

/** Files in memory, copied to IndexedDB so that a reload keeps them. Sharing is a download. */
export class BrowserFileStore extends MemoryFileStore {
  private readonly changedPages = new Map<string, Set<number>>();
  private readonly storedFiles = new Map<string, MemoryFile>();
  private objectUrl = '';

  /** Reads the stored files and starts storing changes. Call it before the app renders. */
  async restore(): Promise<void> {
    const request = indexedDB.open('howlscout-files');
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, { keyPath: ['path', 'pageIndex'] });
    const database = await getRequestResult(request);
    const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
    for (const page of (await getRequestResult(store.getAll())) as StoredPage[]) {
      const file = this.files.get(page.path) ?? new MemoryFile();
      file.write(page.pageIndex * PAGE_BYTE_COUNT, page.bytes);
      this.files.set(page.path, file);
      this.storedFiles.set(page.path, file);
    }
    setInterval(() => this.flush(database), FLUSH_INTERVAL_MS);
  }

  override openFile(path: string): FileHandle {
    const handle = super.openFile(path);
    return {
      ...handle,
      write: (offset, bytes) => {
        handle.write(offset, bytes);
        const pageIndexes = this.changedPages.get(path) ?? new Set();
        forEachPageSpan(offset, bytes.length, (pageIndex) => pageIndexes.add(pageIndex));
        this.changedPages.set(path, pageIndexes);
      },
    };
  }

  override getPlaybackUri(path: string): string {
    URL.revokeObjectURL(this.objectUrl);
    this.objectUrl = URL.createObjectURL(new Blob([this.readFile(path)]));
    return this.objectUrl;
  }

  override shareFile(path: string): Promise<void> {
    const link = { href: this.getPlaybackUri(path), download: getFileName(path) };
    Object.assign(document.createElement('a'), link).click();
    return super.shareFile(path);
  }

  private flush(database: IDBDatabase): void {
    const store = database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
    for (const [path, file] of this.storedFiles) {
      if (this.files.get(path) === file) continue;
      store.delete(IDBKeyRange.bound([path, 0], [path, Infinity]));
      this.storedFiles.delete(path);
    }
    for (const [path, file] of this.files) {
      const isStored = this.storedFiles.has(path);
      for (const pageIndex of (isStored ? this.changedPages.get(path) : file.pages.keys()) ?? []) {
        const bytes = file.read(pageIndex * PAGE_BYTE_COUNT, PAGE_BYTE_COUNT);
        store.put({ path, pageIndex, bytes } satisfies StoredPage);
      }
      this.storedFiles.set(path, file);
    }
    this.changedPages.clear();
  }
}
