import { PLOT_MIN_DB, PLOT_POINT_COUNT } from '@/src/audio-ui/SpectrumTrace';

import { getMapColor } from './colorMap';

/** One row per frame: 10.9 s at 48 kHz. */
export const WATERFALL_ROW_COUNT = 256;

const WATERFALL_MIN_DB = PLOT_MIN_DB;
const WATERFALL_MAX_DB = -10;
const COLOR_COUNT = 256;
const PIXEL_COUNT = WATERFALL_ROW_COUNT * PLOT_POINT_COUNT;

/** Each element is one opaque pixel whose bytes in memory are R, G, B, A. */
const COLOR_TABLE = new Uint32Array(
  Uint8Array.from(
    Array.from({ length: COLOR_COUNT }, (_, index) => [
      ...getMapColor(index / (COLOR_COUNT - 1)),
      255,
    ]).flat(),
  ).buffer,
);

/** The spectrogram's pixels: one column per plot point, and the newest row on top. */
export class Waterfall {
  /** A ring of rows that is written backwards, so adding a row moves no pixel. */
  private readonly ringPixels = new Uint32Array(PIXEL_COUNT);
  private readonly orderedPixels = new Uint32Array(PIXEL_COUNT);
  private newestRowOffset = 0;

  addRow(levelsDb: Float32Array): void {
    const offset = (this.newestRowOffset || PIXEL_COUNT) - PLOT_POINT_COUNT;
    this.newestRowOffset = offset;
    const { ringPixels } = this;
    const lastColorIndex = COLOR_COUNT - 1;
    const colorsPerDb = lastColorIndex / (WATERFALL_MAX_DB - WATERFALL_MIN_DB);
    for (let pointIndex = 0; pointIndex < PLOT_POINT_COUNT; pointIndex++) {
      const index = ((levelsDb[pointIndex]! - WATERFALL_MIN_DB) * colorsPerDb) | 0;
      ringPixels[offset + pointIndex] =
        COLOR_TABLE[index < 0 ? 0 : index > lastColorIndex ? lastColorIndex : index]!;
    }
  }

  /** RGBA bytes, transparent where no row exists yet. The next call overwrites this buffer. */
  getPixels(): Uint8Array {
    const { ringPixels, orderedPixels, newestRowOffset } = this;
    orderedPixels.set(ringPixels.subarray(newestRowOffset));
    orderedPixels.set(ringPixels.subarray(0, newestRowOffset), PIXEL_COUNT - newestRowOffset);
    return new Uint8Array(orderedPixels.buffer);
  }

  clear(): void {
    this.ringPixels.fill(0);
  }
}
