/** Mono loops for the Speaker check. All have the same RMS level, so switching makes no jump. */
import FFT from 'fft.js';

import { convertDbToAmplitude } from '@/src/dsp/decibels';
import { AXIS_MAX_HZ, AXIS_MIN_HZ, convertAxisPositionToHz } from '@/src/dsp/logFrequencyAxis';
import { createSeededRandom } from '@/src/dsp/random';

/** Leaves room under 0.5 for the peaks of the noise, which stand 13 dB above it. */
const RMS_AMPLITUDE = convertDbToAmplitude(-20);
const SINE_AMPLITUDE = Math.SQRT2 * RMS_AMPLITUDE;

export const SWEEP_DURATION_SEC = 12;
const SWEEP_PAUSE_SEC = 0.5;
const SWEEP_FADE_SEC = 0.05;

/** 1.4 s at 48 kHz. */
const NOISE_FRAME_COUNT = 2 ** 16;
const NOISE_MIN_HZ = 20;
const NOISE_MAX_HZ = 20000;
const NOISE_SEED = 1;

/** One second, which holds a whole number of periods when `frequencyHz` is an integer. */
export function renderTone(frequencyHz: number, sampleRate: number): Float32Array {
  const radiansPerFrame = (2 * Math.PI * frequencyHz) / sampleRate;
  return new Float32Array(sampleRate).map(
    (_, index) => SINE_AMPLITUDE * Math.sin(radiansPerFrame * index),
  );
}

/** A sine that rises along the frequency axis at a constant rate in octaves, then a pause. */
export function renderSweep(sampleRate: number): Float32Array {
  const samples = new Float32Array(Math.round((SWEEP_DURATION_SEC + SWEEP_PAUSE_SEC) * sampleRate));
  const sweepFrameCount = SWEEP_DURATION_SEC * sampleRate;
  const growthPerFrame = (AXIS_MAX_HZ / AXIS_MIN_HZ) ** (1 / sweepFrameCount);
  // Hermes interprets this loop, so it reads locals only.
  const sin = Math.sin;
  const amplitude = SINE_AMPLITUDE;
  let radiansPerFrame = (2 * Math.PI * AXIS_MIN_HZ) / sampleRate;
  for (let index = 0, phase = 0; index < sweepFrameCount; index++) {
    samples[index] = amplitude * sin(phase);
    phase += radiansPerFrame;
    radiansPerFrame *= growthPerFrame;
  }

  const fadeFrameCount = SWEEP_FADE_SEC * sampleRate;
  for (let index = 0; index < fadeFrameCount; index++) {
    samples[index]! *= index / fadeFrameCount;
    samples[sweepFrameCount - 1 - index]! *= index / fadeFrameCount;
  }
  return samples;
}

/** Frequency of the looping sweep `elapsedSec` after its start; the last one during the pause. */
export function getSweepFrequencyHz(elapsedSec: number): number {
  const positionSec = Math.max(0, elapsedSec) % (SWEEP_DURATION_SEC + SWEEP_PAUSE_SEC);
  return convertAxisPositionToHz(Math.min(1, positionSec / SWEEP_DURATION_SEC));
}

/**
 * The inverse transform of a spectrum that falls 3 dB per octave and has random phases. Unlike
 * filtered white noise it is exactly pink in every band, and its end runs into its start.
 */
export function renderPinkNoise(sampleRate: number): Float32Array {
  const binWidthHz = sampleRate / NOISE_FRAME_COUNT;
  const lastBinIndex = Math.min(NOISE_MAX_HZ / binWidthHz, NOISE_FRAME_COUNT / 2 - 1);
  const random = createSeededRandom(NOISE_SEED);
  // Real and imaginary parts, interleaved. Each bin adds one cosine to the output's real part.
  const spectrum = new Float64Array(2 * NOISE_FRAME_COUNT);
  let meanSquare = 0;
  for (let binIndex = Math.ceil(NOISE_MIN_HZ / binWidthHz); binIndex <= lastBinIndex; binIndex++) {
    const amplitude = 1 / Math.sqrt(binIndex);
    const phase = 2 * Math.PI * random();
    spectrum[2 * binIndex] = amplitude * Math.cos(phase);
    spectrum[2 * binIndex + 1] = amplitude * Math.sin(phase);
    meanSquare += amplitude ** 2 / 2;
  }

  const output = new Float64Array(2 * NOISE_FRAME_COUNT);
  new FFT(NOISE_FRAME_COUNT).inverseTransform(output, spectrum);
  const gain = (NOISE_FRAME_COUNT * RMS_AMPLITUDE) / Math.sqrt(meanSquare);
  return new Float32Array(NOISE_FRAME_COUNT).map((_, index) => gain * output[2 * index]!);
}
