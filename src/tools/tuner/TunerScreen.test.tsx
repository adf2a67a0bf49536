import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import {
  isScreenKeptAwake,
  pressControl,
  renderApp,
  runAndSettle,
  setAppState,
} from '@/dev/testing/renderApp';
import { createSine } from '@/dev/testing/signals';
import { getCaptureHub } from '@/src/audio/CaptureHub';

const URL = '/tools/tuner';

async function emitTone(
  { microphone }: TestServices,
  frequencyHz: number,
  durationSec = 0.7,
): Promise<void> {
  const { sampleRate } = microphone;
  await runAndSettle(() => microphone.emit(createSine({ frequencyHz, durationSec, sampleRate })));
}

test.each([
  { frequencyHz: 109.2, note: 'A2', verdict: '13 cents flat' },
  { frequencyHz: 740, note: 'F♯5', verdict: 'In tune' },
  { frequencyHz: 41.7, note: 'E1', verdict: '21 cents sharp' },
])('$frequencyHz Hz reads $note, $verdict', async ({ frequencyHz, note, verdict }) => {
  await emitTone(await renderApp(URL), frequencyHz);

  expect(screen.getByLabelText(note)).toBeOnTheScreen();
  expect(screen.getByText(verdict)).toBeOnTheScreen();
});

test('the note and its direction are announced', async () => {
  await emitTone(await renderApp(URL), 109.2);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('A2, flat');
});

test('a change of sample rate keeps the reading right', async () => {
  const services = await renderApp(URL);
  await emitTone(services, 220);
  services.microphone.sampleRate = 44100;
  await emitTone(services, 440);

  expect(screen.getByText('440.0 Hz')).toBeOnTheScreen();
});

test('the pitch of A4 moves the reading', async () => {
  await emitTone(await renderApp(URL), 440);
  await pressControl('Increase A4 pitch');
  await pressControl('Increase A4 pitch');

  expect(screen.getByText('8 cents flat')).toBeOnTheScreen();
});

test('the pitch of A4 moves the note buttons', async () => {
  await renderApp(URL);
  await pressControl('Decrease A4 pitch');
  await pressControl('Play A');

  expect(screen.getByText('Playing A4 · 439.0 Hz')).toBeOnTheScreen();
});

test('neither a note button’s tone nor its echo is read', async () => {
  const services = await renderApp(URL);
  await pressControl('Play A');
  await emitTone(services, 440);
  expect(screen.getByLabelText('No note')).toBeOnTheScreen();

  await pressControl('Stop A');
  await emitTone(services, 440, 0.35);
  expect(screen.getByLabelText('No note')).toBeOnTheScreen();
});

test('listening resumes after a note button', async () => {
  const services = await renderApp(URL);
  await pressControl('Play A');
  await emitTone(services, 440);
  await pressControl('Stop A');
  await emitTone(services, 330, 1);

  expect(screen.getByLabelText('E4')).toBeOnTheScreen();
});

test('during a take it reads notes, and the note buttons are disabled', async () => {
  const services = await renderApp(URL);
  const listener = { onBlock: jest.fn(), onFailure: jest.fn() };
  await runAndSettle(() => void getCaptureHub(services).startTake({ channelCount: 2 }, listener));
  await emitTone(services, 440);

  expect(screen.getByLabelText('A4')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play A' })).toBeDisabled();
});

test('going back releases the microphone and the screen', async () => {
  const { microphone } = await renderApp('/tools');
  await pressControl(/^Tuner/);
  expect([microphone.isRunning, isScreenKeptAwake()]).toEqual([true, true]);

  await pressControl('Back');

  expect([microphone.isRunning, isScreenKeptAwake()]).toEqual([false, false]);
});

test('a return from the background listens again, without the old note', async () => {
  const services = await renderApp(URL);
  await emitTone(services, 440);
  await setAppState('background');
  await setAppState('active');

  expect(services.microphone.isRunning).toBe(true);
  expect(screen.getByLabelText('No note')).toBeOnTheScreen();
});

test('without the microphone permission the note buttons still play', async () => {
  const services = createTestServices();
  services.microphone.permission = 'denied';
  await renderApp(URL, services);
  await pressControl('Play A');

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  expect(services.playedSounds).toHaveLength(1);
});
