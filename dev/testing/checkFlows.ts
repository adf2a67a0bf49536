/** Steps that the screen tests of the Check tab share. */
import { AMBIENT_DURATION_SEC, HOLD_DURATION_SEC } from '@/src/dsp/CheckAnalyzer';
import { SCHEMA_VERSION } from '@/src/storage/recordCodec';

import { createTestServices, type TestServices } from './createTestServices';
import { pressControl, runAndSettle } from './renderApp';
import { createRoomNoiseSignal, createSpeech, mixSignals } from './signals';

const ROOM_NOISE_LEVEL_DB = -68;

export function createQuietRoom(durationSec: number): Float32Array {
  return createRoomNoiseSignal({ durationSec, levelDb: ROOM_NOISE_LEVEL_DB });
}

export function createSpeechInRoom(durationSec: number): Float32Array {
  return mixSignals(createQuietRoom(durationSec), createSpeech({ durationSec, levelDb: -30 }));
}

const DEFAULT_RUN_SIGNALS = {
  ambient: createQuietRoom(AMBIENT_DURATION_SEC),
  voice: createSpeechInRoom(4),
  hold: createQuietRoom(HOLD_DURATION_SEC),
};

/** Services whose storage holds `recordsByKey`, as an earlier launch would have left it. */
export function createSeededServices(
  recordsByKey: Record<string, unknown>,
  options?: { isFull: boolean },
): TestServices {
  const services = createTestServices(options);
  for (const [key, data] of Object.entries(recordsByKey)) {
    services.keyValueStore.entries.set(
      key,
      JSON.stringify({ schemaVersion: SCHEMA_VERSION, data }),
    );
  }
  return services;
}

export function emitSamples({ microphone }: TestServices, samples: Float32Array): Promise<void> {
  return runAndSettle(() => microphone.emit(samples));
}

/** Takes a started run to its end. By default it hears speech and nothing that rings. */
export async function completeRun(
  services: TestServices,
  signals: Partial<typeof DEFAULT_RUN_SIGNALS> = {},
): Promise<void> {
  const { ambient, voice, hold } = { ...DEFAULT_RUN_SIGNALS, ...signals };
  await emitSamples(services, ambient);
  await emitSamples(services, voice);
  await pressControl('See results');
  await emitSamples(services, hold);
}
