import {
  amplifySignal,
  concatenateSignals,
  createHarmonicNote,
  createPianoNote,
  createRoomNoiseSignal,
  createSignal,
  createSilence,
  createSine,
  createWhiteNoise,
  mixSignals,
  splitIntoBlocks,
  TEST_SAMPLE_RATE,
} from '@/dev/testing/signals';
import { convertDbToAmplitude } from '@/src/dsp/decibels';

import { getCentsDistance } from './cents';
import { TunerAnalyzer } from './TunerAnalyzer';

const durationSec = 1;
/** 30 Hz to 2.2 kHz in steps of just over a semitone. */
const RANGE_HZ = Array.from({ length: 71 }, (_, index) => 30 * (2200 / 30) ** (index / 70));

function collectReadings(
  samples: Float32Array,
  sampleRate = TEST_SAMPLE_RATE,
  blockSize = 2048,
): (number | null)[] {
  const readingsHz: (number | null)[] = [];
  const analyzer = new TunerAnalyzer(sampleRate, (readingHz) => readingsHz.push(readingHz));
  splitIntoBlocks(samples, blockSize).forEach((block) => analyzer.push(block));
  return readingsHz;
}

/** Largest error of any reading; Infinity when there is none. */
function measureErrorCents(readingsHz: (number | null)[], expectedHz: number): number {
  const errors = readingsHz
    .filter((readingHz) => readingHz !== null)
    .map((readingHz) => getCentsDistance(readingHz, expectedHz));
  return errors.length > 0 ? Math.max(...errors) : Infinity;
}

describe.each([48000, 44100])('at a sample rate of %i Hz', (sampleRate) => {
  test.each([
    { timbre: 'a sine', partialAmplitudes: [1] },
    { timbre: 'a sawtooth', partialAmplitudes: [1, 2, 3, 4, 5, 6, 7, 8].map((n) => 1 / n) },
    { timbre: 'a missing fundamental', partialAmplitudes: [0, 1, 0.8, 0.6] },
    { timbre: 'a dominant second partial', partialAmplitudes: [0.2, 1, 0.1] },
  ])('$timbre reads within 1 cent from 30 Hz to 2.2 kHz', ({ partialAmplitudes }) => {
    const misreadHz = RANGE_HZ.filter((frequencyHz) => {
      const note = createHarmonicNote({ frequencyHz, partialAmplitudes, durationSec, sampleRate });
      return measureErrorCents(collectReadings(note, sampleRate), frequencyHz) > 1;
    });
    expect(misreadHz).toEqual([]);
  });
});

test('readings do not depend on the block size', () => {
  const note = createPianoNote({ frequencyHz: 196, durationSec });
  expect(collectReadings(note, TEST_SAMPLE_RATE, 333)).toEqual(collectReadings(note));
});

test('a note 20 dB above room noise reads within 3 cents', () => {
  const noisyNote = mixSignals(
    createHarmonicNote({ frequencyHz: 110, partialAmplitudes: [1, 0.5, 0.3], durationSec: 2 }),
    createRoomNoiseSignal({ levelDb: -42, durationSec: 2 }),
  );
  expect(measureErrorCents(collectReadings(noisyNote).slice(5), 110)).toBeLessThan(3);
});

test('a clipped note keeps its pitch', () => {
  const clippedNote = amplifySignal(createSine({ frequencyHz: 329.6, durationSec }), 30);
  expect(measureErrorCents(collectReadings(clippedNote), 329.6)).toBeLessThan(1);
});

test.each([
  ['silence', createSilence({ durationSec: 2 })],
  ['white noise', createWhiteNoise({ durationSec: 5 })],
  ['ventilation noise', createRoomNoiseSignal({ durationSec: 5 })],
  ['50 Hz mains hum', createSine({ frequencyHz: 50, levelDb: -45, durationSec: 2 })],
  ['120 Hz mains hum', createSine({ frequencyHz: 120, levelDb: -45, durationSec: 2 })],
  ['a faint fan tone', createSine({ frequencyHz: 700, levelDb: -70, durationSec: 2 })],
  ['a tone below the range', createSine({ frequencyHz: 25, durationSec: 2 })],
  ['a tone above the range', createSine({ frequencyHz: 3000, durationSec: 2 })],
])('%s gives no reading', (_name, samples) => {
  expect(new Set(collectReadings(samples))).toEqual(new Set([null]));
});

describe('after a note ends', () => {
  const readAfterGap = (gapSec: number): number | null | undefined =>
    collectReadings(
      concatenateSignals(
        createSine({ frequencyHz: 220, durationSec }),
        createWhiteNoise({ levelDb: -50, durationSec: gapSec }),
      ),
    ).at(-1);

  test('it is held through a short gap', () => {
    expect(readAfterGap(1.5)).toBeCloseTo(220, 0);
  });

  test('it is cleared after a long gap', () => {
    expect(readAfterGap(2.5)).toBeNull();
  });
});

test('a string whose fundamental fades before its second partial keeps its octave', () => {
  const string = createSignal({ durationSec: 5 }, (timeSec) => {
    const phase = 2 * Math.PI * 110 * timeSec;
    return (
      convertDbToAmplitude(-20 * timeSec) * Math.sin(phase) +
      convertDbToAmplitude(-3 - 4 * timeSec) * Math.sin(2 * phase)
    );
  });
  const readingsHz = collectReadings(string);

  expect(readingsHz.at(-1)).not.toBeNull();
  expect(measureErrorCents(readingsHz, 110)).toBeLessThan(3);
});

test('the body’s thump under a pluck is not read as a lower note', () => {
  const thump = createSignal(
    { levelDb: -30, durationSec },
    (timeSec) => convertDbToAmplitude(-35 * timeSec) * Math.sin(2 * Math.PI * 110 * timeSec),
  );
  const pluck = mixSignals(createSine({ frequencyHz: 330, durationSec }), thump);
  expect(measureErrorCents(collectReadings(pluck), 330)).toBeLessThan(10);
});

test('a fundamental that drops out of a sustained note for 0.4 s keeps its octave', () => {
  const fullNote = createHarmonicNote({
    frequencyHz: 200,
    partialAmplitudes: [0.6, 1],
    durationSec,
  });
  const secondPartial = createSine({ frequencyHz: 400, durationSec: 0.4 });
  const note = concatenateSignals(fullNote, secondPartial, fullNote);
  expect(measureErrorCents(collectReadings(note), 200)).toBeLessThan(3);
});

test('a softer pluck an octave up is shown within 0.4 s', () => {
  const phrase = concatenateSignals(
    createPianoNote({ frequencyHz: 110, durationSec }),
    createSilence({ durationSec: 0.2 }),
    createPianoNote({ frequencyHz: 220, levelDb: -30, durationSec: 0.4 }),
  );
  expect(measureErrorCents(collectReadings(phrase).slice(-1), 220)).toBeLessThan(10);
});

test.each([
  { interval: 'fifth', frequencyHz: 330, delaySec: 0.3 },
  { interval: 'octave', frequencyHz: 440, delaySec: 0.9 },
])('a slurred $interval is shown within $delaySec s', ({ frequencyHz, delaySec }) => {
  const phrase = concatenateSignals(
    createSine({ frequencyHz: 220, durationSec }),
    createSine({ frequencyHz, durationSec: delaySec }),
  );
  expect(collectReadings(phrase).at(-1)).toBeCloseTo(frequencyHz, 0);
});

test('the reading follows a tuning peg while the string decays', () => {
  const string = createSignal({ durationSec: 3 }, (timeSec) => {
    // 104 Hz, rising by 3 Hz per second until it reaches 110 Hz.
    const riseSec = Math.min(timeSec, 2);
    const periodCount = 104 * riseSec + 1.5 * riseSec ** 2 + 110 * (timeSec - riseSec);
    return convertDbToAmplitude(-8 * timeSec) * Math.sin(2 * Math.PI * periodCount);
  });
  expect(collectReadings(string).at(-1)).toBeCloseTo(110, 1);
});
