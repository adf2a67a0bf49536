import { convertDbToAmplitude } from '@/src/dsp/decibels';
import { findPeak } from '@/src/dsp/findPeak';
import type { FileHandle, FileStore } from '@/src/storage/FileStore';

import { applyGain, viewAsSamples } from '../wav/pcm16';
import { FULL_SCALE, getBytesPerFrame, getFrameOffset, type WavFormat } from '../wav/wavFormat';
import { WavWriter } from '../wav/WavWriter';

export const TARGET_PEAK_DBFS = -1;
/** A take that never exceeds this holds only the converter's noise. */
const SILENCE_PEAK_DBFS = -70;
/** Small enough that one chunk's work fits in a display frame. */
export const CHUNK_FRAME_COUNT = 32768;
/** Share of the total time that the first pass takes. */
const MEASURING_SHARE = 0.25;

export type NormalizeJob = {
  sourcePath: string;
  targetPath: string;
  format: WavFormat;
  frameCount: number;
};

/**
 * Copies a WAV file with one gain for all channels, in two passes and constant memory. It yields
 * its progress, from 0 to 1, after each chunk. Ending the generator early closes the files.
 */
export function* normalizeWav(
  fileStore: FileStore,
  job: NormalizeJob,
): Generator<number, 'normalized' | 'silent' | 'cancelled'> {
  const { frameCount } = job;
  const source = fileStore.openFile(job.sourcePath);
  let writer: WavWriter | undefined;
  try {
    let peak = 0;
    for (let startFrame = 0; startFrame < frameCount; startFrame += CHUNK_FRAME_COUNT) {
      peak = Math.max(peak, findPeak(readChunk(source, job, startFrame)));
      yield (MEASURING_SHARE * startFrame) / frameCount;
    }
    if (peak < FULL_SCALE * convertDbToAmplitude(SILENCE_PEAK_DBFS)) return 'silent';

    const gain = (FULL_SCALE * convertDbToAmplitude(TARGET_PEAK_DBFS)) / peak;
    writer = new WavWriter(fileStore, job.targetPath, job.format);
    while (writer.frameCount < frameCount) {
      const samples = readChunk(source, job, writer.frameCount);
      applyGain(samples, gain);
      writer.append(samples);
      yield MEASURING_SHARE + ((1 - MEASURING_SHARE) * writer.frameCount) / frameCount;
    }
    writer.writeHeader();
    return 'normalized';
  } finally {
    source.close();
    writer?.close();
  }
}

function readChunk(
  source: FileHandle,
  { format, frameCount }: NormalizeJob,
  startFrame: number,
): Int16Array {
  const byteCount = Math.min(CHUNK_FRAME_COUNT, frameCount - startFrame) * getBytesPerFrame(format);
  const bytes = source.read(getFrameOffset(format, startFrame), byteCount);
  if (bytes.length !== byteCount) {
    throw new Error(`Read ${bytes.length} of ${byteCount} bytes at startFrame ${startFrame}.`);
  }
  return viewAsSamples(bytes);
}
