import type { AudioNode, BaseAudioContext } from 'react-native-audio-api';

import { smoothParam } from './smoothParam';

/**
 * Builds a sound's nodes, connects them to `output` and starts them at `startTimeSec`. The native
 * engine allows one output per node and rescales anything above full scale, so do not branch and
 * keep peaks under 0.5.
 */
export type SoundSource = (
  context: BaseAudioContext,
  output: AudioNode,
  startTimeSec: number,
) => { stop: (stopTimeSec: number) => void };

export type PlayingSound = {
  setVolume: (volume: number) => void;
  /** Fades out, from `timeSec` or at once. The source has ended FADE_OUT_SEC later. */
  stop: (timeSec?: number) => void;
};

const FADE_TIME_CONSTANT_SEC = 0.008;
/** Ten time constants, which is -87 dB. */
export const FADE_OUT_SEC = 10 * FADE_TIME_CONSTANT_SEC;
/** The fade-in is within 0.1 dB of its level after this long. */
export const FADE_IN_SEC = 5 * FADE_TIME_CONSTANT_SEC;
/** An event scheduled for the current time is already late when the audio thread reads it. */
export const SCHEDULING_LEAD_SEC = 0.03;

/** A square law makes a slider's travel feel even. */
function convertVolumeToGain(volume: number): number {
  return volume ** 2;
}

/** Plays `source` through a gain that fades every start, stop and change of `volume` (0 to 1). */
export function startSound(
  context: BaseAudioContext,
  source: SoundSource,
  volume: number,
): PlayingSound {
  const getNextTimeSec = (): number => context.currentTime + SCHEDULING_LEAD_SEC;
  const fader = context.createGain();
  const setGain = smoothParam(fader.gain, 0, FADE_TIME_CONSTANT_SEC);
  const fadeTo = (targetVolume: number, timeSec: number): void =>
    setGain(convertVolumeToGain(targetVolume), timeSec);
  fader.connect(context.destination);

  const startTimeSec = getNextTimeSec();
  const startedSource = source(context, fader, startTimeSec);
  // Building the source may have taken longer than the lead.
  fadeTo(volume, Math.max(startTimeSec, context.currentTime));

  return {
    setVolume: (newVolume) => fadeTo(newVolume, getNextTimeSec()),
    stop: (timeSec = getNextTimeSec()) => {
      fadeTo(0, timeSec);
      startedSource.stop(timeSec + FADE_OUT_SEC);
    },
  };
}
