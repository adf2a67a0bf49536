export const PAGE_BYTE_COUNT = 256 * 1024;

/** A growable byte array. Pages that were never written read as zeros and take no memory. */
export class MemoryFile {
  byteCount = 0;
  readonly pages = new Map<number, Uint8Array>();

  read(offset: number, byteCount: number): Uint8Array<ArrayBuffer> {
    const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, this.byteCount - offset)));
    forEachPageSpan(offset, bytes.length, (pageIndex, pageOffset, start, end) => {
      const page = this.pages.get(pageIndex);
      if (page) bytes.set(page.subarray(pageOffset, pageOffset + end - start), start);
    });
    return bytes;
  }

  write(offset: number, bytes: Uint8Array): void {
    forEachPageSpan(offset, bytes.length, (pageIndex, pageOffset, start, end) => {
      if (!this.pages.has(pageIndex)) this.pages.set(pageIndex, new Uint8Array(PAGE_BYTE_COUNT));
      this.pages.get(pageIndex)!.set(bytes.subarray(start, end), pageOffset);
    });
    this.byteCount = Math.max(this.byteCount, offset + bytes.length);
  }
}

/** Splits a byte range at page boundaries. `start` and `end` are relative to `offset`. */
export function forEachPageSpan(
  offset: number,
  byteCount: number,
  visitSpan: (pageIndex: number, pageOffset: number, start: number, end: number) => void,
): void {
  for (let start = 0; start < byteCount;) {
    const pageOffset = (offset + start) % PAGE_BYTE_COUNT;
    const end = Math.min(byteCount, start + PAGE_BYTE_COUNT - pageOffset);
    visitSpan(Math.floor((offset + start) / PAGE_BYTE_COUNT), pageOffset, start, end);
    start = end;
  }
}
