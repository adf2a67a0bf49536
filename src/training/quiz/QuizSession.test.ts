import { createSeededRandom } from '@/src/dsp/random';

import { getMissedBands } from './missedBands';
import { QuizSession, type Question } from './QuizSession';
import type { QuizLevel } from '../quizOptions';

const createSession = (
  level: QuizLevel,
  random = createSeededRandom(1),
  hasHeadphones = false,
): QuizSession => new QuizSession({ mode: 'sine', level, genre: 'pop' }, hasHeadphones, random);

/** The questions of 100 seeded sets. */
function drawSets(level: QuizLevel, hasHeadphones: boolean): Question[][] {
  return Array.from({ length: 100 }, (_, setIndex) => {
    const session = createSession(level, createSeededRandom(setIndex + 1), hasHeadphones);
    const questions: Question[] = [];
    do {
      questions.push(session.state.getState().question);
      session.submitAnswer(1000);
    } while (session.showNextQuestion());
    return questions;
  });
}

function getAskedBandsHz(level: QuizLevel, hasHeadphones: boolean): number[] {
  const bandsHz = drawSets(level, hasHeadphones).flatMap((set) => set.map(({ bandHz }) => bandHz));
  return [...new Set(bandsHz)].sort((first, second) => first - second);
}

/** Always draws the lowest band that it may: 250 Hz, then 63 Hz once headphones are in. */
function createSessionAt63Hz(): QuizSession {
  const session = createSession('advanced', () => 0);
  session.setHasHeadphones(true);
  session.submitAnswer(250);
  session.showNextQuestion();
  expect(session.state.getState().question.bandHz).toBe(63);
  return session;
}

test('a set ends after 10 questions', () => {
  expect(drawSets('beginner', false)[0]).toHaveLength(10);
});

test('Beginner asks the six octave bands, also with headphones', () => {
  expect(getAskedBandsHz('beginner', true)).toEqual([250, 500, 1000, 2000, 4000, 8000]);
});

test('acceptance 6: Advanced asks 19 bands from 250 Hz without headphones', () => {
  const bandsHz = getAskedBandsHz('advanced', false);
  expect([bandsHz.length, bandsHz[0]]).toEqual([19, 250]);
});

test('acceptance 6: Advanced adds 63 and 125 Hz with headphones', () => {
  expect(getAskedBandsHz('advanced', true)).toEqual([
    63,
    125,
    ...getAskedBandsHz('advanced', false),
  ]);
});

test('no band is asked twice in a row', () => {
  const repeats = drawSets('beginner', false).flatMap((set) =>
    set.filter(({ bandHz }, index) => bandHz === set[index - 1]?.bandHz),
  );
  expect(repeats).toEqual([]);
});

test('both boosts and cuts are asked', () => {
  const gainsDb = drawSets('beginner', false).flatMap((set) => set.map(({ gainDb }) => gainDb));
  expect(new Set(gainsDb)).toEqual(new Set([6, -6]));
});

test('a tone’s level varies over 10 dB and only downward', () => {
  const offsetsDb = drawSets('beginner', false)
    .flat()
    .map(({ toneOffsetDb }) => toneOffsetDb);
  expect(Math.min(...offsetsDb)).toBeCloseTo(-10, 0);
  expect(Math.max(...offsetsDb)).toBeCloseTo(0, 0);
});

test('a second answer to one question is ignored', () => {
  const session = createSession('beginner');
  session.submitAnswer(250);
  session.submitAnswer(500);
  expect(session.state.getState().answers).toMatchObject([{ answerHz: 250 }]);
});

test('a question cannot be skipped', () => {
  const session = createSession('beginner');
  session.showNextQuestion();
  expect(session.state.getState().questionIndex).toBe(0);
});

test('unplugging replaces an open 63 Hz question, and not with the band before it', () => {
  const session = createSessionAt63Hz();
  session.setHasHeadphones(false);
  expect(session.state.getState()).toMatchObject({ questionIndex: 1, question: { bandHz: 315 } });
});

test('unplugging keeps a 63 Hz question that has its answer', () => {
  const session = createSessionAt63Hz();
  session.submitAnswer(63);
  session.setHasHeadphones(false);
  expect(session.state.getState().question.bandHz).toBe(63);
});

test('missed bands are listed once each, the most often missed first', () => {
  const answers = [
    { bandHz: 250, answerHz: 500 },
    { bandHz: 4000, answerHz: 2000 },
    { bandHz: 1000, answerHz: 1000 },
    { bandHz: 4000, answerHz: 2000 },
  ];
  expect(getMissedBands(answers)).toEqual([
    { bandHz: 4000, missCount: 2, answersHz: [2000] },
    { bandHz: 250, missCount: 1, answersHz: [500] },
  ]);
});

test('with headphones, the first question can be 63 Hz', () => {
  expect(drawSets('advanced', true).map(([first]) => first.bandHz)).toContain(63);
});
