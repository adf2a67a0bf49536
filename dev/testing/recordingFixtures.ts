import { WaveFile } from 'wavefile';

import { createSeededRandom } from '@/src/dsp/random';
import { getTakeRecorder, type RecordOutcome } from '@/src/recording/recorder/TakeRecorder';
import type { Take } from '@/src/recording/takes/Take';
import { getTakeLibrary } from '@/src/recording/takes/TakeLibrary';
import { FULL_SCALE } from '@/src/recording/wav/wavFormat';

import { createTestServices, type TestServices } from './createTestServices';

export type DecodedWav = { sampleRate: number; channels: Int16Array[] };

/** Keeps takes of several minutes small. */
export const LOW_SAMPLE_RATE = 8000;
/** Far more than the longest chain of promises in the recorder. */
const MICROTASK_COUNT = 200;

/** Seeded 16-bit noise whose magnitude stays within `peak`. */
export function createPcmNoise(frameCount: number, seed: number, peak = 8000): Int16Array {
  const random = createSeededRandom(seed);
  return new Int16Array(frameCount).map(() => peak * (2 * random() - 1));
}

/** The samples that a 16-bit converter would deliver as floats. */
export function convertToFloats(samples: Int16Array): Float32Array {
  return new Float32Array(samples).map((sample) => sample / FULL_SCALE);
}

/** Decodes with wavefile, which shares no code with the app. */
function decodeWav(bytes: Uint8Array): DecodedWav {
  const wav = new WaveFile(bytes);
  const { sampleRate } = wav.fmt as { sampleRate: number };
  const samples: unknown = wav.getSamples(false, Int16Array);
  return { sampleRate, channels: (Array.isArray(samples) ? samples : [samples]) as Int16Array[] };
}

export function decodeTake({ fileStore }: TestServices, take: Take): DecodedWav {
  return decodeWav(fileStore.readFile(take.filePath));
}

/** Newest first. */
export function listTakes(services: TestServices): readonly Take[] {
  return getTakeLibrary(services).store.state.getState().records;
}

/** Runs pending promises but no timer, as on a locked Android phone. */
export async function flushPromises(): Promise<void> {
  for (let index = 0; index < MICROTASK_COUNT; index++) await Promise.resolve();
}

/** Opens the microphone and delivers one signal per channel. The take is left running. */
export async function startTake(
  services: TestServices,
  signals: readonly Int16Array[],
): Promise<{ outcome: Promise<RecordOutcome> }> {
  const outcome = getTakeRecorder(services).record(signals.length === 2 ? 2 : 1);
  await flushPromises();
  await emitSignals(services, signals);
  return { outcome };
}

export async function emitSignals(
  { microphone }: TestServices,
  signals: readonly Int16Array[],
): Promise<void> {
  const [left, right] = signals.map(convertToFloats);
  microphone.emit(left!, right);
  await flushPromises();
}

export async function recordTake(
  services: TestServices,
  signals: readonly Int16Array[],
): Promise<Take> {
  const { outcome } = await startTake(services, signals);
  getTakeRecorder(services).stop();
  await outcome;
  return listTakes(services)[0]!;
}

export function createRecordingServices(
  options: Parameters<typeof createTestServices>[0] = {},
): TestServices {
  const services = createTestServices(options);
  services.microphone.sampleRate = LOW_SAMPLE_RATE;
  return services;
}

/** A new process on the same storage, after its launch repair. */
export async function restartApp(services: TestServices): Promise<TestServices> {
  const restartedServices = createRecordingServices({ restartOf: services });
  await getTakeRecorder(restartedServices).recover();
  return restartedServices;
}

/**
 * Fails the write with index `faultIndex`, counted over files and records together. A `kill` also
 * fails every later write; a `write error` fails only that one.
 */
export function injectFault(
  services: TestServices,
  faultIndex: number,
  kind: 'kill' | 'write error',
): { hasOccurred: () => boolean } {
  let remainingCount = faultIndex;
  let hasOccurred = false;
  const sharedCounter = {
    get: () => {
      if (remainingCount > 0) return remainingCount;
      hasOccurred = true;
      if (kind === 'write error') remainingCount = Infinity;
      return 0;
    },
    set: (count: number) => (remainingCount = count),
  };
  Object.defineProperty(services.fileStore, 'remainingWriteCount', sharedCounter);
  Object.defineProperty(services.keyValueStore, 'remainingWriteCount', sharedCounter);
  return { hasOccurred: () => hasOccurred };
}
