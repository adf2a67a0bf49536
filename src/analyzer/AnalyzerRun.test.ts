import {
  amplifySignal,
  createRoomNoiseSignal,
  createSine,
  mixSignals,
  TEST_SAMPLE_RATE,
} from '@/dev/testing/signals';
import { FFT_SIZE, HOP_SIZE } from '@/src/dsp/spectrum/SpectrumAnalyzer';

import { AnalyzerRun } from './AnalyzerRun';

let run: AnalyzerRun;

beforeEach(() => {
  run = new AnalyzerRun();
});

function pushRoomNoise(durationSec: number): void {
  run.push(createRoomNoiseSignal({ durationSec, levelDb: -70 }), TEST_SAMPLE_RATE);
}

function pushTone(frequencyHz: number, durationSec = 2, sampleRate = TEST_SAMPLE_RATE): void {
  const noise = createRoomNoiseSignal({ durationSec, sampleRate, levelDb: -70 });
  run.push(mixSignals(createSine({ frequencyHz, durationSec, sampleRate }), noise), sampleRate);
}

function getLoggedCounts(): [frequencyHz: number, count: number][] {
  return run.status.getState().log.map((entry) => [Math.round(entry.frequencyHz), entry.count]);
}

test('every frame of a block of any length is taken in', () => {
  run.push(new Float32Array(FFT_SIZE + 40 * HOP_SIZE), TEST_SAMPLE_RATE);
  expect(run.frameCount.getState()).toBe(41);
});

test('the readout keeps a frequency after its marker has ended', () => {
  pushTone(2500);
  pushRoomNoise(1);

  expect(run.status.getState().markersHz).toEqual([]);
  expect(run.status.getState().lastFeedbackHz).toBeCloseTo(2500, 0);
});

test('the log counts each return of a frequency and lists the latest first', () => {
  for (const frequencyHz of [2500, 630, 4100, 630]) {
    pushTone(frequencyHz);
    pushRoomNoise(1);
  }

  expect(getLoggedCounts()).toEqual([
    [630, 2],
    [4100, 1],
    [2500, 1],
  ]);
});

test('a howl that continues changes nothing that React renders', () => {
  pushTone(1000, 3);
  const listener = jest.fn();
  run.status.subscribe(listener);

  pushTone(1000, 3);

  expect(listener).not.toHaveBeenCalled();
  expect(getLoggedCounts()).toEqual([[1000, 1]]);
});

test('clearing the log keeps only the feedback that still sounds', () => {
  pushTone(2500);
  pushTone(1000, 3);

  run.clearLog();
  pushTone(1000, 1);

  expect(getLoggedCounts()).toEqual([[1000, 1]]);
});

test('the app’s own tone is not marked while it dies away', () => {
  run.setOwnToneHz(440);
  pushTone(440, 3);
  run.setOwnToneHz(null);
  pushTone(440, 1);
  pushRoomNoise(2);

  expect(getLoggedCounts()).toEqual([]);
});

test('a howl that outlasts the app’s own tone at the same pitch is marked', () => {
  run.setOwnToneHz(440);
  pushTone(440);
  run.setOwnToneHz(null);
  pushTone(440, 4);

  expect(getLoggedCounts()).toEqual([[440, 1]]);
});

test('suspending ends the markers and keeps the log', () => {
  pushTone(1000);

  run.suspend();

  expect(run.status.getState().markersHz).toEqual([]);
  expect(getLoggedCounts()).toEqual([[1000, 1]]);
});

test('frequencies stay right when the sample rate changes', () => {
  pushRoomNoise(1);
  pushTone(1000, 2, 44100);
  expect(getLoggedCounts()).toEqual([[1000, 1]]);
});

test('clipping is held for 3 s', () => {
  const sine = createSine({ frequencyHz: 200, durationSec: 0.1 });
  run.push(amplifySignal(sine, 30), TEST_SAMPLE_RATE);

  pushRoomNoise(2.8);
  expect(run.status.getState().isClipping).toBe(true);
  pushRoomNoise(0.4);
  expect(run.status.getState().isClipping).toBe(false);
});

test('the strong band follows a lasting change and ignores a short one', () => {
  pushTone(315, 3);
  pushTone(4000, 0.2);
  expect(run.status.getState().strongBandHz).toBe(315);

  pushTone(4000, 2);
  expect(run.status.getState().strongBandHz).toBe(4000);
});

test('digital silence has no strong band', () => {
  run.push(new Float32Array(TEST_SAMPLE_RATE), TEST_SAMPLE_RATE);
  expect(run.status.getState().strongBandHz).toBeNull();
});
