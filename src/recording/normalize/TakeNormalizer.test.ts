import {
  createPcmNoise,
  createRecordingServices,
  decodeTake,
  flushPromises,
  listTakes,
  LOW_SAMPLE_RATE,
  recordTake,
  startTake,
} from '@/dev/testing/recordingFixtures';
import { getEntitlementStore } from '@/src/billing/EntitlementStore';

import { CHUNK_FRAME_COUNT } from './normalizeWav';
import { getTakeNormalizer } from './TakeNormalizer';
import { getTakeLibrary } from '../takes/TakeLibrary';

jest.useFakeTimers();

const FRAME_COUNT = 3 * CHUNK_FRAME_COUNT + 5;

function measurePeakDbfs(samples: Int16Array): number {
  return (
    20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0) / 32768)
  );
}

async function recordSignals(...signals: Int16Array[]) {
  const services = createRecordingServices();
  const take = await recordTake(services, signals);
  return { services, take, normalizer: getTakeNormalizer(services) };
}

async function runToEnd<Result>(promise: Promise<Result>): Promise<Result> {
  await jest.advanceTimersByTimeAsync(1000);
  return promise;
}

test.each([20, 1000, 32767])('a peak of %i ends within 0.05 dB of −1 dBFS', async (peak) => {
  const { services, take, normalizer } = await recordSignals(createPcmNoise(FRAME_COUNT, 1, peak));
  await runToEnd(normalizer.normalize(take.id));
  const [samples] = decodeTake(services, listTakes(services)[0]).channels;
  expect(samples).toHaveLength(FRAME_COUNT);
  expect(measurePeakDbfs(samples)).toBeCloseTo(-1, 1);
});

test('a negative full-scale peak in the last frame sets the gain', async () => {
  const signal = createPcmNoise(FRAME_COUNT, 1);
  signal[FRAME_COUNT - 1] = -32768;
  const { services, take, normalizer } = await recordSignals(signal);
  await runToEnd(normalizer.normalize(take.id));
  expect(decodeTake(services, listTakes(services)[0]).channels[0].at(-1)).toBe(-29205);
});

test('both channels get the same gain', async () => {
  const { services, take, normalizer } = await recordSignals(
    createPcmNoise(FRAME_COUNT, 1, 1000),
    createPcmNoise(FRAME_COUNT, 2, 10_000),
  );
  await runToEnd(normalizer.normalize(take.id));
  const [left, right] = decodeTake(services, listTakes(services)[0]).channels.map(measurePeakDbfs);
  expect(left - right).toBeCloseTo(-20, 1);
});

test('a silent take is refused', async () => {
  const { take, normalizer } = await recordSignals(createPcmNoise(FRAME_COUNT, 1, 3));
  expect(await runToEnd(normalizer.normalize(take.id))).toBe('silent');
});

test('a copy that would leave less than 200 MB is refused', async () => {
  const { services, take, normalizer } = await recordSignals(createPcmNoise(FRAME_COUNT, 1));
  services.fileStore.freeByteCount = 200e6 + FRAME_COUNT;
  expect(await normalizer.normalize(take.id)).toBe('low-space');
});

test('a free take that stopped at 5:00 can be normalized, and uses no further slot', async () => {
  const { services, take, normalizer } = await recordSignals(
    createPcmNoise(301 * LOW_SAMPLE_RATE, 1),
  );
  expect(await runToEnd(normalizer.normalize(take.id))).toBe('normalized');
  expect(getTakeLibrary(services).store.createdCount.getState()).toBe(1);
});

test('one frame over 5:00 is refused without Full', async () => {
  const services = createRecordingServices();
  await getEntitlementStore(services).grant({ transactionId: 'test' });
  const take = await recordTake(services, [createPcmNoise(300 * LOW_SAMPLE_RATE + 1, 1)]);
  await getEntitlementStore(services).revoke();
  expect(await getTakeNormalizer(services).normalize(take.id)).toBe('free-limit');
});

test('Cancel during the copy removes it and keeps the take', async () => {
  const { services, take, normalizer } = await recordSignals(createPcmNoise(FRAME_COUNT, 1));
  normalizer.progress.subscribe((progress) => progress?.percent >= 50 && normalizer.cancel());
  expect(await runToEnd(normalizer.normalize(take.id))).toBe('cancelled');
  expect(listTakes(services)).toEqual([take]);
  expect(services.fileStore.files.size).toBe(2);
});

test('starting a take cancels it', async () => {
  const { services, take, normalizer } = await recordSignals(createPcmNoise(FRAME_COUNT, 1));
  const outcome = normalizer.normalize(take.id);
  await startTake(services, [createPcmNoise(LOW_SAMPLE_RATE, 1)]);
  expect(await runToEnd(outcome)).toBe('cancelled');
});

test('a rename made meanwhile is kept', async () => {
  const { services, take, normalizer } = await recordSignals(createPcmNoise(FRAME_COUNT, 1));
  const outcome = normalizer.normalize(take.id);
  await getTakeLibrary(services).updateTake(take.id, () => ({ title: 'Encore' }));
  await runToEnd(outcome);
  expect(listTakes(services)).toMatchObject([{ title: 'Encore', normalized: true }]);
});

test('it holds one chunk at a time and gives way to the interface after each', async () => {
  const { services, take, normalizer } = await recordSignals(createPcmNoise(FRAME_COUNT, 1));
  const read = jest.spyOn(services.fileStore.files.get(take.filePath), 'read');
  const outcome = normalizer.normalize(take.id);
  await flushPromises();
  expect(read).toHaveBeenCalledTimes(1);
  await runToEnd(outcome);
  expect(Math.max(...read.mock.calls.map(([, byteCount]) => byteCount))).toBe(
    2 * CHUNK_FRAME_COUNT,
  );
});
