import { analyzeCheck } from '@/dev/analyze/analyzeCheck';
import type { Recording } from '@/dev/analyze/recording';
import {
  CHECK_DURATION_SEC,
  createDryCheck,
  createStageCheck,
  delaySignal,
  HOLD_START_SEC,
} from '@/dev/testing/checkRecordings';
import { amplifySignal, createHarmonicNote, createSignal, createSine } from '@/dev/testing/signals';

import { HOLD_DURATION_SEC } from './CheckAnalyzer';
import { convertDbToAmplitude } from './decibels';
import { getFeedbackRating } from './feedback/rating';

function listBands(recording: Recording) {
  const { status, bands } = analyzeCheck(recording);
  expect(status).toBe('measured');
  return bands.map(({ centerHz, score }) => ({ centerHz, rating: getFeedbackRating(score) }));
}

/** Matches a band within 5 Hz. */
function describeBand(centerHz: number, rating: string) {
  return { centerHz: expect.closeTo(centerHz, -1), rating };
}

function amplifyRecording(recording: Recording, gainDb: number): Recording {
  return { ...recording, samples: amplifySignal(recording.samples, gainDb) };
}

/** A sine from `startSec` to the end of the check. */
function createTone(frequencyHz: number, levelDb: number, startSec: number): Float32Array {
  const durationSec = CHECK_DURATION_SEC - startSec;
  return delaySignal(createSine({ frequencyHz, levelDb, durationSec }), startSec);
}

describe('on the simulated stage', () => {
  // In these rooms the second mode is more than 1 dB below the first, so the order is unambiguous.
  const seeds = [undefined, 3, 5];

  it.each(seeds)('lists nothing 12 dB from howling, with seed %s', (seed) => {
    expect(listBands(createStageCheck({ gainDb: -12 }, { seed }))).toEqual([]);
  });

  it.each(seeds)('names the ringing frequency 1 dB from howling, with seed %s', (seed) => {
    const recording = createStageCheck({ gainDb: -1 }, { seed });
    expect(listBands(recording)[0]).toEqual(describeBand(recording.feedbackHz, 'ringing'));
  });

  it.each([0, 1])('rates the loop near feedback at a gain of %i dB', (gainDb) => {
    const recording = createStageCheck({ gainDb });
    expect(listBands(recording)[0]).toEqual(describeBand(recording.feedbackHz, 'near-feedback'));
  });

  it('names the next mode once the first is cut', () => {
    const equalizerCut = { centerHz: 2500, gainDb: -6 };
    const recording = createStageCheck({ gainDb: 0, equalizerCut });
    expect(listBands(recording)[0]).toEqual(describeBand(recording.feedbackHz, 'ringing'));
  });

  it('lists the same first two modes at 44.1 kHz as at 48 kHz', () => {
    const [bandsAt44k, bandsAt48k] = [44100, 48000].map((sampleRate) =>
      listBands(createStageCheck({ gainDb: -1 }, { sampleRate })).slice(0, 2),
    );
    expect(bandsAt44k).toEqual(bandsAt48k.map((band) => describeBand(band.centerHz, band.rating)));
  });

  it.each([-12, -1.5, 1])('agrees across 30 dB of input level at a gain of %d dB', (gainDb) => {
    const recording = createStageCheck({ gainDb });
    const expectedBands = listBands(recording).map((band) =>
      describeBand(band.centerHz, band.rating),
    );
    expect(listBands(amplifyRecording(recording, -30))).toEqual(expectedBands);
  });
});

describe('howls', () => {
  it('locates a clean tone within 1 Hz', () => {
    const [band] = listBands(createDryCheck(createTone(1234.5, -15, 18)));
    expect(Math.abs(band.centerHz - 1234.5)).toBeLessThan(1);
  });

  it('lists two howls at once, the louder first', () => {
    const recording = createDryCheck(createTone(700, -20, 18), createTone(3170, -14, 18));
    expect(listBands(recording)).toEqual([
      describeBand(3170, 'near-feedback'),
      describeBand(700, 'near-feedback'),
    ]);
  });

  it('names a howl that clips the phone once', () => {
    const recording = amplifyRecording(createDryCheck(createTone(830, -3, 18)), 15);
    expect(listBands(recording)).toEqual([describeBand(830, 'near-feedback')]);
  });

  it('keeps a howl that stopped before the voice phase', () => {
    const howl = createSine({ frequencyHz: 4100, levelDb: -15, durationSec: 3 });
    expect(listBands(createDryCheck(howl))).toEqual([describeBand(4100, 'near-feedback')]);
  });

  it('lists a howl that lasts the whole check, even at a low input level', () => {
    const recording = amplifyRecording(createDryCheck(createTone(4100, -15, 0)), -25);
    expect(listBands(recording)).toEqual([describeBand(4100, 'near-feedback')]);
  });
});

describe('sounds that are no band', () => {
  it('a quiet steady tone in the room', () => {
    expect(listBands(createDryCheck(createTone(440, -58, 0)))).toEqual([]);
  });

  it('a loud tone below 150 Hz', () => {
    expect(listBands(createDryCheck(createTone(120, -15, 18)))).toEqual([]);
  });

  it('a note that is held to the end', () => {
    const partialAmplitudes = [1, 0.5, 0.4, 0.2];
    const note = createHarmonicNote({ frequencyHz: 330, durationSec: 6, partialAmplitudes });
    expect(listBands(createDryCheck(delaySignal(note, CHECK_DURATION_SEC - 6)))).toEqual([]);
  });
});

describe('a tone that decays over the hold', () => {
  function listRatings(decayDb: number): string[] {
    const decayDbPerSec = decayDb / HOLD_DURATION_SEC;
    const tone = createSignal(
      { durationSec: 3.2, levelDb: -30 },
      (timeSec) =>
        convertDbToAmplitude(-decayDbPerSec * timeSec) * Math.sin(2 * Math.PI * 1800 * timeSec),
    );
    const recording = createDryCheck(delaySignal(tone, HOLD_START_SEC - 0.2));
    return listBands(recording).map((band) => band.rating);
  }

  it('is near feedback when it loses 9 dB', () => {
    expect(listRatings(9)).toEqual(['near-feedback']);
  });

  it.each([12, 60])('is reverberation when it loses %i dB', (decayDb) => {
    expect(listRatings(decayDb)).toEqual([]);
  });
});
