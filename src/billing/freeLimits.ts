/** Every limit of the free version. Features ask here and hold no limit of their own. */
export const FREE_RESULT_COUNT = 3;
export const FREE_TAKE_COUNT = 2;
export const FREE_TAKE_DURATION_SEC = 300;
export const FREE_QUIZ_SETS_PER_DAY = 2;
const FREE_GENRE = 'pop';
const FREE_QUIZ_LEVEL = 'beginner';

/** What a free user can run into; the upgrade sheet names it. */
export type FreeLimit =
  | 'results'
  | 'compare'
  | 'changes'
  | 'takes'
  | 'take-duration'
  | 'normalize'
  | 'quiz-sets'
  | 'advanced-quiz'
  | 'genres';

export type Allowances = {
  /** Results ever saved; deleting one does not lower the count. */
  resultCount: number;
  /** Takes ever recorded; deleting one does not lower the count. */
  takeCount: number;
  takeDurationSec: number;
  normalizeDurationSec: number;
  quizSetsPerDay: number;
  canCompare: boolean;
  canStoreChanges: boolean;
  canUseQuizLevel: (level: string) => boolean;
  canUseGenre: (genre: string) => boolean;
};

const FREE_ALLOWANCES: Allowances = {
  resultCount: FREE_RESULT_COUNT,
  takeCount: FREE_TAKE_COUNT,
  takeDurationSec: FREE_TAKE_DURATION_SEC,
  normalizeDurationSec: FREE_TAKE_DURATION_SEC,
  quizSetsPerDay: FREE_QUIZ_SETS_PER_DAY,
  canCompare: false,
  canStoreChanges: false,
  canUseQuizLevel: (level) => level === FREE_QUIZ_LEVEL,
  canUseGenre: (genre) => genre === FREE_GENRE,
};

const FULL_ALLOWANCES: Allowances = {
  resultCount: Infinity,
  takeCount: Infinity,
  takeDurationSec: Infinity,
  normalizeDurationSec: Infinity,
  quizSetsPerDay: Infinity,
  canCompare: true,
  canStoreChanges: true,
  canUseQuizLevel: () => true,
  canUseGenre: () => true,
};

export function getAllowances(isFull: boolean): Allowances {
  return isFull ? FULL_ALLOWANCES : FREE_ALLOWANCES;
}

/** Infinity when `allowedCount` is unlimited. */
export function getRemainingCount(allowedCount: number, usedCount: number): number {
  return Math.max(0, allowedCount - usedCount);
}
