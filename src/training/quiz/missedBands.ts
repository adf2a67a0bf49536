import { isCorrect, type Answer } from '../history/quizSets';

/** `answersHz` holds each different wrong answer once. */
export type MissedBand = { bandHz: number; missCount: number; answersHz: number[] };

/** The most often missed first, then the lowest. */
export function getMissedBands(answers: readonly Answer[]): MissedBand[] {
  const misses = answers.filter((answer) => !isCorrect(answer));
  return [...new Set(misses.map(({ bandHz }) => bandHz))]
    .map((bandHz) => {
      const answersHz = misses
        .filter((miss) => miss.bandHz === bandHz)
        .map((miss) => miss.answerHz);
      return { bandHz, missCount: answersHz.length, answersHz: [...new Set(answersHz)] };
    })
    .sort((first, second) => second.missCount - first.missCount || first.bandHz - second.bandHz);
}
