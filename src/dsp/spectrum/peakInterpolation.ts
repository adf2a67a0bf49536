import { convertAmplitudeToDb, convertDbToAmplitude } from '../decibels';

/**
 * Distance in bins, -0.5 to 0.5, from the peak at `binIndex` to the sine that caused it.
 * Exact for a Hann window: (2r - 1) / (r + 1), with r the larger neighbour's relative magnitude
 * (Grandke, 1983).
 */
export function estimatePeakOffsetBins(levelsDb: Float32Array, binIndex: number): number {
  const direction = levelsDb[binIndex + 1]! > levelsDb[binIndex - 1]! ? 1 : -1;
  const ratio = convertDbToAmplitude(levelsDb[binIndex + direction]! - levelsDb[binIndex]!);
  return direction * Math.max(0, (2 * ratio - 1) / (ratio + 1));
}

/** How far a Hann window under-reads a sine that lies `offsetBins` from a bin's centre. */
export function getScallopingLossDb(offsetBins: number): number {
  if (offsetBins === 0) return 0;
  const angle = Math.PI * offsetBins;
  return convertAmplitudeToDb((angle * (1 - offsetBins * offsetBins)) / Math.sin(angle));
}
