import { THIRD_OCTAVE_CENTERS_HZ } from '@/src/dsp/thirdOctaves';

import type { QuizLevel, QuizOptions } from './quizOptions';
import { EQ_CHANGE_DB, type EqBand } from './sound/equalizer';

/** A phone's loudspeaker cannot reproduce these. */
const HEADPHONE_BANDS_HZ = [63, 125];

export const BANDS_HZ: Record<QuizLevel, readonly number[]> = {
  beginner: [250, 500, 1000, 2000, 4000, 8000],
  advanced: [
    ...HEADPHONE_BANDS_HZ,
    ...THIRD_OCTAVE_CENTERS_HZ.filter((centerHz) => centerHz >= 250 && centerHz <= 16000),
  ],
};

const EQ_WIDTH_OCTAVES: Record<QuizLevel, number> = { beginner: 1, advanced: 0.5 };
const TONE_DISPLAY_WIDTH_OCTAVES = 0.2;

export function getAudibleBandsHz(level: QuizLevel, hasHeadphones: boolean): number[] {
  return BANDS_HZ[level].filter((bandHz) => hasHeadphones || !HEADPHONE_BANDS_HZ.includes(bandHz));
}

export function createEqBand(level: QuizLevel, centerHz: number, gainDb: number): EqBand {
  return { centerHz, gainDb, widthOctaves: EQ_WIDTH_OCTAVES[level] };
}

/** The curve that stands for a band on a chart: the filter for music, a spike for a sine tone. */
export function createDisplayBand(
  { mode, level }: Pick<QuizOptions, 'mode' | 'level'>,
  centerHz: number,
  gainDb: number,
): EqBand {
  if (mode === 'ab') return createEqBand(level, centerHz, gainDb);
  return { centerHz, gainDb: EQ_CHANGE_DB, widthOctaves: TONE_DISPLAY_WIDTH_OCTAVES };
}
