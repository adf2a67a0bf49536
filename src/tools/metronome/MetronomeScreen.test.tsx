import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { startAudioClock } from '@/dev/testing/audioClock';
import { getIntervalsSec, measureClicks, type MeasuredClick } from '@/dev/testing/clicks';
import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import {
  advanceTime,
  isScreenKeptAwake,
  pressControl,
  renderApp,
  runAndSettle,
  setAppState,
} from '@/dev/testing/renderApp';
import { getCaptureHub } from '@/src/audio/CaptureHub';

const URL = '/tools/metronome';

beforeEach(() => jest.mocked(impactAsync).mockClear());

async function changeControl(label: string, value: number | boolean): Promise<void> {
  await runAndSettle(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

async function startMetronome({ playedSounds }: TestServices): Promise<void> {
  await pressControl('Start');
  startAudioClock(playedSounds.at(-1)!.context);
}

async function renderClicks({ playedSounds }: TestServices): Promise<MeasuredClick[]> {
  return measureClicks((await playedSounds.at(-1)!.render()).left);
}

test('acceptance 12: with the accent off, all beats have the same pitch', async () => {
  const services = await renderApp(URL);
  await changeControl('Accent beat 1', false);
  await startMetronome(services);

  const clicks = await renderClicks(services);
  expect(clicks).toHaveLength(7);
  expect(new Set(clicks.map(({ frequencyHz }) => frequencyHz)).size).toBe(1);
});

test('with the accent on, beat 1 has a higher pitch', async () => {
  const services = await renderApp(URL);
  await startMetronome(services);

  const [firstBeat, secondBeat] = await renderClicks(services);
  expect(firstBeat!.frequencyHz).toBeGreaterThan(secondBeat!.frequencyHz);
});

test('the volume slider sets the level of the clicks', async () => {
  const services = await renderApp(URL);
  await changeControl('Volume', 0.5);
  await startMetronome(services);

  const [accent] = await renderClicks(services);
  expect(accent!.peak).toBeCloseTo(0.49 * 0.5 ** 2, 2);
});

test('a tempo set while it plays is heard from the next beat', async () => {
  const services = await renderApp(URL);
  await startMetronome(services);
  await advanceTime(200);
  await changeControl('Tempo', 60);
  await advanceTime(1000);

  const intervalsSec = getIntervalsSec(await renderClicks(services));
  expect(intervalsSec.map((intervalSec) => intervalSec.toFixed(2))).toEqual([
    '0.60',
    '1.00',
    '1.00',
    '1.00',
  ]);
});

test('each beat is shown and tapped', async () => {
  await startMetronome(await renderApp(URL));
  await advanceTime(700);

  expect(screen.getByRole('img', { name: 'Beat 2 of 4' })).toBeOnTheScreen();
  expect(jest.mocked(impactAsync).mock.calls).toEqual([
    [ImpactFeedbackStyle.Heavy],
    [ImpactFeedbackStyle.Light],
  ]);
});

test('no beat is shown or tapped while the audio clock stands still', async () => {
  await renderApp(URL);
  await pressControl('Start');
  await advanceTime(700);

  expect(screen.getByRole('img', { name: 'Bar of 4' })).toBeOnTheScreen();
  expect(impactAsync).not.toHaveBeenCalled();
});

test('tapping sets the tempo', async () => {
  await renderApp(URL);
  await pressControl('Tap tempo');
  await advanceTime(400);
  await pressControl('Tap tempo');

  expect(screen.getByLabelText('150 beats per minute')).toBeOnTheScreen();
});

test('the tempo stops at 300 BPM', async () => {
  await renderApp(URL);
  await changeControl('Tempo', 299);
  await pressControl('Increase tempo');

  expect(screen.getByRole('button', { name: 'Increase tempo' })).toBeDisabled();
});

test('the tempo and the bar survive a restart, and show in the Tools list', async () => {
  const services = await renderApp(URL);
  await pressControl('Increase tempo');
  await pressControl('Decrease beats per bar');
  screen.unmount();

  await renderApp('/tools', createTestServices({ restartOf: services }));

  expect(screen.getByText('101 BPM · 3 beats per bar')).toBeOnTheScreen();
});

test.each([
  ['Stop', () => pressControl('Stop')],
  ['going back', () => pressControl('Back')],
  ['sending the app to the background', () => setAppState('background')],
])('%s releases the audio output and the screen', async (_name, endPlayback) => {
  const { audioOutput } = await renderApp('/tools');
  await pressControl(/^Metronome/);
  await pressControl('Start');
  expect([audioOutput.leaseCount, isScreenKeptAwake()]).toEqual([1, true]);

  await endPlayback();
  await advanceTime(500);

  expect([audioOutput.leaseCount, isScreenKeptAwake()]).toEqual([0, false]);
});

test('during a take Start is disabled, with the reason', async () => {
  const services = await renderApp(URL);
  const listener = { onBlock: jest.fn(), onFailure: jest.fn() };
  await runAndSettle(() => void getCaptureHub(services).startTake({ channelCount: 2 }, listener));

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(screen.getByText('Sound is off while a take is recording.')).toBeOnTheScreen();
});
