import { analyzeLive } from '@/dev/analyze/analyzeLive';
import { SimulatedStage } from '@/dev/stage/SimulatedStage';
import {
  amplifySignal,
  concatenateSignals,
  createHarmonicNote,
  createPianoNote,
  createRoomNoiseSignal,
  createSignal,
  createSilence,
  createSine,
  createSpeech,
  createWhiteNoise,
  mixSignals,
  TEST_SAMPLE_RATE,
} from '@/dev/testing/signals';

import { convertDbToAmplitude } from './decibels';
import { LiveAnalyzer } from './LiveAnalyzer';

function addRoomNoise(samples: Float32Array, sampleRate = TEST_SAMPLE_RATE): Float32Array {
  const durationSec = samples.length / sampleRate;
  return mixSignals(samples, createRoomNoiseSignal({ durationSec, sampleRate, levelDb: -75 }));
}

/** One entry for each time that a red line appears. */
function listMarkers(samples: Float32Array, sampleRate = TEST_SAMPLE_RATE) {
  return analyzeLive({ samples: addRoomNoise(samples, sampleRate), sampleRate }).markers;
}

function listMarkedHz(samples: Float32Array): number[] {
  return listMarkers(samples).map((marker) => Math.round(marker.frequencyHz));
}

describe('marks', () => {
  const grid = [44100, 48000].flatMap((sampleRate) =>
    [155.5, 1000, 2994.1, 15000].flatMap((frequencyHz) =>
      [-10, -40].map((levelDb) => ({ sampleRate, frequencyHz, levelDb })),
    ),
  );

  it.each(grid)('a steady tone within 1 Hz: %o', (options) => {
    const markers = listMarkers(createSine({ ...options, durationSec: 2 }), options.sampleRate);
    expect(markers).toHaveLength(1);
    expect(Math.abs(markers[0].frequencyHz - options.frequencyHz)).toBeLessThan(1);
  });

  it('a tone only after it has lasted 1 s', () => {
    const [{ timeSec }] = listMarkers(createSine({ frequencyHz: 1000, durationSec: 2 }));
    expect(timeSec).toBeGreaterThanOrEqual(1);
    expect(timeSec).toBeLessThan(1.2);
  });

  it('a tone under speech, once', () => {
    const tone = createSine({ frequencyHz: 1000, durationSec: 6, levelDb: -26 });
    const speech = createSpeech({ durationSec: 6, levelDb: -30 });
    expect(listMarkedHz(mixSignals(tone, speech))).toEqual([1000]);
  });

  it('two tones at once', () => {
    const louder = createSine({ frequencyHz: 2500, durationSec: 4, levelDb: -20 });
    const weaker = createSine({ frequencyHz: 630, durationSec: 4, levelDb: -28 });
    expect(listMarkedHz(mixSignals(louder, weaker))).toEqual([2500, 630]);
  });

  it('only the fundamental of a tone that clips', () => {
    const tone = createSine({ frequencyHz: 830, durationSec: 4, levelDb: 0 });
    expect(listMarkedHz(amplifySignal(tone, 20))).toEqual([830]);
  });

  it.each([
    { gainDb: 2, durationSec: 2 },
    { gainDb: 0, durationSec: 10 },
  ])('the simulated stage under speech: %j', ({ gainDb, durationSec }) => {
    const stage = new SimulatedStage(TEST_SAMPLE_RATE);
    stage.update({ gainDb, isSpeaking: true });
    const [marker] = listMarkers(stage.render(durationSec * TEST_SAMPLE_RATE));
    expect(Math.abs(marker.frequencyHz - stage.getFeedbackFrequencyHz())).toBeLessThan(1);
  });
});

describe('does not mark', () => {
  const durationSec = 5;

  it.each([65.4, 261.6, 1046.5, 3520])('a piano note at %d Hz', (frequencyHz) => {
    expect(listMarkedHz(createPianoNote({ frequencyHz, durationSec }))).toEqual([]);
  });

  it.each([
    ['a flute', [1, 0.15, 0.05]],
    ['a trumpet', [0.2, 0.6, 1, 0.7, 0.3]],
    ['a clarinet', [1, 0.03, 0.7, 0.12, 0.4]],
  ])('the steady partials of %s', (_, partialAmplitudes) => {
    const note = createHarmonicNote({ frequencyHz: 440, durationSec, partialAmplitudes });
    expect(listMarkedHz(note)).toEqual([]);
  });

  it('a pure tone with vibrato', () => {
    const whistle = createSignal({ durationSec }, (timeSec) =>
      Math.sin(2 * Math.PI * 1500 * timeSec + Math.sin(2 * Math.PI * 5 * timeSec)),
    );
    expect(listMarkedHz(whistle)).toEqual([]);
  });

  it('a pure tone that is struck again and again, ever louder', () => {
    const strikes = createSignal({ durationSec, levelDb: -50 }, (timeSec) => {
      const levelDb = 6 * Math.floor(timeSec / 0.4) - 12 * (timeSec % 0.4);
      return convertDbToAmplitude(levelDb / 2) * Math.sin(2 * Math.PI * 523 * timeSec);
    });
    expect(listMarkedHz(strikes)).toEqual([]);
  });

  it.each([
    ['a tone at 100 Hz', () => createSine({ frequencyHz: 100, durationSec })],
    ['a tone at 148 Hz', () => createSine({ frequencyHz: 148, durationSec })],
    ['speech', () => createSpeech({ durationSec })],
  ])('%s', (_, createSamples) => {
    expect(listMarkedHz(createSamples())).toEqual([]);
  });

  it.each([
    ['silence', () => createSilence({ durationSec })],
    ['a DC offset', () => createSignal({ durationSec, levelDb: -6 }, () => 1)],
    ['full-scale noise', () => createWhiteNoise({ durationSec, levelDb: -4.8 })],
  ])('%s, whose spectrum stays finite', (_, createSamples) => {
    const analyzer = new LiveAnalyzer(TEST_SAMPLE_RATE);
    analyzer.push(createSamples());
    expect(analyzer.markers).toEqual([]);
    expect(analyzer.spectrum.levelsDb.every(Number.isFinite)).toBe(true);
  });
});

describe('LiveAnalyzer', () => {
  const createTone = (durationSec: number, frequencyHz = 1000): Float32Array =>
    addRoomNoise(createSine({ frequencyHz, durationSec }));
  let analyzer: LiveAnalyzer;

  beforeEach(() => {
    analyzer = new LiveAnalyzer(TEST_SAMPLE_RATE);
  });

  it('removes the marker within half a second of the end of the tone', () => {
    analyzer.push(createTone(2));
    expect(analyzer.markers).toHaveLength(1);
    analyzer.push(addRoomNoise(createSilence({ durationSec: 0.5 })));
    expect(analyzer.markers).toEqual([]);
  });

  it('marks a tone again when it returns', () => {
    const tone = createTone(2);
    const samples = concatenateSignals(tone, createSilence({ durationSec: 1 }), tone);
    expect(listMarkedHz(samples)).toEqual([1000, 1000]);
  });

  it.each([1000, 3000])("ignores %i Hz while the app's own tone is 1 kHz", (frequencyHz) => {
    analyzer.setIgnoredToneHz(1000);
    analyzer.push(createTone(3, frequencyHz));
    expect(analyzer.markers).toEqual([]);
  });

  it("marks another frequency while the app's own tone plays", () => {
    analyzer.setIgnoredToneHz(1000);
    analyzer.push(createTone(2, 2500));
    expect(analyzer.markers).toHaveLength(1);
  });

  it("ignores the app's own tone for 2 s after it stops, and no longer", () => {
    analyzer.setIgnoredToneHz(1000);
    analyzer.push(createTone(2));
    analyzer.setIgnoredToneHz(null);
    analyzer.push(createTone(1.5));
    expect(analyzer.markers).toEqual([]);
    analyzer.push(createTone(1));
    expect(analyzer.markers).toHaveLength(1);
  });

  it('reports clipping for the block that clipped only', () => {
    analyzer.push(amplifySignal(createTone(0.1), 30));
    expect(analyzer.isClipping).toBe(true);
    analyzer.push(createTone(0.1));
    expect(analyzer.isClipping).toBe(false);
  });
});
