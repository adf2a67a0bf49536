import { SILENCE_DB } from '@/src/dsp/decibels';
import { AXIS_MAX_HZ, AXIS_MIN_HZ, convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';
import { BIN_COUNT, FFT_SIZE } from '@/src/dsp/spectrum/SpectrumAnalyzer';

import { getPointFrequencyHz, PLOT_POINT_COUNT, SpectrumTrace } from './SpectrumTrace';

function createFlatSpectrum(levelDb: number, sampleRate = 48000) {
  return { levelsDb: new Float32Array(BIN_COUNT).fill(levelDb), binWidthHz: sampleRate / FFT_SIZE };
}

test.each([44100, 48000])('at %d Hz a one-bin peak keeps its height and position', (sampleRate) => {
  const trace = new SpectrumTrace();
  const spectrum = createFlatSpectrum(-90, sampleRate);
  const firstBinIndex = Math.ceil(AXIS_MIN_HZ / spectrum.binWidthHz);
  for (let binIndex = firstBinIndex; binIndex * spectrum.binWidthHz <= AXIS_MAX_HZ; binIndex++) {
    spectrum.levelsDb.fill(-90)[binIndex] = -20;
    trace.update(spectrum);
    const position = convertHzToAxisPosition(binIndex * spectrum.binWidthHz);
    expect(trace.frameLevelsDb[Math.round(position * (PLOT_POINT_COUNT - 1))]).toBe(-20);
  }
});

test('points between low bins lie on the line that joins them', () => {
  const trace = new SpectrumTrace();
  const spectrum = createFlatSpectrum(0);
  spectrum.levelsDb.forEach((_, binIndex) => (spectrum.levelsDb[binIndex] = -10 * binIndex));

  trace.update(spectrum);

  // Points 1 to 5 lie between bins 4 and 5.
  for (let pointIndex = 1; pointIndex <= 5; pointIndex++) {
    const expectedDb = (-10 * getPointFrequencyHz(pointIndex)) / spectrum.binWidthHz;
    expect(trace.frameLevelsDb[pointIndex]).toBeCloseTo(expectedDb, 3);
  }
});

test('points above the Nyquist frequency of a new sample rate are silent', () => {
  const trace = new SpectrumTrace();
  trace.update(createFlatSpectrum(-40));

  trace.update(createFlatSpectrum(-40, 16000));

  expect(trace.frameLevelsDb[0]).toBe(-40);
  expect(trace.frameLevelsDb.at(-1)).toBe(SILENCE_DB);
});

test('the smoothed line rises at once and falls gradually', () => {
  const trace = new SpectrumTrace();
  trace.update(createFlatSpectrum(-20));
  expect(trace.smoothedLevelsDb[100]).toBe(-20);

  trace.update(createFlatSpectrum(-80));
  expect(trace.smoothedLevelsDb[100]).toBeLessThan(-30);
  expect(trace.smoothedLevelsDb[100]).toBeGreaterThan(-70);
});
