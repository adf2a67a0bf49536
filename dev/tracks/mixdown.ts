import { convertDbToAmplitude } from '@/src/dsp/decibels';
import { createSeededRandom } from '@/src/dsp/random';
import { TRACK_SAMPLE_RATE } from '@/src/training/sound/equalizer';

import { measureLoudnessLufs, type Channels } from './measurements';
import { renderStem } from './renderStem';
import type { Score } from './Score';
import { mixSignals } from '../testing/signals';

const TARGET_LOUDNESS_LUFS = -21;
/** Keeps the peaks under -6 dBFS when any band is boosted. */
const CEILING_DBFS = -10.5;
/** Each pass of the limiter lowers the loudness a little, and the next one restores it. */
const LIMITER_PASS_COUNT = 3;
const LIMITER_ATTACK_SEC = 0.002;
const LIMITER_RELEASE_SEC = 0.06;

function setLoudness(channels: Channels, loudnessLufs: number): Channels {
  const gain = convertDbToAmplitude(loudnessLufs - measureLoudnessLufs(channels));
  return channels.map((samples) => samples.map((sample) => gain * sample));
}

/** Lets each reduction decay exponentially. The second lap carries the decay across the seam. */
function extendReductions(reductions: Float32Array, timeConstantSec: number): Float32Array {
  const decay = Math.exp(-1 / (timeConstantSec * TRACK_SAMPLE_RATE));
  let reduction = 0;
  const runLap = (): Float32Array =>
    reductions.map((required) => (reduction = Math.max(required, decay * reduction)));
  runLap();
  return runLap();
}

/** A look-ahead peak limiter with one gain for both channels. */
function limitPeaks(channels: Channels): Channels {
  const ceiling = convertDbToAmplitude(CEILING_DBFS);
  const requiredReductions = channels[0]!.map((leftSample, frame) => {
    const peak = Math.max(Math.abs(leftSample), Math.abs(channels[1]![frame]!));
    return 1 - ceiling / Math.max(ceiling, peak);
  });
  const anticipated = extendReductions(requiredReductions.reverse(), LIMITER_ATTACK_SEC).reverse();
  const reductions = extendReductions(anticipated, LIMITER_RELEASE_SEC);
  return channels.map((samples) =>
    samples.map((sample, frame) => (1 - reductions[frame]!) * sample),
  );
}

/** Renders each part alone, so that the balance is set by measured loudness. */
export function mixScore(score: Score): Channels {
  const random = createSeededRandom(1);
  const stems = score.parts.map((part) =>
    setLoudness(renderStem(score, part, random), part.levelDb),
  );
  let mix = [0, 1].map((channelIndex) => mixSignals(...stems.map((stem) => stem[channelIndex]!)));
  for (let passIndex = 0; passIndex < LIMITER_PASS_COUNT; passIndex++) {
    mix = limitPeaks(setLoudness(mix, TARGET_LOUDNESS_LUFS));
  }
  return mix;
}
