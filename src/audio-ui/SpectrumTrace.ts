import { clamp } from '@/src/dsp/clamp';
import { SILENCE_DB } from '@/src/dsp/decibels';
import { convertAxisPositionToHz } from '@/src/dsp/logFrequencyAxis';
import type { Spectrum } from '@/src/dsp/spectrum/Spectrum';

/** Points are evenly spaced on the frequency axis, about 30 to the octave, with one at each end. */
export const PLOT_POINT_COUNT = 256;
export const PLOT_MIN_DB = -110;
const PLOT_MAX_DB = 0;

/** Share of a fall in level that the line follows per update. It follows a rise at once. */
const RELEASE_RATIO = 0.35;

export function createSilentLevelsDb(): Float32Array {
  return new Float32Array(PLOT_POINT_COUNT).fill(SILENCE_DB);
}

export function getPointFrequencyHz(pointIndex: number): number {
  return convertAxisPositionToHz(pointIndex / (PLOT_POINT_COUNT - 1));
}

/** y of `levelDb` in a plot of `height`; levels outside the plot's range stay on its edge. */
export function convertDbToY(levelDb: number, height: number): number {
  'worklet';
  return height * clamp((PLOT_MAX_DB - levelDb) / (PLOT_MAX_DB - PLOT_MIN_DB), 0, 1);
}

/**
 * Reduces FFT bins to plot points. A point takes the loudest of the bins nearest to it, so a
 * one-bin peak keeps its height. A point without a bin of its own is interpolated.
 */
export class SpectrumTrace {
  /** The latest spectrum alone. */
  readonly frameLevelsDb = createSilentLevelsDb();
  /** The line to draw, which falls gradually so that it does not flicker. */
  readonly smoothedLevelsDb = createSilentLevelsDb();
  /** Point n owns the bins from element n up to, but not including, element n + 1. */
  private readonly firstBinIndices = new Int32Array(PLOT_POINT_COUNT + 1);
  /** Each point's frequency, in fractional bins. */
  private readonly binPositions = new Float32Array(PLOT_POINT_COUNT);
  private binWidthHz: number | null = null;

  update(spectrum: Spectrum): void {
    if (spectrum.binWidthHz !== this.binWidthHz) this.assignBins(spectrum);
    const { levelsDb } = spectrum;
    const { firstBinIndices, binPositions, frameLevelsDb, smoothedLevelsDb } = this;
    for (let pointIndex = 0; pointIndex < PLOT_POINT_COUNT; pointIndex++) {
      const firstBinIndex = firstBinIndices[pointIndex]!;
      const endBinIndex = firstBinIndices[pointIndex + 1]!;
      let levelDb = SILENCE_DB;
      if (firstBinIndex < endBinIndex) {
        for (let binIndex = firstBinIndex; binIndex < endBinIndex; binIndex++) {
          if (levelsDb[binIndex]! > levelDb) levelDb = levelsDb[binIndex]!;
        }
      } else if (firstBinIndex < levelsDb.length) {
        const upperDb = levelsDb[firstBinIndex]!;
        const lowerWeight = firstBinIndex - binPositions[pointIndex]!;
        levelDb = upperDb + lowerWeight * (levelsDb[firstBinIndex - 1]! - upperDb);
      }
      const fallDb = smoothedLevelsDb[pointIndex]! - levelDb;
      frameLevelsDb[pointIndex] = levelDb;
      smoothedLevelsDb[pointIndex] = fallDb > 0 ? levelDb + (1 - RELEASE_RATIO) * fallDb : levelDb;
    }
  }

  private assignBins({ levelsDb, binWidthHz }: Spectrum): void {
    this.binWidthHz = binWidthHz;
    this.binPositions.forEach((_, pointIndex) => {
      this.binPositions[pointIndex] = getPointFrequencyHz(pointIndex) / binWidthHz;
    });
    this.firstBinIndices.forEach((_, pointIndex) => {
      const lowerEdgeBins = getPointFrequencyHz(pointIndex - 0.5) / binWidthHz;
      this.firstBinIndices[pointIndex] = Math.min(levelsDb.length, Math.ceil(lowerEdgeBins));
    });
  }
}
