import { BANDS_HZ } from '@/src/training/bands';
import type { QuizSet } from '@/src/training/history/quizSets';
import type { QuizLevel } from '@/src/training/quizOptions';

import type { AppPage } from '../../support/AppPage';
import type { Tour } from '../Tour';

const DAY_MS = 24 * 60 * 60 * 1000;

/** One set on each of the last days, in which the higher bands are missed more often. */
function createHistory(level: QuizLevel, setCount: number): Record<string, QuizSet> {
  const bandsHz = BANDS_HZ[level];
  const sets = Array.from({ length: setCount }, (_, setIndex): QuizSet => {
    const createdAt = new Date(Date.now() - (setIndex + 1) * DAY_MS).toISOString();
    const answers = Array.from({ length: 10 }, (_, index) => {
      const bandIndex = (10 * setIndex + index) % bandsHz.length;
      const isMissed = ((setIndex * 5 + index * 3) % 11) / 11 < (0.7 * bandIndex) / bandsHz.length;
      return { bandHz: bandsHz[bandIndex]!, answerHz: bandsHz[bandIndex - Number(isMissed)]! };
    });
    const score = answers.filter(({ bandHz, answerHz }) => bandHz === answerHz).length;
    const options = { mode: 'ab', level, genre: 'pop' } as const;
    const localDate = createdAt.slice(0, 10);
    return { id: `set-${setIndex}`, createdAt, localDate, ...options, score, total: 10, answers };
  });
  return Object.fromEntries(sets.map((set) => [`quizSet/${set.id}`, set]));
}

/** With 0.5 the Beginner quiz asks 2 kHz and 1 kHz in turn. */
async function fixRandomValue(app: AppPage, randomValue: number): Promise<void> {
  await app.page.evaluate((value) => void (Math.random = () => value), randomValue);
}

async function answerQuestions(app: AppPage, answers: string[]): Promise<void> {
  for (const answer of answers) {
    await app.press(answer);
    await app.press(/^(Next|See score)$/);
  }
}

const tourFreeVersion: Tour = async (app, capture) => {
  await app.open('/train');
  await capture('empty');
  await fixRandomValue(app, 0.5);
  await app.press('Start quiz');
  await capture('sine-question');
  await app.press('2 kHz');
  await capture('sine-correct');
  await app.press('Next');
  await app.press('4 kHz');
  await capture('sine-wrong');
  await app.press('Close');
  await capture('leave');
  await app.press('Keep');
  await app.press('Next');
  await answerQuestions(
    app,
    '2 2 4 1 2 1 2 1'.split(' ').map((value) => `${value} kHz`),
  );
  await capture('score');
  await app.press('New set');
  await answerQuestions(
    app,
    '2 1 2 1 2 1 2 1 2 1'.split(' ').map((value) => `${value} kHz`),
  );
  await capture('perfect-score');
  await app.press('Done');
  await capture('no-sets-left');
  await app.press('Start quiz');
  await capture('upgrade');
  await app.open('/quiz');
  await capture('quiz-locked');
};

const tourMusic: Tour = async (app, capture) => {
  await app.seedStorage({ ...createHistory('beginner', 7), settings: { quizMode: 'ab' } });
  await app.open('/train');
  await capture('history');
  await app.press('Genre: Pop');
  await capture('genres');
  await app.press('Pop', 'menuitem');
  await app.press(/A\/B comparison/);
  await app.press('2 kHz');
  await capture('ab-boost');
  await app.press(/Cut/, 'radio');
  await app.press('EQ off', 'radio');
  await capture('ab-cut-off');
  await app.press('Sine tone', 'radio');
  await capture('ab-sine');
  await app.press('Back');

  await fixRandomValue(app, 0.49);
  await app.press('Start quiz');
  await capture('music-question');
  await answerQuestions(app, ['1 kHz', '2 kHz', '1 kHz']);
  await app.press('1 kHz');
  await app.press('Correct', 'radio');
  await capture('music-wrong');
  await app.page.evaluate(() => {
    devServices.keyValueStore.setItem = () => Promise.reject(new Error('Storage is full.'));
  });
  await app.press('Next');
  await answerQuestions(app, Array<string>(6).fill('500 Hz'));
  await capture('save-failed');
};

const tourAdvanced: Tour = async (app, capture) => {
  await app.seedFullVersion();
  await app.seedStorage({
    ...createHistory('advanced', 12),
    settings: { quizMode: 'ab', quizLevel: 'advanced', genre: 'acoustic' },
  });
  await app.open('/train');
  await capture('advanced-history');
  await app.press(/Practise/);
  await capture('ab-advanced');
  await app.press('Back');

  await fixRandomValue(app, 0.6);
  await app.press('Start quiz');
  await app.press('12.5 kHz');
  await capture('advanced-wrong');
  await app.press('Close');
  await app.press('Discard');

  await app.page.evaluate(() => devServices.audioRoute.setHeadphonesConnected(true));
  await fixRandomValue(app, 0.01);
  await app.press('Sine tone', 'radio');
  await app.press('Start quiz');
  await answerQuestions(app, ['250 Hz']);
  await capture('advanced-headphones');
  await app.page.evaluate(() => devServices.audioRoute.setHeadphonesConnected(false));
  await capture('advanced-unplugged');
};

const tourUnreadableScore: Tour = async (app, capture) => {
  await app.seedStorage({ ...createHistory('beginner', 1), 'quizSet/damaged': { score: 'seven' } });
  await app.open('/train');
  await capture('unreadable-score');
};

const tourRunningTake: Tour = async (app, capture) => {
  await app.open('/train/ab');
  await app.press('Record', 'tab');
  await app.press('Start recording');
  await app.press('Record in stereo');
  await app.press('Train', 'tab');
  await capture('ab-take-running');
  await app.press('Back');
  await capture('take-running');
};

export const tours = [
  tourFreeVersion,
  tourMusic,
  tourAdvanced,
  tourUnreadableScore,
  tourRunningTake,
];
