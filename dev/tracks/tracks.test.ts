import WEIGHTED_LEVELS_DB from '@/assets/tracks/weightedLevelsDb.json';
import { THIRD_OCTAVE_CENTERS_HZ } from '@/src/dsp/thirdOctaves';
import { BANDS_HZ } from '@/src/training/bands';
import { GENRES } from '@/src/training/quizOptions';
import { TRACK_SAMPLE_RATE } from '@/src/training/sound/equalizer';

import { copyChannels, decodeTrack } from './decodeTrack';
import {
  applyKWeighting,
  measureBandLevelsDb,
  measureLoudnessLufs,
  type Channels,
} from './measurements';
import { createSine } from '../testing/signals';

test('the loudness meter reads BS.1770’s calibration tone as -3.01 LUFS', () => {
  const tone = createSine({ frequencyHz: 997, levelDb: 0, durationSec: 1 });
  expect(measureLoudnessLufs([tone])).toBeCloseTo(-3.01, 1);
});

describe.each(GENRES)('the %s track', (genre) => {
  let channels: Channels;
  beforeAll(async () => {
    channels = copyChannels(await decodeTrack(genre));
  });

  test('lasts 15 to 25 s', () => {
    const durationSec = channels[0]!.length / TRACK_SAMPLE_RATE;
    expect(durationSec).toBeGreaterThanOrEqual(15);
    expect(durationSec).toBeLessThanOrEqual(25);
  });

  test('has two different channels', () => {
    const difference = channels[0]!.map((sample, index) => sample - channels[1]![index]!);
    expect(measureLoudnessLufs([difference])).toBeGreaterThan(-40);
  });

  test('has the common loudness of -21 LUFS', () => {
    expect(measureLoudnessLufs(channels)).toBeCloseTo(-21, 0);
  });

  test('has each of the 21 bands within 36 dB of its total level', () => {
    const levelsDb = measureBandLevelsDb(channels);
    const weakBandsHz = BANDS_HZ.advanced.filter(
      (bandHz) => levelsDb[THIRD_OCTAVE_CENTERS_HZ.indexOf(bandHz)]! < -36,
    );
    expect(weakBandsHz).toEqual([]);
  });

  test('steps no further across its seam than within the millisecond on either side', () => {
    for (const samples of channels) {
      const steps = Array.from({ length: 97 }, (_, index) =>
        Math.abs(samples.at(index - 48)! - samples.at(index - 49)!),
      );
      const [seamStep] = steps.splice(48, 1);
      expect(seamStep).toBeLessThanOrEqual(Math.max(...steps));
    }
  });

  test('has no gap before its seam', () => {
    const ending = channels.map((samples) => samples.subarray(-0.05 * TRACK_SAMPLE_RATE));
    expect(measureLoudnessLufs(ending)).toBeGreaterThan(-36);
  });

  test('matches the spectrum from which its makeup gain is computed', () => {
    const expectedLevelsDb = WEIGHTED_LEVELS_DB[genre].map((db) => expect.closeTo(db, 0));
    expect(measureBandLevelsDb(channels.map(applyKWeighting))).toEqual(expectedLevelsDb);
  });
});
