import { findWeakestBand, getBandAccuracies } from './bandAccuracy';
import { createQuizSet, type Answer } from './quizSets';
import type { QuizOptions } from '../quizOptions';

const OPTIONS: QuizOptions = { mode: 'sine', level: 'beginner', genre: 'pop' };
const HIT: Answer = { bandHz: 250, answerHz: 250 };
const MISS: Answer = { bandHz: 250, answerHz: 500 };

const createSet = (answers: Answer[], options = OPTIONS) => createQuizSet('id', options, answers);

test('an answer counts for the band that was asked', () => {
  expect(getBandAccuracies([createSet([HIT, MISS])], OPTIONS).slice(0, 2)).toEqual([
    { bandHz: 250, correctCount: 1, askedCount: 2 },
    { bandHz: 500, correctCount: 0, askedCount: 0 },
  ]);
});

test.each([{ mode: 'ab' }, { level: 'advanced' }] as const)(
  'a set with %o is left out',
  (change) => {
    const sets = [createSet([HIT], { ...OPTIONS, ...change })];
    expect(getBandAccuracies(sets, OPTIONS)[0]!.askedCount).toBe(0);
  },
);

test('misses older than a band’s last 20 answers drop out', () => {
  const sets = [createSet(Array(20).fill(HIT)), createSet([MISS])];
  expect(getBandAccuracies(sets, OPTIONS)[0]).toMatchObject({ correctCount: 20, askedCount: 20 });
});

test('of two bands with the lowest accuracy, the weakest is the one asked more often', () => {
  const accuracies = [
    { bandHz: 250, correctCount: 9, askedCount: 10 },
    { bandHz: 500, correctCount: 1, askedCount: 2 },
    { bandHz: 1000, correctCount: 4, askedCount: 8 },
  ];
  expect(findWeakestBand(accuracies)?.bandHz).toBe(1000);
});

test('there is no weakest band until one is missed', () => {
  expect(findWeakestBand(getBandAccuracies([createSet([HIT])], OPTIONS))).toBeUndefined();
});
