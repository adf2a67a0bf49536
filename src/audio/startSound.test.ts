import { createOfflineAudio, OFFLINE_SAMPLE_RATE } from '@/dev/testing/offlineAudio';

import { createSineSource } from './sineSource';
import { FADE_OUT_SEC, startSound } from './startSound';

const FREQUENCY_HZ = 110;
const STOP_TIME_SEC = 0.5023;

async function renderSine(volume) {
  const { context, render } = createOfflineAudio(1);
  startSound(context, createSineSource(FREQUENCY_HZ), volume).stop(STOP_TIME_SEC);
  return (await render()).left;
}

const getPeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

test('full volume leaves more than 6 dB of headroom', async () => {
  expect(getPeak(await renderSine(1))).toBeCloseTo(0.4, 2);
});

test('half volume is 12 dB quieter', async () => {
  expect(getPeak(await renderSine(0.5))).toBeCloseTo(0.1, 2);
});

test('starting and stopping add no step larger than the sine’s own slope', async () => {
  const samples = await renderSine(1);
  const steps = samples.subarray(1).map((sample, index) => sample - samples[index]);
  const sineStep = (getPeak(samples) * 2 * Math.PI * FREQUENCY_HZ) / OFFLINE_SAMPLE_RATE;
  expect(getPeak(steps)).toBeLessThan(1.1 * sineStep);
});

test('the sound is silent after its fade-out', async () => {
  const silenceIndex = Math.ceil((STOP_TIME_SEC + FADE_OUT_SEC) * OFFLINE_SAMPLE_RATE);
  expect(getPeak((await renderSine(1)).subarray(silenceIndex))).toBe(0);
});
