import { clamp } from '@/src/dsp/clamp';
import { AXIS_MAX_HZ, AXIS_MIN_HZ } from '@/src/dsp/logFrequencyAxis';
import { findNearestThirdOctaveHz, THIRD_OCTAVE_CENTERS_HZ } from '@/src/dsp/thirdOctaves';

/** The equalizer faders that lie on the frequency axis: 50 Hz to 16 kHz. */
export const TONE_BANDS_HZ = THIRD_OCTAVE_CENTERS_HZ.filter(
  (centerHz) => centerHz >= AXIS_MIN_HZ && centerHz <= AXIS_MAX_HZ,
);

export function findNearestToneBandHz(frequencyHz: number): number {
  return findNearestThirdOctaveHz(clamp(frequencyHz, TONE_BANDS_HZ[0]!, TONE_BANDS_HZ.at(-1)!));
}
