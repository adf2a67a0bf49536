import { convertAmplitudeToDb } from '@/src/dsp/decibels';
import { findPeak } from '@/src/dsp/findPeak';

const RELEASE_DB_PER_SEC = 30;

/** A peak meter's next reading: it rises at once and falls slowly enough to read. */
export function getNextMeterLevelDbfs(
  previousDbfs: number,
  samples: Float32Array,
  sampleRate: number,
  peak = findPeak(samples),
): number {
  const releasedDbfs = previousDbfs - (RELEASE_DB_PER_SEC * samples.length) / sampleRate;
  return Math.max(convertAmplitudeToDb(peak), releasedDbfs);
}
