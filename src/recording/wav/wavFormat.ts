/** The one layout that the app writes: a 44-byte RIFF header, then interleaved 16-bit PCM. */
export type WavFormat = { channels: 1 | 2; sampleRate: number };

export const HEADER_BYTE_COUNT = 44;
export const BYTES_PER_SAMPLE = 2;
/** The 16-bit value of a sample at 0 dBFS. */
export const FULL_SCALE = 32768;
/** Just under the 4 GiB that RIFF's 32-bit sizes can describe. */
export const MAX_DATA_BYTE_COUNT = 4_290_000_000;

const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_TAG = 1;

export function getBytesPerFrame({ channels }: WavFormat): number {
  return channels * BYTES_PER_SAMPLE;
}

export function getBytesPerSecond(format: WavFormat): number {
  return format.sampleRate * getBytesPerFrame(format);
}

/** Also the size of a file that holds `frameIndex` frames. */
export function getFrameOffset(format: WavFormat, frameIndex: number): number {
  return HEADER_BYTE_COUNT + frameIndex * getBytesPerFrame(format);
}

/** Whole frames in a file of `fileByteCount` bytes, whatever its header says. */
export function countFrames(format: WavFormat, fileByteCount: number): number {
  return Math.max(0, Math.floor((fileByteCount - HEADER_BYTE_COUNT) / getBytesPerFrame(format)));
}

export function encodeWavHeader(format: WavFormat, frameCount: number): Uint8Array {
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const writeTag = (offset: number, tag: string): void =>
    header.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset,
    );
  const dataByteCount = frameCount * getBytesPerFrame(format);

  writeTag(0, 'RIFF');
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, format.channels, true);
  view.setUint32(24, format.sampleRate, true);
  view.setUint32(28, getBytesPerSecond(format), true);
  view.setUint16(32, getBytesPerFrame(format), true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeTag(36, 'data');
  view.setUint32(40, dataByteCount, true);
  return header;
}
