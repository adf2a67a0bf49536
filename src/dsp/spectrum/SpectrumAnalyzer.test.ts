import { createSine, createWhiteNoise, TEST_SAMPLE_RATE } from '@/dev/testing/signals';

import { convertPowerToDb } from '../decibels';
import { estimatePeakOffsetBins, getScallopingLossDb } from './peakInterpolation';
import { FFT_SIZE, HOP_SIZE, SpectrumAnalyzer } from './SpectrumAnalyzer';

const BIN_WIDTH_HZ = TEST_SAMPLE_RATE / FFT_SIZE;

function analyzeSamples(samples: Float32Array): SpectrumAnalyzer {
  const spectrum = new SpectrumAnalyzer(TEST_SAMPLE_RATE, () => {});
  spectrum.push(samples);
  return spectrum;
}

function analyzeFullScaleSine(positionBins: number): SpectrumAnalyzer {
  const frequencyHz = positionBins * BIN_WIDTH_HZ;
  return analyzeSamples(createSine({ frequencyHz, levelDb: 0, durationSec: 0.1 }));
}

describe('SpectrumAnalyzer', () => {
  it('reads a full-scale sine as 0 dBFS', () => {
    expect(analyzeFullScaleSine(100).levelsDb[100]).toBeCloseTo(0, 3);
  });

  it('completes a frame with every hop after the first frame', () => {
    const onFrame = jest.fn();
    new SpectrumAnalyzer(TEST_SAMPLE_RATE, onFrame).push(
      new Float32Array(FFT_SIZE + 3 * HOP_SIZE - 1),
    );
    expect(onFrame).toHaveBeenCalledTimes(3);
  });

  it('gives a sine between two bins its full band power', () => {
    expect(analyzeFullScaleSine(100.5).getBandPower(1000, 1400)).toBeCloseTo(1, 3);
  });

  it('gives half of the spectrum half the power of white noise', () => {
    const spectrum = analyzeSamples(createWhiteNoise({ durationSec: 0.1, levelDb: -20 }));
    expect(convertPowerToDb(spectrum.getBandPower(12000, Infinity))).toBeCloseTo(-20, 0);
  });
});

describe.each([-0.45, -0.2, 0, 0.1, 0.49])('a sine %d bins from a bin centre', (offsetBins) => {
  it('is located by peak interpolation', () => {
    const { levelsDb } = analyzeFullScaleSine(100 + offsetBins);
    expect(estimatePeakOffsetBins(levelsDb, 100)).toBeCloseTo(offsetBins, 3);
  });

  it('reads low by the scalloping loss', () => {
    const { levelsDb } = analyzeFullScaleSine(100 + offsetBins);
    expect(levelsDb[100]).toBeCloseTo(-getScallopingLossDb(offsetBins), 2);
  });
});
