/** Seeded synthetic signals for tests and benchmarks. Levels are dB relative to full scale. */
import { createRoomNoise, renderWhiteNoiseSample } from '@/dev/stage/noiseSources';
import { SyntheticVoice } from '@/dev/stage/SyntheticVoice';
import { clamp } from '@/src/dsp/clamp';
import { convertDbToAmplitude } from '@/src/dsp/decibels';
import { createSeededRandom } from '@/src/dsp/random';

export const TEST_SAMPLE_RATE = 48000;

type SignalOptions = { durationSec: number; levelDb?: number; sampleRate?: number };
/** `levelDb` is the peak level of the fundamental. */
type ToneOptions = SignalOptions & { frequencyHz: number };
/** `levelDb` is the RMS level. */
type RandomSignalOptions = SignalOptions & { seed?: number };

const DEFAULT_LEVEL_DB = -20;
const PIANO_PARTIAL_COUNT = 10;
/** String stiffness stretches partial n to n·f·√(1 + B·n²). */
const PIANO_INHARMONICITY = 0.0004;
const PIANO_DECAY_DB_PER_SEC = 4;

/** Samples `getSample`, a function of time in seconds, scaled by `levelDb`. */
export function createSignal(
  { durationSec, levelDb = DEFAULT_LEVEL_DB, sampleRate = TEST_SAMPLE_RATE }: SignalOptions,
  getSample: (timeSec: number) => number,
): Float32Array {
  const amplitude = convertDbToAmplitude(levelDb);
  const samples = new Float32Array(Math.round(durationSec * sampleRate));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = amplitude * getSample(index / sampleRate);
  }
  return samples;
}

export function createSilence(options: SignalOptions): Float32Array {
  return createSignal(options, () => 0);
}

export function createSine(options: ToneOptions): Float32Array {
  return createSignal(options, (timeSec) => Math.sin(2 * Math.PI * options.frequencyHz * timeSec));
}

/** A sustained note whose partial n has the relative amplitude `partialAmplitudes[n - 1]`. */
export function createHarmonicNote(
  options: ToneOptions & { partialAmplitudes: readonly number[] },
): Float32Array {
  return createSignal(options, (timeSec) =>
    options.partialAmplitudes.reduce(
      (sum, amplitude, index) =>
        sum + amplitude * Math.sin(2 * Math.PI * (index + 1) * options.frequencyHz * timeSec),
      0,
    ),
  );
}

/** A struck string: stretched partials, of which the upper ones fade first. */
export function createPianoNote(options: ToneOptions): Float32Array {
  const nyquistHz = (options.sampleRate ?? TEST_SAMPLE_RATE) / 2;
  return createSignal(options, (timeSec) => {
    const decayPerOrder = convertDbToAmplitude(-PIANO_DECAY_DB_PER_SEC * timeSec);
    let sample = 0;
    let envelope = 1;
    for (let order = 1; order <= PIANO_PARTIAL_COUNT; order++) {
      const partialHz =
        order * options.frequencyHz * Math.sqrt(1 + PIANO_INHARMONICITY * order ** 2);
      if (partialHz >= nyquistHz) break;
      envelope *= decayPerOrder;
      sample += (envelope / order) * Math.sin(2 * Math.PI * partialHz * timeSec);
    }
    return sample;
  });
}

export function createWhiteNoise(options: RandomSignalOptions): Float32Array {
  const random = createSeededRandom(options.seed ?? 1);
  return createSignal(options, () => renderWhiteNoiseSample(random));
}

/** Noise that falls 6 dB per octave, like ventilation. */
export function createRoomNoiseSignal(options: RandomSignalOptions): Float32Array {
  const random = createSeededRandom(options.seed ?? 1);
  return createSignal(options, createRoomNoise(options.sampleRate ?? TEST_SAMPLE_RATE, random));
}

/** Dry synthetic speech with pauses. */
export function createSpeech(options: RandomSignalOptions): Float32Array {
  const random = createSeededRandom(options.seed ?? 1);
  const voice = new SyntheticVoice(options.sampleRate ?? TEST_SAMPLE_RATE, random);
  return createSignal(options, () => voice.renderSample(true));
}

/** Sum of `signals`, as long as the longest. */
export function mixSignals(...signals: Float32Array[]): Float32Array {
  const mix = new Float32Array(Math.max(...signals.map((signal) => signal.length)));
  for (const signal of signals) {
    for (let index = 0; index < signal.length; index++) mix[index]! += signal[index]!;
  }
  return mix;
}

export function concatenateSignals(...signals: Float32Array[]): Float32Array {
  const sequence = new Float32Array(signals.reduce((sum, signal) => sum + signal.length, 0));
  let offset = 0;
  for (const signal of signals) {
    sequence.set(signal, offset);
    offset += signal.length;
  }
  return sequence;
}

/** Applies `gainDb`, then clips at full scale as a converter does. */
export function amplifySignal(signal: Float32Array, gainDb: number): Float32Array {
  const gain = convertDbToAmplitude(gainDb);
  return signal.map((sample) => clamp(gain * sample, -1, 1));
}

/** Views of `signal` of `blockSize` samples each; the last may be shorter. */
export function splitIntoBlocks(signal: Float32Array, blockSize: number): Float32Array[] {
  return Array.from({ length: Math.ceil(signal.length / blockSize) }, (_, blockIndex) =>
    signal.subarray(blockIndex * blockSize, (blockIndex + 1) * blockSize),
  );
}
