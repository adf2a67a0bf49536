import { convertAmplitudeToDb } from '@/src/dsp/decibels';

const RELEASE_DB_PER_SEC = 30;

/** A peak meter's next reading: it rises at once and falls slowly enough to read. */
export function getNextMeterLevelDbfs(
  previousDbfs: number,
  samples: Float32Array,
  sampleRate: number,
): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    const magnitude = samples[index]! < 0 ? -samples[index]! : samples[index]!;
    if (magnitude > peak) peak = magnitude;
  }
  const releasedDbfs = previousDbfs - (RELEASE_DB_PER_SEC * samples.length) / sampleRate;
  return Math.max(convertAmplitudeToDb(peak), releasedDbfs);
}
