import { convertPowerToDb } from '@/src/dsp/decibels';
import { THIRD_OCTAVE_CENTERS_HZ } from '@/src/dsp/thirdOctaves';

/** Rate of the bundled tracks and of the audio context that plays them. */
export const TRACK_SAMPLE_RATE = 48000;
export const EQ_CHANGE_DB = 6;

/** One peaking filter. `widthOctaves` is measured where the gain is half of `gainDb`. */
export type EqBand = { centerHz: number; gainDb: number; widthOctaves: number };

function convertHzToRadians(frequencyHz: number): number {
  return (2 * Math.PI * frequencyHz) / TRACK_SAMPLE_RATE;
}

/** The Audio EQ Cookbook's bandwidth-to-Q relation, which keeps high bands from narrowing. */
export function getQualityFactor({ centerHz, widthOctaves }: EqBand): number {
  const omega = convertHzToRadians(centerHz);
  return 1 / (2 * Math.sinh(((Math.LN2 / 2) * widthOctaves * omega) / Math.sin(omega)));
}

/** Magnitude of the Cookbook's peaking filter, which Web Audio implements, at `frequencyHz`. */
export function getResponseDb(band: EqBand, frequencyHz: number): number {
  const warpFrequency = (hz: number): number => Math.tan(convertHzToRadians(hz) / 2);
  const ratio = warpFrequency(frequencyHz) / warpFrequency(band.centerHz);
  const detuning = (getQualityFactor(band) * (ratio - 1 / ratio)) ** 2;
  const amplitude = 10 ** (band.gainDb / 20);
  return convertPowerToDb((detuning + amplitude) / (detuning + 1 / amplitude));
}

/**
 * The gain that gives a track its original loudness under `band`. `weightedLevelsDb` is the track's
 * K-weighted level in each band of THIRD_OCTAVE_CENTERS_HZ.
 */
export function getMakeupGainDb(band: EqBand, weightedLevelsDb: readonly number[]): number {
  const sumLevelsDb = (levelsDb: readonly number[]): number =>
    convertPowerToDb(levelsDb.reduce((power, levelDb) => power + 10 ** (levelDb / 10), 0));
  const equalizedLevelsDb = weightedLevelsDb.map(
    (levelDb, index) => levelDb + getResponseDb(band, THIRD_OCTAVE_CENTERS_HZ[index]!),
  );
  return sumLevelsDb(weightedLevelsDb) - sumLevelsDb(equalizedLevelsDb);
}
