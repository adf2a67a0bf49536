import type { RandomSource } from '@/src/dsp/random';

/** Ventilation noise has most of its energy below this frequency. */
const ROOM_NOISE_CORNER_HZ = 200;
const HUM_HARMONIC_COUNT = 8;

/** One sample of unit-RMS white noise. */
export function renderWhiteNoiseSample(random: RandomSource): number {
  return Math.sqrt(3) * (2 * random() - 1);
}

/** Returns a generator of unit-RMS noise that falls 6 dB per octave, like ventilation. */
export function createRoomNoise(sampleRate: number, random: RandomSource): () => number {
  const pole = Math.exp((-2 * Math.PI * ROOM_NOISE_CORNER_HZ) / sampleRate);
  const inputGain = Math.sqrt(1 - pole ** 2);
  let output = 0;
  return () => {
    output = pole * output + inputGain * renderWhiteNoiseSample(random);
    return output;
  };
}

/** One sample of mains hum at about unit RMS. */
export function renderHumSample(mainsHz: number, timeSec: number): number {
  let sample = 0;
  for (let order = 1; order <= HUM_HARMONIC_COUNT; order++) {
    sample += Math.sin(2 * Math.PI * order * mainsHz * timeSec) / order;
  }
  return sample;
}
