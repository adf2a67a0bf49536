import type { Href } from 'expo-router';

import type { QuizMode } from '../quizOptions';

export type AbParams = { band?: string; mode?: string };

/** Opens the A/B screen at `bandHz`. */
export function createAbHref(bandHz: number, mode: QuizMode): Href {
  return { pathname: '/train/ab', params: { band: String(bandHz), mode } satisfies AbParams };
}
