import { fireEvent, screen } from '@testing-library/react-native';

import { startAudioClock } from '@/dev/testing/audioClock';
import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import {
  advanceTime,
  isScreenKeptAwake,
  pressControl,
  renderApp,
  runAndSettle,
  setAppState,
} from '@/dev/testing/renderApp';
import { convertAmplitudeToDb, SILENCE_DB } from '@/src/dsp/decibels';

const URL = '/tools/speaker-check';
const QUIET_PEAK_DB = -38;

async function renderPeaksDb({ playedSounds }: TestServices): Promise<number[]> {
  const { left, right } = await playedSounds.at(-1)!.render();
  return [left, right].map((samples) =>
    Math.round(convertAmplitudeToDb(samples.reduce((peak, sample) => Math.max(peak, sample), 0))),
  );
}

async function setFullVolume(): Promise<void> {
  await runAndSettle(() => fireEvent(screen.getByLabelText('Volume'), 'valueChange', 1));
}

test('it starts quiet, on both sides', async () => {
  const services = await renderApp(URL);
  await pressControl('Start');
  expect(await renderPeaksDb(services)).toEqual([QUIET_PEAK_DB, QUIET_PEAK_DB]);
});

test('the volume slider raises the level', async () => {
  const services = await renderApp(URL);
  await setFullVolume();
  await pressControl('Start');
  expect(await renderPeaksDb(services)).toEqual([-17, -17]);
});

test.each([
  [
    'a change of output',
    ({ audioRoute }: TestServices) => runAndSettle(() => audioRoute.setHeadphonesConnected(true)),
  ],
  [
    'a return from the background',
    () => setAppState('background').then(() => setAppState('active')),
  ],
])('it is quiet again after %s', async (_name, act) => {
  const services = await renderApp(URL);
  await setFullVolume();
  await act(services);
  await pressControl('Start');
  expect(await renderPeaksDb(services)).toEqual([QUIET_PEAK_DB, QUIET_PEAK_DB]);
});

test('choosing a side while it plays moves the sound there', async () => {
  const services = await renderApp(URL);
  await pressControl('Start');
  await pressControl('Right', 'radio');
  expect(await renderPeaksDb(services)).toEqual([SILENCE_DB, QUIET_PEAK_DB]);
});

test('choosing a signal while it is stopped plays nothing', async () => {
  const { playedSounds } = await renderApp(URL);
  await pressControl('Pink noise', 'radio');
  expect(playedSounds).toEqual([]);
});

test('the sweep’s frequency follows the audio clock and stays after Stop', async () => {
  const { playedSounds } = await renderApp(URL);
  await pressControl('Start');
  startAudioClock(playedSounds[0]!.context);
  await advanceTime(6000);
  expect(screen.getByLabelText('930 Hz')).toBeOnTheScreen();

  await pressControl('Stop');
  await advanceTime(1000);
  expect(screen.getByLabelText('930 Hz')).toBeOnTheScreen();
});

test('the output in use is named', async () => {
  const { audioRoute } = await renderApp(URL);
  expect(screen.getByText('Output: Phone speaker')).toBeOnTheScreen();

  await runAndSettle(() => audioRoute.setHeadphonesConnected(true));

  expect(screen.getByText('Output: Wired headphones')).toBeOnTheScreen();
});

test('the screen is kept awake only while it plays', async () => {
  await renderApp(URL);
  await pressControl('Start');
  expect(isScreenKeptAwake()).toBe(true);

  await pressControl('Stop');
  expect(isScreenKeptAwake()).toBe(false);
});

test('the signal, band and side survive a restart', async () => {
  const services = await renderApp(URL);
  await pressControl('Band tone', 'radio');
  await pressControl('Increase frequency');
  await pressControl('Left', 'radio');
  screen.unmount();

  await renderApp(URL, createTestServices({ restartOf: services }));

  expect(screen.getByLabelText('1.25 kHz')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Left' })).toBeChecked();
});
