import dayjs from 'dayjs';
import { z } from 'zod';

import { memoizeByServices } from '@/src/services/memoizeByServices';
import { RecordStore } from '@/src/storage/RecordStore';
import { userSettingsSchema } from '@/src/storage/userSettings';

import type { QuizOptions } from '../quizOptions';

const answerSchema = z.object({ bandHz: z.number().positive(), answerHz: z.number().positive() });

const quizSetSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  /** The phone's calendar date at completion, which a later change of time zone does not move. */
  localDate: z.iso.date(),
  mode: userSettingsSchema.shape.quizMode.unwrap(),
  level: userSettingsSchema.shape.quizLevel.unwrap(),
  genre: userSettingsSchema.shape.genre.unwrap(),
  score: z.int().nonnegative(),
  total: z.int().positive(),
  answers: z.array(answerSchema),
});

export type Answer = z.infer<typeof answerSchema>;
export type QuizSet = z.infer<typeof quizSetSchema>;

export const getQuizSetStore = memoizeByServices(
  ({ keyValueStore }) => new RecordStore(keyValueStore, 'quizSet', quizSetSchema),
);

export function isCorrect({ bandHz, answerHz }: Answer): boolean {
  return bandHz === answerHz;
}

export function getLocalDate(): string {
  return dayjs().format('YYYY-MM-DD');
}

export function createQuizSet(id: string, options: QuizOptions, answers: Answer[]): QuizSet {
  return {
    id,
    createdAt: dayjs().toISOString(),
    localDate: getLocalDate(),
    ...options,
    score: answers.filter(isCorrect).length,
    total: answers.length,
    answers,
  };
}

/** The day's count is derived from the sets, so completing one is a single atomic write. */
export function countSetsOnDate(sets: readonly QuizSet[], localDate: string): number {
  return sets.filter((set) => set.localDate === localDate).length;
}
