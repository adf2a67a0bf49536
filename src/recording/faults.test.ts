import {
  createPcmNoise,
  createRecordingServices,
  decodeTake,
  emitSignals,
  injectFault,
  listTakes,
  LOW_SAMPLE_RATE,
  recordTake,
  restartApp,
  startTake,
} from '@/dev/testing/recordingFixtures';

import { getTakeNormalizer } from './normalize/TakeNormalizer';
import { getTakeRecorder } from './recorder/TakeRecorder';
import { inspectTakeFile } from './takes/takeFile';
import { getTakeLibrary } from './takes/TakeLibrary';
import { HEADER_BYTE_COUNT } from './wav/wavFormat';

const BYTES_PER_FRAME = 4;
/** Long enough for two header refreshes and two chunks of Normalize. */
const signals = [1, 2].map((seed) => createPcmNoise(5 * LOW_SAMPLE_RATE, seed));

/** toEqual takes seconds for arrays of this size. */
function expectSamples(channels: Int16Array[], expectedChannels: Int16Array[]): void {
  const isEqual = (samples: Int16Array, index: number) =>
    samples.length === expectedChannels[index].length &&
    samples.every((sample, frame) => sample === expectedChannels[index][frame]);
  expect(channels.map(isEqual)).toEqual([true, true]);
}

/** Repeats `runScenario` with faultIndex 0, 1, 2… until its fault no longer occurs. */
async function countFaultPoints(
  runScenario: (faultIndex: number) => Promise<boolean>,
): Promise<number> {
  let faultIndex = 0;
  while (await runScenario(faultIndex)) faultIndex++;
  return faultIndex;
}

describe.each(['kill', 'write error'] as const)('a %s at every write', (kind) => {
  test('of a take keeps all the samples written before it', async () => {
    const faultPointCount = await countFaultPoints(async (faultIndex) => {
      const services = createRecordingServices();
      const fault = injectFault(services, faultIndex, kind);
      const { outcome } = await startTake(
        services,
        signals.map((signal) => signal.subarray(0, LOW_SAMPLE_RATE)),
      );
      await emitSignals(
        services,
        signals.map((signal) => signal.subarray(LOW_SAMPLE_RATE)),
      );
      getTakeRecorder(services).stop();
      await outcome;
      const audioFile = [...services.fileStore.files].find(([path]) => path.endsWith('.wav'))?.[1];
      const writtenFrameCount =
        Math.max(0, (audioFile?.byteCount ?? 0) - HEADER_BYTE_COUNT) / BYTES_PER_FRAME;
      expect(services.fileStore.openHandleCount).toBe(0);

      const restarted = await restartApp(services);
      if (writtenFrameCount > 0) {
        const [take] = listTakes(restarted);
        expect(inspectTakeFile(restarted.fileStore, take)).toBe('intact');
        expectSamples(
          decodeTake(restarted, take).channels,
          signals.map((signal) => signal.subarray(0, writtenFrameCount)),
        );
      }
      if (!fault.hasOccurred()) expect(writtenFrameCount).toBe(signals[0].length);
      return fault.hasOccurred();
    });
    expect(faultPointCount).toBeGreaterThan(40);
  });

  test('of Normalize leaves the original or the finished copy, and nothing else', async () => {
    const reference = createRecordingServices();
    await getTakeNormalizer(reference).normalize((await recordTake(reference, signals)).id);
    const normalizedSignals = decodeTake(reference, listTakes(reference)[0]).channels;

    const faultPointCount = await countFaultPoints(async (faultIndex) => {
      const services = createRecordingServices();
      const { id } = await recordTake(services, signals);
      const fault = injectFault(services, faultIndex, kind);
      const outcome = await getTakeNormalizer(services).normalize(id);
      expect(services.fileStore.openHandleCount).toBe(0);

      const restarted = await restartApp(services);
      const expectedSignals = outcome === 'normalized' ? normalizedSignals : signals;
      expectSamples(decodeTake(restarted, listTakes(restarted)[0]).channels, expectedSignals);
      expect(restarted.fileStore.files.size).toBe(2);
      return fault.hasOccurred();
    });
    expect(faultPointCount).toBeGreaterThan(10);
  });

  test('of sharing a renamed take keeps its file', async () => {
    const faultPointCount = await countFaultPoints(async (faultIndex) => {
      const services = createRecordingServices();
      const { id } = await recordTake(services, signals);
      await getTakeLibrary(services).updateTake(id, () => ({ title: 'Encore' }));
      const fault = injectFault(services, faultIndex, kind);
      await Promise.allSettled([getTakeLibrary(services).shareTake(id)]);

      const restarted = await restartApp(services);
      expectSamples(decodeTake(restarted, listTakes(restarted)[0]).channels, signals);
      return fault.hasOccurred();
    });
    expect(faultPointCount).toBe(2);
  });
});

test('a write that was torn in the middle of a frame is repaired to the last whole frame', async () => {
  const services = createRecordingServices();
  await startTake(services, signals);
  services.fileStore.files.get(listTakes(services)[0].filePath).byteCount -= 1;
  const restarted = await restartApp(services);
  services.microphone.fail('error');
  expectSamples(
    decodeTake(restarted, listTakes(restarted)[0]).channels,
    signals.map((signal) => signal.subarray(0, -1)),
  );
});

test('launch keeps the audio of a record that it cannot read', async () => {
  const services = createRecordingServices();
  const take = await recordTake(services, signals);
  services.keyValueStore.entries.set(`take/${take.id}`, '{');
  expectSamples(decodeTake(await restartApp(services), take).channels, signals);
});
