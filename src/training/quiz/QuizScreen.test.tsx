import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import { advanceTime, pressControl, renderApp, runAndSettle } from '@/dev/testing/renderApp';
import { resetTimeZone, setTimeZone } from '@/dev/testing/timeZone';
import { getCaptureHub } from '@/src/audio/CaptureHub';
import { getUserSettingsStore } from '@/src/storage/UserSettingsStore';

import { createQuizSet, getQuizSetStore } from '../history/quizSets';

const LIMIT_TITLE = 'You’ve finished today’s 2 free sets';
const NO_SETS_LEFT = 'No free sets left. They return at midnight.';
const TWO_SETS_LEFT = '2 free sets left today';

afterEach(resetTimeZone);
afterEach(() => jest.spyOn(Math, 'random').mockRestore());

async function answerQuestions(count: number, answer = '1 kHz'): Promise<void> {
  for (let index = 0; index < count; index++) {
    if (index > 0) await pressControl('Next');
    await pressControl(answer);
  }
}

async function completeSet(): Promise<void> {
  await answerQuestions(10);
  await pressControl('See score');
  await advanceTime(400);
}

/** With the default `randomValue`, Beginner asks 1 kHz and 2 kHz in turn. */
async function startQuiz(services?: TestServices, randomValue = 0.49): Promise<TestServices> {
  const startedServices = await renderApp('/train', services);
  // Not before the render: navigators draw their unique keys from Math.random.
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  await pressControl('Start quiz');
  return startedServices;
}

/** Sets the clock, and gives the screen the second that it may take to notice. */
async function setClock(isoTime: string): Promise<void> {
  jest.setSystemTime(new Date(isoTime));
  await advanceTime(1000);
}

async function renderWithSetsUsedAt(timeZone: string, isoTime: string): Promise<void> {
  setTimeZone(timeZone);
  const store = getQuizSetStore(await renderApp('/train'));
  await setClock(isoTime);
  for (const id of ['first', 'second']) {
    const options = { mode: 'sine', level: 'beginner', genre: 'pop' } as const;
    const set = createQuizSet(id, options, [{ bandHz: 250, answerHz: 250 }]);
    await runAndSettle(() => void store.save(set));
  }
}

describe('the daily limit', () => {
  test('acceptance 5: after two sets the third start is blocked until the next day', async () => {
    await startQuiz();
    await completeSet();
    await pressControl('New set');
    await completeSet();
    await pressControl('Done');

    await pressControl('Start quiz');
    expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();
    await pressControl('Not now');

    jest.setSystemTime(Date.now() + 25 * 60 * 60 * 1000);
    await advanceTime(1000);
    await pressControl('Start quiz');
    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  });

  test.each([
    ['a zone ahead of UTC', 'Asia/Tokyo', '2027-01-11', '+09:00', '+09:00'],
    ['a 23-hour day', 'America/New_York', '2027-03-14', '-05:00', '-04:00'],
    ['a 25-hour day', 'America/New_York', '2027-11-07', '-04:00', '-05:00'],
  ])(
    'acceptance 5: sets return at local midnight in %s',
    async (_, timeZone, date, morningOffset, eveningOffset) => {
      await renderWithSetsUsedAt(timeZone, `${date}T00:10:00${morningOffset}`);
      await setClock(`${date}T23:59:58${eveningOffset}`);
      expect(screen.getByText(NO_SETS_LEFT)).toBeOnTheScreen();
      await advanceTime(2000);
      expect(screen.getByText(TWO_SETS_LEFT)).toBeOnTheScreen();
    },
  );

  test.each([
    ['America/New_York', NO_SETS_LEFT],
    ['Asia/Tokyo', TWO_SETS_LEFT],
  ])('acceptance 5: going from a London evening to %s shows "%s"', async (timeZone, expected) => {
    await renderWithSetsUsedAt('Europe/London', '2027-01-11T20:00:00Z');
    setTimeZone(timeZone);
    await advanceTime(1000);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a link to the quiz does not bypass it', async () => {
    await renderWithSetsUsedAt('UTC', '2027-01-11T12:00:00Z');
    await runAndSettle(() => router.navigate('/quiz'));
    expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();
  });

  test('buying Full at the limit starts the set', async () => {
    await renderWithSetsUsedAt('UTC', '2027-01-11T12:00:00Z');
    await pressControl('Start quiz');
    await pressControl(/Get Full version/);
    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  });

  test('a set is stored and counted by the one write at its last answer', async () => {
    const services = await startQuiz();
    services.keyValueStore.remainingWriteCount = 1;
    await answerQuestions(10);
    screen.unmount();
    jest.mocked(Math.random).mockRestore();

    await renderApp('/train', createTestServices({ restartOf: services }));

    expect(screen.getByText('1 free set left today')).toBeOnTheScreen();
    expect(screen.getByText('5 / 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 kHz, 0 of 5 correct')).toBeOnTheScreen();
  });
});

describe('a question', () => {
  test('a wrong answer shows the right band and the distance to it', async () => {
    await startQuiz();
    await pressControl('500 Hz');
    expect(screen.getByText('It was 1 kHz')).toBeOnTheScreen();
    expect(screen.getByText('One octave up from your answer. Hear both.')).toBeOnTheScreen();
  });

  test.each([
    ['Correct', 1000],
    ['My answer', 500],
  ])('"%s" plays %i Hz', async (pillLabel, expectedHz) => {
    const { playedSounds } = await startQuiz();
    await pressControl('500 Hz');
    await pressControl(pillLabel, 'radio');

    const oneSecond = (await playedSounds.at(-1)!.render()).left.subarray(48_010, 96_011);
    const cycleCount = oneSecond.filter(
      (sample, index) => sample >= 0 && oneSecond[index - 1]! < 0,
    ).length;
    expect(cycleCount).toBe(expectedHz);
  });

  test('a tone stops by itself', async () => {
    const { audioOutput } = await startQuiz();
    expect(audioOutput.leaseCount).toBe(1);
    await advanceTime(2500);
    expect(audioOutput.leaseCount).toBe(0);
  });

  async function startAdvancedQuizThenPlugIn(): Promise<TestServices> {
    const services = createTestServices({ isFull: true });
    getUserSettingsStore(services).update({ quizLevel: 'advanced' });
    // Each question is then the lowest band allowed.
    await startQuiz(services, 0.01);
    await pressControl('250 Hz');
    expect(screen.getByRole('button', { name: '63 Hz, needs headphones' })).toBeDisabled();
    await runAndSettle(() => services.audioRoute.setHeadphonesConnected(true));
    await pressControl('Next');
    return services;
  }

  test('acceptance 6: 63 Hz is asked once headphones are plugged in', async () => {
    await startAdvancedQuizThenPlugIn();
    await pressControl('63 Hz');
    expect(screen.getByText('Yes, 63 Hz')).toBeOnTheScreen();
  });

  test('acceptance 6: unplugging stops the sound and replaces a 63 Hz question', async () => {
    const { audioRoute, audioOutput } = await startAdvancedQuizThenPlugIn();
    await runAndSettle(() => audioRoute.setHeadphonesConnected(false));
    await advanceTime(500);
    expect(audioOutput.leaseCount).toBe(0);
    await pressControl('315 Hz');
    expect(screen.getByText('Yes, 315 Hz')).toBeOnTheScreen();
  });
});

describe('leaving midway', () => {
  test('Keep returns to the question', async () => {
    await startQuiz();
    await answerQuestions(2);
    await pressControl('Close');
    await pressControl('Keep');
    expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
  });

  test('Discard uses no set', async () => {
    await startQuiz();
    await answerQuestions(2);
    await pressControl('Close');
    await pressControl('Discard');
    expect(screen.getByText(TWO_SETS_LEFT)).toBeOnTheScreen();
  });
});

describe('the score', () => {
  test('a missed band opens A/B at that band', async () => {
    await startQuiz();
    await completeSet();
    expect(screen.getByLabelText('5 of 10 correct')).toBeOnTheScreen();
    await pressControl(/You answered 1 kHz/);
    expect(screen.getByRole('button', { name: '2 kHz' })).toBeSelected();
  });

  test('a double tap on See score does not close it', async () => {
    await startQuiz();
    await answerQuestions(10);
    await pressControl('See score');
    await pressControl('Done');
    expect(screen.getByText('Your score')).toBeOnTheScreen();
  });

  test('a score that could not be saved can be saved again', async () => {
    const { keyValueStore } = await startQuiz();
    keyValueStore.remainingWriteCount = 0;
    await completeSet();
    keyValueStore.remainingWriteCount = Infinity;
    await pressControl('Save again');
    await pressControl('Done');
    expect(screen.getByText('5 / 10')).toBeOnTheScreen();
  });
});

describe('the Train screen', () => {
  test('saved Full-only choices fall back for a free user', async () => {
    const services = createTestServices();
    getUserSettingsStore(services).update({ quizMode: 'ab', quizLevel: 'advanced', genre: 'jazz' });
    await renderApp('/train', services);
    expect(screen.getByRole('radio', { name: /Beginner/ })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Genre: Pop' })).toBeOnTheScreen();
  });

  test('Advanced offers the Full version to a free user', async () => {
    await renderApp('/train');
    await pressControl(/Advanced/, 'radio');
    expect(screen.getByText('Advanced is in the Full version')).toBeOnTheScreen();
  });

  test('a running take disables the quiz and A/B, with the reason', async () => {
    const captureHub = getCaptureHub(await renderApp('/train'));
    const listener = { onBlock: jest.fn(), onFailure: jest.fn() };
    await runAndSettle(() => void captureHub.startTake({ channelCount: 1 }, listener));
    expect(screen.getByRole('button', { name: 'Start quiz' })).toBeDisabled();
    expect(screen.getByRole('button', { name: /A\/B comparison/ })).toBeDisabled();
    expect(screen.getByText('Sound is off while a take is recording.')).toBeOnTheScreen();
  });

  test('scores that could not be read load on Try again', async () => {
    const services = createTestServices();
    services.keyValueStore.isReadFailing = true;
    await renderApp('/train', services);
    expect(screen.getByRole('button', { name: 'Start quiz' })).toBeDisabled();
    services.keyValueStore.isReadFailing = false;
    await pressControl('Try again');
    expect(screen.getByText(TWO_SETS_LEFT)).toBeOnTheScreen();
  });
});
