import { findNearestThirdOctaveHz, THIRD_OCTAVE_CENTERS_HZ } from '@/src/dsp/thirdOctaves';

import type { Band } from '../bands/band';

/** `score` is null for a fader that no band falls on. */
export type Fader = { centerHz: number; score: number | null; isLabelled: boolean };

const REFERENCE_LABELS_HZ = [63, 250, 1000, 4000, 16000];
/** Labels of closer faders overlap on the narrowest phone. */
const MIN_LABEL_INDEX_DISTANCE = 4;

/** The 31 faders for `bands` (highest score first). Bands take precedence for label space. */
export function getFaders(bands: readonly Band[]): Fader[] {
  const bandFadersHz = bands.map(({ centerHz }) => findNearestThirdOctaveHz(centerHz));
  const labelIndexes: number[] = [];
  for (const centerHz of [...bandFadersHz, ...REFERENCE_LABELS_HZ]) {
    const index = THIRD_OCTAVE_CENTERS_HZ.indexOf(centerHz);
    const hasSpace = labelIndexes.every(
      (labelIndex) => Math.abs(labelIndex - index) >= MIN_LABEL_INDEX_DISTANCE,
    );
    if (hasSpace) labelIndexes.push(index);
  }
  return THIRD_OCTAVE_CENTERS_HZ.map((centerHz, index) => ({
    centerHz,
    score: bands[bandFadersHz.indexOf(centerHz)]?.score ?? null,
    isLabelled: labelIndexes.includes(index),
  }));
}
