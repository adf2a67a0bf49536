import type { UserSettings } from '@/src/storage/userSettings';

export type QuizMode = UserSettings['quizMode'];
export type QuizLevel = UserSettings['quizLevel'];
export type Genre = UserSettings['genre'];

export type QuizOptions = { mode: QuizMode; level: QuizLevel; genre: Genre };

export const MODE_LABELS: Record<QuizMode, string> = { sine: 'Sine tone', ab: 'Music' };
export const LEVEL_LABELS: Record<QuizLevel, string> = {
  beginner: 'Beginner',
  advanced: 'Advanced',
};
export const GENRE_LABELS: Record<Genre, string> = {
  pop: 'Pop',
  rock: 'Rock',
  jazz: 'Jazz',
  acoustic: 'Acoustic',
};

export const MODES = Object.keys(MODE_LABELS) as QuizMode[];
export const LEVELS = Object.keys(LEVEL_LABELS) as QuizLevel[];
export const GENRES = Object.keys(GENRE_LABELS) as Genre[];

/** "Sine tone · Beginner", "Jazz · Advanced". */
export function describeQuizOptions({ mode, level, genre }: QuizOptions): string {
  return `${mode === 'sine' ? MODE_LABELS.sine : GENRE_LABELS[genre]} · ${LEVEL_LABELS[level]}`;
}
