import type { SoundSource } from './startSound';

/** -8 dBFS at full volume. */
const SINE_AMPLITUDE = 0.4;

export function createSineSource(frequencyHz: number): SoundSource {
  return (context, output, startTimeSec) => {
    const oscillator = context.createOscillator();
    const attenuator = context.createGain();
    oscillator.frequency.value = frequencyHz;
    attenuator.gain.value = SINE_AMPLITUDE;
    oscillator.connect(attenuator);
    attenuator.connect(output);
    oscillator.start(startTimeSec);
    return { stop: (stopTimeSec) => oscillator.stop(stopTimeSec) };
  };
}
