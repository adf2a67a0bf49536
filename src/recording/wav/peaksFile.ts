/** The waveform beside a take: one 16-bit peak of all channels per FRAMES_PER_PEAK frames. */
import { getDirectory, withOpenFile, type FileStore } from '@/src/storage/FileStore';

import { viewAsSamples } from './pcm16';
import { BYTES_PER_SAMPLE, FULL_SCALE } from './wavFormat';

export const FRAMES_PER_PEAK = 2048;

export function getPeaksPath(audioPath: string): string {
  return `${getDirectory(audioPath)}/peaks.bin`;
}

/** The mean peak, from 0 to 1, of each of `barCount` equal spans of the take. */
export function readWaveform(fileStore: FileStore, audioPath: string, barCount: number): number[] {
  const peaksPath = getPeaksPath(audioPath);
  const peakCount = Math.floor((fileStore.getByteCount(peaksPath) ?? 0) / BYTES_PER_SAMPLE);
  if (peakCount === 0) return new Array<number>(barCount).fill(0);

  return withOpenFile(fileStore, peaksPath, (file) =>
    Array.from({ length: barCount }, (_, barIndex) => {
      const start = Math.floor((barIndex * peakCount) / barCount);
      const end = Math.max(start + 1, Math.floor(((barIndex + 1) * peakCount) / barCount));
      const peaks = viewAsSamples(
        file.read(start * BYTES_PER_SAMPLE, (end - start) * BYTES_PER_SAMPLE),
      );
      let sum = 0;
      for (let index = 0; index < end - start; index++) sum += peaks[index]!;
      return sum / (end - start) / FULL_SCALE;
    }),
  );
}
