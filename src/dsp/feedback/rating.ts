/** Scores run from 0 to 1. The lamp is yellow from here. */
export const RINGING_SCORE = 0.4;
/** The lamp is red above this score. */
export const NEAR_FEEDBACK_SCORE = 0.7;

/** A frequency that is likely to feed back. */
export type FeedbackBand = { centerHz: number; score: number };

export type FeedbackRating = 'clear' | 'ringing' | 'near-feedback';

export function getFeedbackRating(score: number): FeedbackRating {
  if (score > NEAR_FEEDBACK_SCORE) return 'near-feedback';
  return score >= RINGING_SCORE ? 'ringing' : 'clear';
}
