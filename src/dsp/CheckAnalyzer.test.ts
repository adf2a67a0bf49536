import { runCheck } from '@/dev/analyze/analyzeCheck';
import { SimulatedStage } from '@/dev/stage/SimulatedStage';
import {
  CHECK_DURATION_SEC,
  createDryCheck,
  createStageCheck,
  HOLD_START_SEC,
} from '@/dev/testing/checkRecordings';
import {
  createRoomNoiseSignal,
  createSignal,
  createSilence,
  createSine,
  createWhiteNoise,
  splitIntoBlocks,
  TEST_SAMPLE_RATE as sampleRate,
} from '@/dev/testing/signals';

import { CheckAnalyzer } from './CheckAnalyzer';
import { getFeedbackRating } from './feedback/rating';

describe('phases', () => {
  function createAnalyzerAfter(durationSec: number): CheckAnalyzer {
    const analyzer = new CheckAnalyzer(sampleRate);
    analyzer.push(createSilence({ durationSec }));
    return analyzer;
  }

  it('counts the ambient phase down by samples', () => {
    expect(createAnalyzerAfter(4)).toMatchObject({ phase: 'ambient', remainingSec: 11 });
  });

  it('ignores startHold during the ambient phase', () => {
    const analyzer = createAnalyzerAfter(4);
    analyzer.startHold();
    expect(analyzer.phase).toBe('ambient');
  });

  it('enters the voice phase after 15 s', () => {
    expect(createAnalyzerAfter(15).phase).toBe('voice');
  });

  it('is done 3 s after startHold', () => {
    const analyzer = createAnalyzerAfter(16);
    analyzer.startHold();
    analyzer.push(createSilence({ durationSec: 2 }));
    expect(analyzer).toMatchObject({ phase: 'hold', remainingSec: 1 });
    analyzer.push(createSilence({ durationSec: 2 }));
    expect(analyzer).toMatchObject({ phase: 'done', remainingSec: 0 });
  });

  it.each([127, 4800])('gives the same result in blocks of %i samples', (blockSize) => {
    const recording = createStageCheck({ gainDb: -1.5, humHz: 50 });
    const holdStartIndex = HOLD_START_SEC * sampleRate;
    const analyzer = new CheckAnalyzer(sampleRate);
    const pushBlocks = (samples: Float32Array): void =>
      splitIntoBlocks(samples, blockSize).forEach((block) => analyzer.push(block));
    pushBlocks(recording.samples.subarray(0, holdStartIndex));
    analyzer.startHold();
    pushBlocks(recording.samples.subarray(holdStartIndex));
    expect(analyzer.getResult()).toEqual(runCheck(recording));
  });
});

describe('lamp', () => {
  /** The lamp's rating at the end of each step of speech on the simulated stage. */
  function rateSteps(...steps: { gainDb: number; durationSec: number }[]) {
    const stage = new SimulatedStage(sampleRate);
    const analyzer = new CheckAnalyzer(sampleRate);
    analyzer.push(stage.render(15 * sampleRate));
    const ratings = steps.map(({ gainDb, durationSec }) => {
      stage.update({ gainDb, isSpeaking: true });
      analyzer.push(stage.render(durationSec * sampleRate));
      return getFeedbackRating(analyzer.lamp.score);
    });
    return {
      ratings,
      lampHz: analyzer.lamp.frequencyHz,
      feedbackHz: stage.getFeedbackFrequencyHz(),
    };
  }

  it('turns from green through yellow to red as the gain rises', () => {
    const { ratings } = rateSteps(
      { gainDb: -12, durationSec: 4 },
      { gainDb: -1.5, durationSec: 5 },
      { gainDb: 2, durationSec: 3 },
    );
    expect(ratings).toEqual(['clear', 'ringing', 'near-feedback']);
  });

  it('returns to green after the gain is lowered, and keeps the frequency', () => {
    const { ratings, lampHz, feedbackHz } = rateSteps(
      { gainDb: 1, durationSec: 3 },
      { gainDb: -12, durationSec: 8 },
    );
    expect(ratings).toEqual(['near-feedback', 'clear']);
    expect(lampHz).toBeCloseTo(feedbackHz, -1);
  });
});

describe('status', () => {
  const durationSec = CHECK_DURATION_SEC;

  it.each([
    ['digital silence', () => createSilence({ durationSec }), 'no-signal'],
    ['a DC offset', () => createSignal({ durationSec }, () => 1), 'no-signal'],
    ['room noise', () => createRoomNoiseSignal({ durationSec, levelDb: -60 }), 'no-voice'],
    ['full-scale noise', () => createWhiteNoise({ durationSec, levelDb: -4.8 }), 'no-voice'],
    ['a howl with no voice', () => createSine({ durationSec, frequencyHz: 900 }), 'measured'],
  ])('of %s', (_, createSamples, expectedStatus) => {
    expect(runCheck({ samples: createSamples(), sampleRate }).status).toBe(expectedStatus);
  });
});

describe('ambient findings', () => {
  it('reports the RMS level of a clean room, with no hum or hiss', () => {
    expect(runCheck(createDryCheck())).toMatchObject({
      ambientDbfs: expect.closeTo(-70, 0),
      humHz: null,
      hissDetected: false,
    });
  });

  it.each([50, 60] as const)('names %i Hz hum without listing it as a band', (humHz) => {
    expect(runCheck(createStageCheck({ humHz }))).toMatchObject({ humHz, bands: [] });
  });

  it('reports hiss', () => {
    expect(runCheck(createStageCheck({ hasHiss: true }))).toMatchObject({ hissDetected: true });
  });
});

it('gives no voice spectrum when a howl drowned the voice', () => {
  expect(runCheck(createStageCheck({ gainDb: 2 }))).toMatchObject({ voiceSpectrumDb: null });
});
