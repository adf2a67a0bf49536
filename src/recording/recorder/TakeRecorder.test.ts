import {
  createPcmNoise,
  createRecordingServices,
  decodeTake,
  emitSignals,
  flushPromises,
  listTakes,
  LOW_SAMPLE_RATE,
  recordTake,
  restartApp,
  startTake,
} from '@/dev/testing/recordingFixtures';
import { getEntitlementStore } from '@/src/billing/EntitlementStore';

import { getTakeRecorder } from './TakeRecorder';
import { getTakeLibrary } from '../takes/TakeLibrary';

// No test advances the timers, so each one also shows that its path works on a locked Android phone.
jest.useFakeTimers();

const createNoise = (durationSec: number, seed = 1) =>
  createPcmNoise(durationSec * LOW_SAMPLE_RATE, seed);
const countUsedSlots = (services) => getTakeLibrary(services).store.createdCount.getState();
const getState = (services) => getTakeRecorder(services).state.getState();

async function createFullServices() {
  const services = createRecordingServices();
  await getEntitlementStore(services).grant({ transactionId: 'test' });
  return services;
}

test('an independent reader returns the captured samples bit for bit', async () => {
  const services = createRecordingServices();
  const signals = [1, 2].map((seed) => createPcmNoise(20_001, seed, 32767));
  signals[0].set([-32768, 32767, -1, 0, 1]);

  const take = await recordTake(services, signals);

  expect(decodeTake(services, take).channels).toEqual(signals);
});

test('the phone’s own sample rate is used and stored', async () => {
  const services = createRecordingServices();
  services.microphone.sampleRate = 44100;
  const take = await recordTake(services, [createPcmNoise(44100, 1)]);
  expect(take).toMatchObject({ sampleRate: 44100, channels: 1, durationSec: 1 });
  expect(decodeTake(services, take).sampleRate).toBe(44100);
});

test('a free take is cut at exactly 300 s', async () => {
  const services = createRecordingServices();
  const { outcome } = await startTake(services, [createNoise(301)]);
  await outcome;
  expect(decodeTake(services, listTakes(services)[0]).channels[0]).toHaveLength(
    300 * LOW_SAMPLE_RATE,
  );
  expect(getState(services).notice).toBe('free-limit');
});

test('a purchase during a free take lifts its limit', async () => {
  const services = createRecordingServices();
  await startTake(services, [createNoise(1)]);
  services.billing.completePurchase();
  await emitSignals(services, [createNoise(300)]);
  expect(getState(services)).toMatchObject({ status: 'recording', elapsedSec: 301 });
});

test('losing Full during a take does not cut it', async () => {
  const services = await createFullServices();
  await startTake(services, [createNoise(1)]);
  await getEntitlementStore(services).revoke();
  await emitSignals(services, [createNoise(300)]);
  expect(getState(services).status).toBe('recording');
});

test('a third free take is refused, even after a deletion and a restart', async () => {
  const services = createRecordingServices();
  await recordTake(services, [createNoise(1)]);
  await getTakeLibrary(services).deleteTake((await recordTake(services, [createNoise(1)])).id);
  expect(await getTakeRecorder(await restartApp(services)).record(1)).toBe('take-limit');
});

test('a take stops when less than 200 MB is free, also with Full', async () => {
  const services = await createFullServices();
  const { outcome } = await startTake(services, [createNoise(1)]);
  services.fileStore.freeByteCount = 200e6 - 1;
  await emitSignals(services, [createNoise(5)]);
  await outcome;
  expect(listTakes(services)[0].stopReason).toBe('low-space');
  expect(Math.floor(listTakes(services)[0].durationSec)).toBe(2);
});

test.each(['interrupted', 'input-changed', 'error'] as const)(
  'the failure "%s" keeps the take and says why',
  async (failure) => {
    const services = createRecordingServices();
    const signals = [createNoise(1)];
    const { outcome } = await startTake(services, signals);
    services.microphone.fail(failure);
    await outcome;
    expect(decodeTake(services, listTakes(services)[0]).channels).toEqual(signals);
    expect(getState(services).notice).toBe(failure);
  },
);

test('a microphone that goes dead ends the take', async () => {
  const services = createRecordingServices();
  const { outcome } = await startTake(services, [createNoise(1)]);
  await emitSignals(services, [new Int16Array(5 * LOW_SAMPLE_RATE)]);
  await outcome;
  expect(listTakes(services)[0].stopReason).toBe('no-signal');
});

test('a failure while the take is being listed keeps its first samples', async () => {
  const services = createRecordingServices();
  const outcome = getTakeRecorder(services).record(1);
  await flushPromises();
  services.microphone.emit(new Float32Array(LOW_SAMPLE_RATE).fill(0.5));
  services.microphone.fail('interrupted');
  await outcome;
  expect(listTakes(services)[0]).toMatchObject({ durationSec: 1, stopReason: 'interrupted' });
});

describe('a take that fails to start uses no slot and leaves no file', () => {
  const noise = createNoise(1);
  const silence = new Int16Array(5 * LOW_SAMPLE_RATE);
  test.each([
    [
      'error',
      'the microphone does not start',
      [noise],
      (s) => (s.microphone.isStartFailing = true),
    ],
    ['no-signal', 'the microphone is dead', [silence], () => {}],
    ['mono-input', 'both channels are the same', [noise, noise], () => {}],
    ['mono-input', 'one channel is silent', [noise, silence.subarray(0, noise.length)], () => {}],
    ['low-space', 'the phone is full', [noise], (s) => (s.fileStore.freeByteCount = 200e6)],
    ['write-error', 'no file can be made', [noise], (s) => (s.fileStore.remainingWriteCount = 0)],
    [
      'write-error',
      'no record can be stored',
      [noise],
      (s) => (s.keyValueStore.remainingWriteCount = 0),
    ],
  ])('%s when %s', async (expectedOutcome, _cause, signals, arrange) => {
    const services = createRecordingServices();
    arrange(services);
    const { outcome } = await startTake(services, signals);
    expect(await outcome).toBe(expectedOutcome);
    expect(countUsedSlots(services)).toBe(0);
    expect(services.fileStore.files.size).toBe(0);
    expect(services.microphone.isRunning).toBe(false);
  });
});

test('a second start during a take leaves it running', async () => {
  const services = createRecordingServices();
  await startTake(services, [createNoise(1)]);
  expect(await getTakeRecorder(services).record(1)).toBe('cancelled');
  expect(services.microphone.isRunning).toBe(true);
});

test('the take is complete before the microphone is released', async () => {
  const services = createRecordingServices();
  const stopMicrophone = services.microphone.stop.bind(services.microphone);
  let takeAtRelease;
  jest.spyOn(services.microphone, 'stop').mockImplementation(async (onDrained) => {
    await emitSignals(services, [createNoise(1)]);
    await stopMicrophone(onDrained);
    takeAtRelease = listTakes(services)[0];
  });
  await recordTake(services, [createNoise(1)]);
  expect(takeAtRelease).toMatchObject({ durationSec: 2, stopReason: 'user' });
});

test('the notification’s Stop ends the take without a notice', async () => {
  const services = createRecordingServices();
  const { outcome } = await startTake(services, [createNoise(1)]);
  services.microphone.pressControl('stop');
  expect(await outcome).toBe('recorded');
  expect(getState(services).notice).toBeNull();
});

test('the repair of a remounted interface leaves a running take alone', async () => {
  const services = createRecordingServices();
  await startTake(services, [createNoise(1)]);
  await getTakeRecorder(services).recover();
  expect(listTakes(services)[0].stopReason).toBeNull();
});

test('a killed take opens in another program before any repair', async () => {
  const services = createRecordingServices();
  await startTake(services, [createNoise(5)]);
  const [samples] = decodeTake(services, listTakes(services)[0]).channels;
  expect(samples.length).toBeGreaterThanOrEqual(3 * LOW_SAMPLE_RATE);
});
