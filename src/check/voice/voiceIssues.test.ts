import FFT from 'fft.js';

import {
  amplifySignal,
  createRoomNoiseSignal,
  createSpeech,
  mixSignals,
  TEST_SAMPLE_RATE,
} from '@/dev/testing/signals';
import { convertDbToAmplitude } from '@/src/dsp/decibels';
import { THIRD_OCTAVE_CENTERS_HZ } from '@/src/dsp/thirdOctaves';
import { VoiceAnalyzer } from '@/src/dsp/VoiceAnalyzer';

import { findVoiceIssues } from './voiceIssues';

const SAMPLE_COUNT = 2 ** 19;
const DURATION_SEC = SAMPLE_COUNT / TEST_SAMPLE_RATE;
const RANGES: [kind: string, lowerHz: number, upperHz: number][] = [
  ['boomy', 63, 125],
  ['muddy', 200, 500],
  ['harsh', 2000, 5000],
  ['sibilance', 5000, 8000],
];
const speech = createSpeech({ durationSec: DURATION_SEC, levelDb: -35 });
const roomNoise = createRoomNoiseSignal({ durationSec: DURATION_SEC, levelDb: -75 });
const profileDb = measureVoice(speech);

function measureVoice(samples: Float32Array): number[] {
  const analyzer = new VoiceAnalyzer(TEST_SAMPLE_RATE);
  analyzer.push(mixSignals(samples, roomNoise));
  return analyzer.getVoiceSpectrumDb()!;
}

/** `speech` through an ideal filter with `gainDb` from `lowerHz` to `upperHz`. */
function boostSpeech(lowerHz: number, upperHz: number, gainDb: number): Float32Array {
  const fft = new FFT(SAMPLE_COUNT);
  const spectrum = new Float64Array(2 * SAMPLE_COUNT);
  fft.realTransform(spectrum, speech);
  fft.completeSpectrum(spectrum);
  const boostedSpectrum = spectrum.map((value, index) => {
    const binIndex = Math.floor(index / 2);
    const frequencyHz = Math.min(binIndex, SAMPLE_COUNT - binIndex) / DURATION_SEC;
    const isInRange = frequencyHz >= lowerHz && frequencyHz <= upperHz;
    return isInRange ? value * convertDbToAmplitude(gainDb) : value;
  });
  const complexSamples = new Float64Array(2 * SAMPLE_COUNT);
  fft.inverseTransform(complexSamples, boostedSpectrum);
  return speech.map((_, index) => complexSamples[2 * index]!);
}

function boostProfile(lowerHz: number, upperHz: number, gainDb: number): number[] {
  return THIRD_OCTAVE_CENTERS_HZ.map(
    (centerHz, index) =>
      profileDb[index]! + (centerHz >= lowerHz && centerHz <= upperHz ? gainDb : 0),
  );
}

test.each(RANGES)('speech boosted by 6 dB is %s alone at %d–%d Hz', (kind, lowerHz, upperHz) => {
  const spectrumDb = measureVoice(boostSpeech(lowerHz, upperHz, 6));
  expect(findVoiceIssues(spectrumDb, profileDb)).toMatchObject([{ kind }]);
});

test.each(RANGES)('bands raised by 6 dB are %s alone, at severity 2', (kind, lowerHz, upperHz) => {
  const spectrumDb = boostProfile(lowerHz, upperHz, 6);
  expect(findVoiceIssues(spectrumDb, profileDb)).toEqual([{ kind, severity: 2 }]);
});

test.each([-12, 12])('a level change of %d dB alone reports nothing', (gainDb) => {
  expect(findVoiceIssues(measureVoice(amplifySignal(speech, gainDb)), profileDb)).toEqual([]);
});

test.each(RANGES)('a cut in the %s range reports nothing', (_kind, lowerHz, upperHz) => {
  expect(findVoiceIssues(boostProfile(lowerHz, upperHz, -9), profileDb)).toEqual([]);
});

test.each([
  [2.9, []],
  [3, [1]],
  [5.9, [1]],
  [9, [3]],
  [20, [3]],
])('an excess of %d dB has the severities %j', (excessDb, severities) => {
  const issues = findVoiceIssues(boostProfile(200, 500, excessDb), profileDb);
  expect(issues.map(({ severity }) => severity)).toEqual(severities);
});

test('rumble in bands that the registered voice does not reach is not boomy', () => {
  const highVoiceProfileDb = boostProfile(20, 125, -40);
  expect(findVoiceIssues(boostProfile(20, 125, -20), highVoiceProfileDb)).toEqual([]);
});
