import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

export type Recording = { samples: Float32Array; sampleRate: number };

/** The fields of wavefile's untyped `fmt` chunk that are used here. */
type WavFormat = { sampleRate: number; numChannels: number };

/** The first channel of the WAV file at `filePath`, scaled to ±1. */
export function readRecording(filePath: string): Recording {
  const wavFile = new WaveFile(readFileSync(filePath));
  const { sampleRate, numChannels: channelCount } = wavFile.fmt as WavFormat;
  const interleavedSamples = wavFile.getSamples(true);
  const isFloat = wavFile.bitDepth === '32f' || wavFile.bitDepth === '64';
  const fullScale = isFloat ? 1 : 2 ** (Number(wavFile.bitDepth) - 1);
  // 8-bit WAV samples are unsigned.
  const offset = wavFile.bitDepth === '8' ? fullScale : 0;
  const samples = new Float32Array(Math.floor(interleavedSamples.length / channelCount));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = (interleavedSamples[index * channelCount]! - offset) / fullScale;
  }
  return { samples, sampleRate };
}

export function assertMinimumDuration(recording: Recording, minimumDurationSec: number): void {
  const durationSec = recording.samples.length / recording.sampleRate;
  if (durationSec < minimumDurationSec) {
    throw new Error(
      `too short: ${durationSec.toFixed(2)} s, at least ${minimumDurationSec} s required`,
    );
  }
}
