import { concatenateSignals } from '@/dev/testing/signals';
import { convertPowerToDb } from '@/src/dsp/decibels';
import { findNearestThirdOctaveHz } from '@/src/dsp/thirdOctaves';

import { SimulatedStage, type StageSettings } from './SimulatedStage';

const SAMPLE_RATE = 48000;

/** The last second of a run with two seconds of speech and then six without. */
function renderAfterSpeech(stage: SimulatedStage, settings: Partial<StageSettings>): Float32Array {
  stage.update({ ...settings, isSpeaking: true });
  stage.render(2 * SAMPLE_RATE);
  stage.update({ isSpeaking: false });
  return stage.render(6 * SAMPLE_RATE).subarray(-SAMPLE_RATE);
}

function measureLevelDb(samples: Float32Array): number {
  return convertPowerToDb(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

function countRisingZeroCrossings(samples: Float32Array): number {
  return samples.filter((sample, index) => sample >= 0 && samples[index - 1]! < 0).length;
}

describe('SimulatedStage', () => {
  it.each([44100, 48000])('has its first modes at 2.5 kHz and 630 Hz at %i Hz', (sampleRate) => {
    const modes = new SimulatedStage(sampleRate).getLoopModes().slice(0, 2);
    expect(modes.map((mode) => findNearestThirdOctaveHz(mode.frequencyHz))).toEqual([2500, 630]);
  });

  it('dies away just below a gain of 0 dB', () => {
    const samples = renderAfterSpeech(new SimulatedStage(SAMPLE_RATE), { gainDb: -0.3 });
    expect(measureLevelDb(samples)).toBeLessThan(-60);
  });

  it('howls just above a gain of 0 dB', () => {
    const samples = renderAfterSpeech(new SimulatedStage(SAMPLE_RATE), { gainDb: 0.3 });
    expect(measureLevelDb(samples)).toBeGreaterThan(-30);
  });

  it.each([1, 2, 3])('howls at the frequency computed from the loop, with seed %i', (seed) => {
    const stage = new SimulatedStage(SAMPLE_RATE, seed);
    const howlHz = countRisingZeroCrossings(renderAfterSpeech(stage, { gainDb: 0.3 }));
    expect(Math.abs(howlHz - stage.getFeedbackFrequencyHz())).toBeLessThan(2);
  });

  it('stops howling when the equalizer cuts the feedback frequency', () => {
    const equalizerCut = { centerHz: 2500, gainDb: -6 };
    const samples = renderAfterSpeech(new SimulatedStage(SAMPLE_RATE), { gainDb: 1, equalizerCut });
    expect(measureLevelDb(samples)).toBeLessThan(-60);
  });

  it('renders the same samples for any block size', () => {
    const [wholeStage, splitStage] = [0, 1].map(() => new SimulatedStage(SAMPLE_RATE));
    wholeStage.update({ isSpeaking: true });
    splitStage.update({ isSpeaking: true });
    const splitSamples = concatenateSignals(splitStage.render(1001), splitStage.render(3799));
    expect(splitSamples).toEqual(wholeStage.render(4800));
  });
});
