import { isCorrect, type QuizSet } from './quizSets';
import { BANDS_HZ } from '../bands';
import type { QuizOptions } from '../quizOptions';

/** Older answers drop out, so that a band which has been learnt stops looking weak. */
export const RECENT_ANSWER_COUNT = 20;

export type BandAccuracy = { bandHz: number; correctCount: number; askedCount: number };

/** One entry per band of `level`, from the sets of that mode and level. `sets` is newest first. */
export function getBandAccuracies(
  sets: readonly QuizSet[],
  { mode, level }: Pick<QuizOptions, 'mode' | 'level'>,
): BandAccuracy[] {
  const accuracies = new Map(
    BANDS_HZ[level].map((bandHz) => [bandHz, { bandHz, correctCount: 0, askedCount: 0 }]),
  );
  for (const set of sets.filter((set) => set.mode === mode && set.level === level)) {
    for (const answer of set.answers) {
      const accuracy = accuracies.get(answer.bandHz);
      if (!accuracy || accuracy.askedCount === RECENT_ANSWER_COUNT) continue;
      accuracy.askedCount++;
      if (isCorrect(answer)) accuracy.correctCount++;
    }
  }
  return [...accuracies.values()];
}

export function getPercentCorrect({ correctCount, askedCount }: BandAccuracy): number {
  return Math.round((100 * correctCount) / askedCount);
}

/** The lowest accuracy, and of equals the one asked most. Undefined when nothing was missed. */
export function findWeakestBand(accuracies: readonly BandAccuracy[]): BandAccuracy | undefined {
  return accuracies
    .filter(({ correctCount, askedCount }) => correctCount < askedCount)
    .sort(
      (first, second) =>
        getPercentCorrect(first) - getPercentCorrect(second) ||
        second.askedCount - first.askedCount,
    )[0];
}
