import WEIGHTED_LEVELS_DB from '@/assets/tracks/weightedLevelsDb.json';
import { createOfflineAudio, OFFLINE_SAMPLE_RATE } from '@/dev/testing/offlineAudio';
import { createSine } from '@/dev/testing/signals';
import { copyChannels, decodeTrack } from '@/dev/tracks/decodeTrack';
import { measureLoudnessLufs, measurePeakDb } from '@/dev/tracks/measurements';

import { EqualizedLoop } from './EqualizedLoop';
import { getResponseDb, type EqBand } from './equalizer';
import { BANDS_HZ, createEqBand } from '../bands';
import { GENRES, LEVELS } from '../quizOptions';

const ALL_EQ_BANDS = LEVELS.flatMap((level) =>
  BANDS_HZ[level].flatMap((bandHz) => [6, -6].map((db) => createEqBand(level, bandHz, db))),
);
const BOOST_AT_1_KHZ = createEqBand('beginner', 1000, 6);
const SINE_LEVEL_DB = -20;

type BandChange = { timeSec: number; band: EqBand | null };

/** Loops a 1 s sine for `durationSec`, calling setBand at the time of each change. */
async function renderSine(frequencyHz: number, changes: BandChange[], durationSec = 0.5) {
  const { context, render } = createOfflineAudio(durationSec);
  const buffer = context.createBuffer(1, OFFLINE_SAMPLE_RATE, OFFLINE_SAMPLE_RATE);
  buffer.copyToChannel(createSine({ frequencyHz, levelDb: SINE_LEVEL_DB, durationSec: 1 }), 0);
  const loop = new EqualizedLoop(WEIGHTED_LEVELS_DB.pop);
  loop.createSource(buffer)(context, context.destination, 0);
  for (const { timeSec, band } of changes) {
    Object.defineProperty(context, 'currentTime', { value: timeSec, configurable: true });
    loop.setBand(band);
  }
  return (await render()).left;
}

async function measureGainDb(frequencyHz: number, ...bands: (EqBand | null)[]): Promise<number> {
  const samples = await renderSine(
    frequencyHz,
    bands.map((band) => ({ timeSec: 0, band })),
  );
  return measurePeakDb([samples.subarray(-0.1 * OFFLINE_SAMPLE_RATE)]) - SINE_LEVEL_DB;
}

test.each(ALL_EQ_BANDS)(
  '$centerHz Hz, $widthOctaves octave wide, stands $gainDb dB from the rest of the spectrum',
  async (band) => {
    // The odd hertz keeps a high sine's samples from always missing its peak.
    const distantHz = band.centerHz < 1000 ? 15001 : 51;
    const bandGainDb = await measureGainDb(band.centerHz + 1, band);
    expect(bandGainDb - (await measureGainDb(distantHz, band))).toBeCloseTo(band.gainDb, 0);
  },
);

test.each([707, 1414, 2001])('the drawn curve matches the filter at %i Hz', async (frequencyHz) => {
  const makeupGainDb = await measureGainDb(15001, BOOST_AT_1_KHZ);
  const gainDb = (await measureGainDb(frequencyHz, BOOST_AT_1_KHZ)) - makeupGainDb;
  expect(getResponseDb(BOOST_AT_1_KHZ, frequencyHz)).toBeCloseTo(gainDb, 1);
});

test.each([250, 16000])('a band at %i Hz has half its gain half its width away', (centerHz) => {
  const band = createEqBand('advanced', centerHz, 6);
  expect(getResponseDb(band, centerHz * 2 ** (-band.widthOctaves / 2))).toBeCloseTo(3, 0);
});

test('the last of several changes at once is the one that stays', async () => {
  const otherBand = createEqBand('beginner', 4000, -6);
  const gainDb = await measureGainDb(1001, otherBand, null, BOOST_AT_1_KHZ);
  expect(gainDb).toBeCloseTo(await measureGainDb(1001, BOOST_AT_1_KHZ), 1);
});

test('after EQ on and off, the music is where it would have been, past the loop’s end', async () => {
  const changes = [
    { timeSec: 0.2, band: BOOST_AT_1_KHZ },
    { timeSec: 0.7, band: null },
  ];
  const switched = (await renderSine(1001, changes, 1.5)).subarray(OFFLINE_SAMPLE_RATE);
  const expected = createSine({ frequencyHz: 1001, levelDb: SINE_LEVEL_DB, durationSec: 0.5 });
  const error = switched.map((sample, index) => sample - expected[index]!);
  expect(measurePeakDb([error])).toBeLessThan(-80);
});

test('switching the EQ and changing its band make no click', async () => {
  const bands = [63, 16000, 125, null, 63].map((hz) => hz && createEqBand('advanced', hz, 6));
  const changes = bands.map((band, index) => ({ timeSec: 0.1 + 0.31 * index, band }));
  const samples = await renderSine(63, changes, 2);
  // The second difference suppresses a 63 Hz sine by 83 dB and leaves any discontinuity.
  const residue = samples
    .subarray(2)
    .map((sample, index) => sample - 2 * samples[index + 1]! + samples[index]!);
  expect(measurePeakDb([residue])).toBeLessThan(-70);
});

describe.each(GENRES)('%s under every band', (genre) => {
  const measurements: { band: EqBand; peakDb: number; loudnessChangeDb: number }[] = [];

  beforeAll(async () => {
    const buffer = await decodeTrack(genre);
    const flatLoudnessLufs = measureLoudnessLufs(copyChannels(buffer));
    for (const band of ALL_EQ_BANDS) {
      const { context, render } = createOfflineAudio(buffer.duration);
      const loop = new EqualizedLoop(WEIGHTED_LEVELS_DB[genre]);
      loop.setBand(band);
      loop.createSource(buffer)(context, context.destination, 0);
      const channels = Object.values(await render());
      const loudnessChangeDb = measureLoudnessLufs(channels) - flatLoudnessLufs;
      measurements.push({ band, peakDb: measurePeakDb(channels), loudnessChangeDb });
    }
  });

  test('keeps 6 dB of headroom', () => {
    expect(Math.max(...measurements.map(({ peakDb }) => peakDb))).toBeLessThan(-6);
  });

  test('is as loud as with EQ off, within 0.5 dB', () => {
    const changesDb = measurements.map(({ loudnessChangeDb }) => Math.abs(loudnessChangeDb));
    expect(Math.max(...changesDb)).toBeLessThan(0.5);
  });
});
