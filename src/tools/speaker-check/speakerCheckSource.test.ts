import FFT from 'fft.js';

import { createOfflineAudio, OFFLINE_SAMPLE_RATE } from '@/dev/testing/offlineAudio';
import { startSound } from '@/src/audio/startSound';
import { convertPowerToDb } from '@/src/dsp/decibels';
import { THIRD_OCTAVE_CENTERS_HZ } from '@/src/dsp/thirdOctaves';

import { createSpeakerCheckSound, type SpeakerCheckSetup } from './speakerCheckSource';
import { getSweepFrequencyHz, renderPinkNoise, SWEEP_DURATION_SEC } from './testSignals';
import { findNearestToneBandHz, TONE_BANDS_HZ } from './toneBands';

const SIGNALS = ['sweep', 'pink-noise', 'tone'] as const;

/** Plays at full volume. The returned channels begin where the signal does. */
async function renderSetup(changes: Partial<SpeakerCheckSetup>, durationSec = 2) {
  const { context, render } = createOfflineAudio(durationSec);
  let startFrameIndex = 0;
  const createSource = createSpeakerCheckSound(
    { signal: 'tone', side: 'both', toneHz: 1000, ...changes },
    (getElapsedSec) => (startFrameIndex = Math.round(-getElapsedSec() * OFFLINE_SAMPLE_RATE)),
  );
  startSound(context, await createSource(context), 1);
  const { left, right } = await render();
  return { left: left.subarray(startFrameIndex), right: right.subarray(startFrameIndex) };
}

function cutExcerpt(samples: Float32Array, startSec: number, endSec: number): Float32Array {
  return samples.subarray(startSec * OFFLINE_SAMPLE_RATE, endSec * OFFLINE_SAMPLE_RATE);
}

function measureLevelDb(samples: Float32Array): number {
  return convertPowerToDb(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

function measurePeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function measureFrequencyHz(samples: Float32Array): number {
  const crossingIndices = [...samples.keys()].filter(
    (index) => samples[index]! >= 0 && samples[index - 1]! < 0,
  );
  const frameCount = crossingIndices.at(-1)! - crossingIndices[0]!;
  return ((crossingIndices.length - 1) * OFFLINE_SAMPLE_RATE) / frameCount;
}

/** Level of any band of `samples`, whose length is a power of two. No window is applied. */
function createBandMeter(samples: Float32Array): (lowerHz: number, upperHz: number) => number {
  const bins = new Float64Array(2 * samples.length);
  new FFT(samples.length).realTransform(bins, samples);
  const getOffset = (hz: number): number =>
    2 * Math.round((hz * samples.length) / OFFLINE_SAMPLE_RATE);
  return (lowerHz, upperHz) =>
    convertPowerToDb(
      bins.subarray(getOffset(lowerHz), getOffset(upperHz)).reduce((sum, x) => sum + x ** 2, 0),
    );
}

describe.each(SIGNALS)('%s', (signal) => {
  test.each([
    ['left', 'right'],
    ['right', 'left'],
  ] as const)('on the %s leaves the %s silent', async (side, otherSide) => {
    const channels = await renderSetup({ signal, side });
    expect(measurePeak(channels[otherSide])).toBe(0);
  });

  test.each([
    ['left', 'left'],
    ['right', 'right'],
    ['both', 'left'],
    ['both', 'right'],
  ] as const)('on side %s plays at -20 dBFS in the %s channel', async (side, channel) => {
    const channels = await renderSetup({ signal, side });
    expect(measureLevelDb(cutExcerpt(channels[channel], 0.2, 1.6))).toBeCloseTo(-20, 0);
  });

  test('leaves 6 dB of headroom', async () => {
    expect(measurePeak((await renderSetup({ signal })).left)).toBeLessThan(0.5);
  });
});

describe('pink noise', () => {
  const loopFrameCount = renderPinkNoise(OFFLINE_SAMPLE_RATE).length;

  /** Two repeats, with two loop points inside. */
  async function measureBands(): Promise<ReturnType<typeof createBandMeter>> {
    const { left } = await renderSetup({ signal: 'pink-noise' }, 4);
    return createBandMeter(left.subarray(loopFrameCount / 2, 2.5 * loopFrameCount));
  }

  test('is flat within 1 dB per third-octave from 63 Hz to 16 kHz', async () => {
    const measureBandDb = await measureBands();
    const levelsDb = THIRD_OCTAVE_CENTERS_HZ.filter((hz) => hz >= 63 && hz <= 16000).map((hz) =>
      measureBandDb(hz * 2 ** (-1 / 6), hz * 2 ** (1 / 6)),
    );
    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(1);
  });

  test('loops without a click, which would spread above its 20 kHz limit', async () => {
    const measureBandDb = await measureBands();
    expect(measureBandDb(21000, 23000) - measureBandDb(17000, 19000)).toBeLessThan(-80);
  });
});

describe('sweep', () => {
  test('sounds the frequency that is shown, also on its second pass', async () => {
    const { left } = await renderSetup({ signal: 'sweep' }, 16);
    for (const timeSec of [0.5, 3, 6, 9, 11.5, 15]) {
      const measuredHz = measureFrequencyHz(cutExcerpt(left, timeSec - 0.1, timeSec + 0.1));
      expect(measuredHz / getSweepFrequencyHz(timeSec)).toBeCloseTo(1, 1.7);
    }
  });

  test('rises from 50 Hz to 18 kHz by equal ratios', () => {
    expect(getSweepFrequencyHz(0)).toBe(50);
    expect(getSweepFrequencyHz(SWEEP_DURATION_SEC / 2)).toBeCloseTo(Math.sqrt(50 * 18000));
    expect(getSweepFrequencyHz(SWEEP_DURATION_SEC)).toBe(18000);
  });

  test('fades out at its end', async () => {
    const { left } = await renderSetup({ signal: 'sweep' }, 13);
    const end = cutExcerpt(left, SWEEP_DURATION_SEC - 0.001, SWEEP_DURATION_SEC + 0.4);
    expect(measurePeak(end)).toBeLessThan(0.005);
  });
});

describe('band tone', () => {
  test.each(TONE_BANDS_HZ)('%i Hz is an unbroken sine across its loop point', async (toneHz) => {
    const samples = cutExcerpt((await renderSetup({ toneHz })).left, 0.5, 1.5);
    // Only a sine of this frequency satisfies x[n-1] + x[n+1] = 2·cos(ω)·x[n].
    const factor = 2 * Math.cos((2 * Math.PI * toneHz) / OFFLINE_SAMPLE_RATE);
    const errors = samples
      .subarray(1, -1)
      .map((sample, index) => samples[index]! + samples[index + 2]! - factor * sample);
    expect(measurePeak(errors)).toBeLessThan(1e-5);
  });

  test.each([
    [1, 50],
    [640, 630],
    [30000, 16000],
  ])('a stored frequency of %i Hz plays the band at %i Hz', (storedHz, expectedHz) => {
    expect(findNearestToneBandHz(storedHz)).toBe(expectedHz);
  });
});
