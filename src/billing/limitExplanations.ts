import {
  FREE_QUIZ_SETS_PER_DAY,
  FREE_RESULT_COUNT,
  FREE_TAKE_COUNT,
  FREE_TAKE_DURATION_SEC,
  type FreeLimit,
} from './freeLimits';

const FREE_TAKE_MINUTES = FREE_TAKE_DURATION_SEC / 60;

export const LIMIT_EXPLANATIONS: Record<FreeLimit, { title: string; message: string }> = {
  results: {
    title: `You’ve used your ${FREE_RESULT_COUNT} free saves`,
    message: 'This result stays here while you decide.',
  },
  compare: {
    title: 'Compare is in the Full version',
    message: 'See which bands came back since your last visit.',
  },
  changes: {
    title: '“What you changed” is in the Full version',
    message: 'Keep what fixed a room for your next visit.',
  },
  takes: {
    title: `You’ve used your ${FREE_TAKE_COUNT} free takes`,
    message: 'Deleting a take does not give one back.',
  },
  'take-duration': {
    title: `Free takes stop at ${FREE_TAKE_MINUTES} minutes`,
    message: 'Full records for as long as the phone has room.',
  },
  normalize: {
    title: `Free Normalize stops at ${FREE_TAKE_MINUTES} minutes`,
    message: 'Full normalizes a take of any length.',
  },
  'quiz-sets': {
    title: `You’ve finished today’s ${FREE_QUIZ_SETS_PER_DAY} free sets`,
    message: 'Free sets return at midnight.',
  },
  'advanced-quiz': {
    title: 'Advanced is in the Full version',
    message: 'Train on 21 bands from 63 Hz to 16 kHz.',
  },
  genres: {
    title: 'More genres are in the Full version',
    message: 'Hear each band in Rock, Jazz and Acoustic too.',
  },
};
