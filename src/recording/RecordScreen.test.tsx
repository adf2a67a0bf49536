import { screen } from '@testing-library/react-native';

import type { TestServices } from '@/dev/testing/createTestServices';
import {
  convertToFloats,
  createPcmNoise,
  createRecordingServices,
  listTakes,
  LOW_SAMPLE_RATE,
  recordTake,
  startTake,
} from '@/dev/testing/recordingFixtures';
import {
  advanceTime,
  isScreenKeptAwake,
  pressControl,
  renderApp,
  runAndSettle,
  setAppState,
} from '@/dev/testing/renderApp';
import { getUserSettingsStore } from '@/src/storage/UserSettingsStore';

jest.useFakeTimers();

const createNoise = (durationSec: number, seed = 1) =>
  createPcmNoise(durationSec * LOW_SAMPLE_RATE, seed);

async function emitStereo({ microphone }: TestServices, durationSec: number): Promise<void> {
  const [left, right] = [1, 2].map((seed) => convertToFloats(createNoise(durationSec, seed)));
  await runAndSettle(() => microphone.emit(left, right));
}

async function emitMono({ microphone }: TestServices): Promise<void> {
  await runAndSettle(() => microphone.emit(convertToFloats(createNoise(1))));
}

/** A phone whose stereo notice has been shown before. */
async function renderStereoPhone(services = createRecordingServices()): Promise<TestServices> {
  getUserSettingsStore(services).update({ microphoneChannels: 'stereo' });
  return renderApp('/record', services);
}

async function renderRunningTake(services?: TestServices): Promise<TestServices> {
  const renderedServices = await renderStereoPhone(services);
  await pressControl('Start recording');
  await emitStereo(renderedServices, 1);
  return renderedServices;
}

test('opening the tab does not ask for the microphone', async () => {
  const { microphone } = await renderApp('/record');
  expect(screen.getByText('No takes yet')).toBeOnTheScreen();
  expect(microphone.permissionRequestCount).toBe(0);
});

test('acceptance 3: a free take stops at 5:00 with a notice and is listed', async () => {
  const services = await renderApp('/record', createRecordingServices());
  await pressControl('Start recording');
  await emitStereo(services, 1);
  await pressControl('Record in stereo');

  await emitStereo(services, 310);

  expect(screen.getByText(/Stopped at 5:00, the limit of a free take/)).toBeOnTheScreen();
  expect(screen.getByText(/^Today at .* · 5:00 · Stereo$/)).toBeOnTheScreen();
  expect(screen.getByText(/^1 free take left/)).toBeOnTheScreen();
});

test('a mono phone says so before anything is recorded', async () => {
  const services = await renderApp('/record', createRecordingServices());
  await pressControl('Start recording');
  await emitMono(services);
  expect(screen.getByText('This phone records in mono')).toBeOnTheScreen();
  expect(services.fileStore.files.size).toBe(0);

  await pressControl('Record in mono');
  await emitMono(services);

  expect(listTakes(services)).toMatchObject([{ channels: 1 }]);
});

test('a stereo phone that now delivers mono says so first', async () => {
  const services = await renderStereoPhone();
  await pressControl('Start recording');
  await emitMono(services);
  await pressControl('Cancel');
  expect(screen.getByText(/^Mono on this phone/)).toBeOnTheScreen();
  expect(listTakes(services)).toEqual([]);
});

test('one tap chooses unprocessed mono', async () => {
  const { microphone } = await renderStereoPhone();
  await pressControl('Use mono');
  await pressControl('Start recording');
  expect(microphone.capture.options.channelCount).toBe(1);
});

test('a denied microphone is explained', async () => {
  const { microphone } = await renderStereoPhone();
  microphone.permission = 'denied';
  await pressControl('Start recording');
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a low battery is mentioned once', async () => {
  const { battery, microphone } = await renderStereoPhone();
  battery.unpluggedLevel = 0.12;
  await pressControl('Start recording');
  expect(screen.getByText('Battery at 12%')).toBeOnTheScreen();
  await pressControl('Cancel');
  await pressControl('Start recording');
  expect(microphone.isRunning).toBe(true);
});

test('a third take offers Full, and starts once it is bought', async () => {
  const services = createRecordingServices();
  await recordTake(services, [createNoise(1)]);
  await recordTake(services, [createNoise(1)]);
  await renderStereoPhone(services);
  await pressControl('Start recording');
  expect(screen.getByText('You’ve used your 2 free takes')).toBeOnTheScreen();
  expect(services.microphone.isRunning).toBe(false);

  await pressControl(/Get Full version/);

  expect(services.microphone.isRunning).toBe(true);
});

test('the screen stays awake until the take stops', async () => {
  await renderRunningTake();
  expect(isScreenKeptAwake()).toBe(true);
  await pressControl('Stop recording');
  expect(isScreenKeptAwake()).toBe(false);
});

test('a double tap on Stop starts no second take', async () => {
  const { microphone } = await renderRunningTake();
  await pressControl('Stop recording');
  await pressControl('Start recording');
  expect(microphone.isRunning).toBe(false);
  await advanceTime(1000);
  await pressControl('Start recording');
  expect(microphone.isRunning).toBe(true);
});

test('only the channel that clips is marked', async () => {
  const { microphone } = await renderRunningTake();
  await runAndSettle(() =>
    microphone.emit(new Float32Array(8).fill(0.1), new Float32Array(8).fill(1)),
  );
  expect(screen.getByLabelText('Left level')).toBeOnTheScreen();
  expect(screen.getByLabelText('Right level, clipping')).toBeOnTheScreen();
});

test('a take goes on in another tab and in the background, and a bar leads back', async () => {
  const services = await renderRunningTake();
  await pressControl('Tools', 'tab');
  await setAppState('background');
  await emitStereo(services, 2);
  await setAppState('active');
  await pressControl('Recording. Show the take');
  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

test('a take outlives the interface', async () => {
  const services = await renderRunningTake();
  screen.unmount();
  await emitStereo(services, 2);
  await renderApp('/record', services);
  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

test('a take paused from the notification waits and can be resumed', async () => {
  const { microphone } = await renderRunningTake();
  await runAndSettle(() => microphone.pressControl('pause'));
  await advanceTime(10_000);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  await pressControl('Resume');
  expect(microphone.isPaused()).toBe(false);
});

test('the reason for a stop stays until it is dismissed', async () => {
  const { microphone } = await renderRunningTake();
  await pressControl('Tools', 'tab');
  await runAndSettle(() => microphone.fail('interrupted'));
  await advanceTime(10_000);
  await pressControl('Recording stopped. Show the take');
  expect(screen.getByText(/Stopped for a call/)).toBeOnTheScreen();
  await pressControl('Dismiss');
  expect(screen.queryByText(/Stopped for a call/)).toBeNull();
});

test('a take that could not be finished is repaired from the list', async () => {
  const { keyValueStore } = await renderRunningTake();
  keyValueStore.remainingWriteCount = 0;
  await pressControl('Stop recording');
  keyValueStore.remainingWriteCount = Infinity;
  await pressControl('Repair');
  expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
});

test('after a kill, the next launch repairs the take and says so', async () => {
  const killedServices = createRecordingServices();
  await startTake(killedServices, [createNoise(7)]);
  await renderApp('/tools', createRecordingServices({ restartOf: killedServices }));
  await pressControl('Take recovered. Show the take');
  expect(screen.getByText(/ · 0:07 · Mono$/)).toBeOnTheScreen();
});

test('takes that cannot be read load on another try', async () => {
  const services = createRecordingServices();
  services.keyValueStore.isReadFailing = true;
  await renderApp('/record', services);
  services.keyValueStore.isReadFailing = false;
  await pressControl('Try again');
  expect(screen.getByText('No takes yet')).toBeOnTheScreen();
});
