/** Measurements of 48 kHz audio, given as one array per channel. */
import { convertAmplitudeToDb, convertPowerToDb } from '@/src/dsp/decibels';
import { findPeak } from '@/src/dsp/findPeak';
import { SpectrumAnalyzer } from '@/src/dsp/spectrum/SpectrumAnalyzer';
import { BAND_EDGE_RATIO, THIRD_OCTAVE_CENTERS_HZ } from '@/src/dsp/thirdOctaves';
import { TRACK_SAMPLE_RATE } from '@/src/training/sound/equalizer';

export type Channels = Float32Array[];

/** The two K-weighting stages of ITU-R BS.1770 at 48 kHz, each as b0, b1, b2, a1, a2. */
const K_WEIGHTING_STAGES = [
  [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  [1, -2, 1, -1.99004745483398, 0.99007225036621],
] as const;
const LOUDNESS_OFFSET_DB = -0.691;

export function applyKWeighting(channel: Float32Array): Float32Array {
  const samples = channel.slice();
  for (const [b0, b1, b2, a1, a2] of K_WEIGHTING_STAGES) {
    let firstState = 0;
    let secondState = 0;
    for (let index = 0; index < samples.length; index++) {
      const input = samples[index]!;
      const output = b0 * input + firstState;
      firstState = b1 * input - a1 * output + secondState;
      secondState = b2 * input - a2 * output;
      samples[index] = output;
    }
  }
  return samples;
}

/** BS.1770 loudness without its gate, which music with no pauses never triggers. */
export function measureLoudnessLufs(channels: Channels): number {
  let energy = 0;
  for (const samples of channels.map(applyKWeighting)) {
    for (let index = 0; index < samples.length; index++) energy += samples[index]! ** 2;
  }
  return LOUDNESS_OFFSET_DB + convertPowerToDb(energy / channels[0]!.length);
}

export function measurePeakDb(channels: Channels): number {
  return convertAmplitudeToDb(Math.max(...channels.map((samples) => findPeak(samples))));
}

/** Level of each band of THIRD_OCTAVE_CENTERS_HZ, in dB relative to the total level. */
export function measureBandLevelsDb(channels: Channels): number[] {
  const bandPowers = THIRD_OCTAVE_CENTERS_HZ.map(() => 0);
  let totalPower = 0;
  for (const samples of channels) {
    const analyzer = new SpectrumAnalyzer(TRACK_SAMPLE_RATE, () => {
      totalPower += analyzer.getBandPower(0, TRACK_SAMPLE_RATE / 2);
      THIRD_OCTAVE_CENTERS_HZ.forEach((hz, bandIndex) => {
        bandPowers[bandIndex]! += analyzer.getBandPower(hz / BAND_EDGE_RATIO, hz * BAND_EDGE_RATIO);
      });
    });
    analyzer.push(samples);
  }
  return bandPowers.map((power) => convertPowerToDb(power / totalPower));
}
