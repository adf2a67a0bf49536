import {
  createHarmonicNote,
  createRoomNoiseSignal,
  createWhiteNoise,
  mixSignals,
} from '@/dev/testing/signals';

import { AmbientAnalyzer, type AmbientProfile } from './AmbientAnalyzer';
import { SpectrumAnalyzer } from '../spectrum/SpectrumAnalyzer';

describe.each([44100, 48000])('AmbientAnalyzer at %i Hz', (sampleRate) => {
  const options = { durationSec: 15, sampleRate };
  const roomNoise = createRoomNoiseSignal({ ...options, levelDb: -65 });

  function measureProfile(samples: Float32Array): AmbientProfile {
    const spectrum = new SpectrumAnalyzer(sampleRate, () => ambient.update());
    const ambient = new AmbientAnalyzer(sampleRate, spectrum);
    ambient.push(samples);
    spectrum.push(samples);
    return ambient.getProfile();
  }

  it.each([
    { frequencyHz: 50, partialAmplitudes: [1, 0.5, 0.3], expectedHz: 50 },
    { frequencyHz: 59.88, partialAmplitudes: [0, 1, 0, 0.5, 0, 0.3], expectedHz: 60 },
    { frequencyHz: 50, partialAmplitudes: [0, 1], expectedHz: null },
    { frequencyHz: 55, partialAmplitudes: [1, 0.5, 0.3, 0.2], expectedHz: null },
  ])('hum: %j', ({ expectedHz, ...hum }) => {
    const samples = mixSignals(roomNoise, createHarmonicNote({ ...options, ...hum, levelDb: -62 }));
    expect(measureProfile(samples).humHz).toBe(expectedHz);
  });

  it('reports white noise above the room noise as hiss', () => {
    const samples = mixSignals(roomNoise, createWhiteNoise({ ...options, levelDb: -65, seed: 2 }));
    expect(measureProfile(samples).hissDetected).toBe(true);
  });

  it("does not take a phone's self-noise for hiss", () => {
    const samples = createWhiteNoise({ ...options, levelDb: -86 });
    expect(measureProfile(samples).hissDetected).toBe(false);
  });

  it('does not take loud ventilation for hiss', () => {
    const samples = createRoomNoiseSignal({ ...options, levelDb: -35 });
    expect(measureProfile(samples).hissDetected).toBe(false);
  });
});
