import { getBytesPerSecond, type WavFormat } from '../wav/wavFormat';

/** Recording and Normalize leave this much to the rest of the phone. */
export const MIN_FREE_BYTE_COUNT = 200e6;

/** How much audio in `format` still fits above the floor. */
export function getRemainingSec(freeByteCount: number, format: WavFormat): number {
  return Math.max(0, freeByteCount - MIN_FREE_BYTE_COUNT) / getBytesPerSecond(format);
}
