import FFT from 'fft.js';

import { convertDbToPower, SILENCE_DB } from '../decibels';
import type { Spectrum } from './Spectrum';

/** 11.7 Hz per bin at 48 kHz. */
export const FFT_SIZE = 4096;
/** Half a frame: 23.4 frames per second at 48 kHz. */
export const HOP_SIZE = 2048;
export const BIN_COUNT = FFT_SIZE / 2;
/** Equivalent noise bandwidth of the Hann window: the bins' sum counts a signal this often. */
export const NOISE_BANDWIDTH_BINS = 1.5;
const SILENCE_POWER = convertDbToPower(SILENCE_DB);

/** Hann window, scaled so that a full-scale sine gives a bin magnitude of 1. */
const WINDOW = Float64Array.from(
  { length: FFT_SIZE },
  (_, index) => (2 / FFT_SIZE) * (1 - Math.cos((2 * Math.PI * index) / FFT_SIZE)),
);

/** Cuts a stream into overlapping frames and holds the spectrum of the latest one. */
export class SpectrumAnalyzer implements Spectrum {
  readonly binWidthHz: number;
  readonly framesPerSecond: number;
  readonly levelsDb = new Float32Array(BIN_COUNT).fill(SILENCE_DB);
  /** Real and imaginary part of each bin, interleaved. */
  readonly complexBins = new Float64Array(2 * FFT_SIZE);
  /** Element n is the power of bins 0 to n - 1, so any band's power is one subtraction. */
  readonly cumulativePowers = new Float64Array(BIN_COUNT + 1);
  frameCount = 0;

  private readonly fft = new FFT(FFT_SIZE);
  private readonly frameSamples = new Float32Array(FFT_SIZE);
  private readonly windowedSamples = new Float64Array(FFT_SIZE);
  private bufferedSampleCount = 0;

  /** `onFrame` runs after each frame, while this object holds that frame. */
  constructor(
    sampleRate: number,
    private readonly onFrame: () => void,
  ) {
    this.binWidthHz = sampleRate / FFT_SIZE;
    this.framesPerSecond = sampleRate / HOP_SIZE;
  }

  push(samples: Float32Array): void {
    let offset = 0;
    while (offset < samples.length) {
      const chunk = samples.subarray(offset, offset + FFT_SIZE - this.bufferedSampleCount);
      this.frameSamples.set(chunk, this.bufferedSampleCount);
      this.bufferedSampleCount += chunk.length;
      offset += chunk.length;
      if (this.bufferedSampleCount === FFT_SIZE) {
        this.transformFrame();
        this.frameSamples.set(this.frameSamples.subarray(HOP_SIZE));
        this.bufferedSampleCount -= HOP_SIZE;
        this.frameCount++;
        this.onFrame();
      }
    }
  }

  /** The bin nearest to `frequencyHz`, or the last bin above the Nyquist frequency. */
  getBinIndex(frequencyHz: number): number {
    return Math.min(BIN_COUNT - 1, Math.round(frequencyHz / this.binWidthHz));
  }

  getFrameCount(durationSec: number): number {
    return Math.round(durationSec * this.framesPerSecond);
  }

  /** Power from `lowerHz` to `upperHz`, where a full-scale sine has 1. Edge bins count in part. */
  getBandPower(lowerHz: number, upperHz: number): number {
    return (this.getPowerBelow(upperHz) - this.getPowerBelow(lowerHz)) / NOISE_BANDWIDTH_BINS;
  }

  private getPowerBelow(frequencyHz: number): number {
    const position = Math.min(BIN_COUNT - 1, frequencyHz / this.binWidthHz + 0.5);
    const binIndex = Math.floor(position);
    const lowerPower = this.cumulativePowers[binIndex]!;
    return lowerPower + (position - binIndex) * (this.cumulativePowers[binIndex + 1]! - lowerPower);
  }

  // Hermes interprets these loops, so they read locals only and inline the dB conversion.
  private transformFrame(): void {
    const { frameSamples, windowedSamples, complexBins, cumulativePowers, levelsDb } = this;
    const window = WINDOW;
    for (let index = 0, end = FFT_SIZE; index < end; index++) {
      windowedSamples[index] = frameSamples[index]! * window[index]!;
    }
    this.fft.realTransform(complexBins, windowedSamples);

    const log10 = Math.log10;
    const silencePower = SILENCE_POWER;
    let cumulativePower = 0;
    for (let binIndex = 0, end = BIN_COUNT; binIndex < end; binIndex++) {
      const real = complexBins[2 * binIndex]!;
      const imaginary = complexBins[2 * binIndex + 1]!;
      const power = real * real + imaginary * imaginary;
      cumulativePower += power;
      cumulativePowers[binIndex + 1] = cumulativePower;
      levelsDb[binIndex] = 10 * log10(power + silencePower);
    }
  }
}
