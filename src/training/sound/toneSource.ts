import { createSineSource } from '@/src/audio/sineSource';
import type { SoundSource } from '@/src/audio/startSound';
import { clamp } from '@/src/dsp/clamp';
import { convertDbToAmplitude } from '@/src/dsp/decibels';

/** The ear gains sensitivity from the bass up to about 2 kHz, so the level falls over that range. */
const FULL_LEVEL_HZ = 125;
const SLOPE_DB_PER_OCTAVE = -3.5;
const MIN_LEVEL_DB = -14;

/** A sine at `bandHz`. `offsetDb` is 0 or negative. */
export function createToneSource(bandHz: number, offsetDb: number): SoundSource {
  const levelDb = clamp(SLOPE_DB_PER_OCTAVE * Math.log2(bandHz / FULL_LEVEL_HZ), MIN_LEVEL_DB, 0);
  return (context, output, startTimeSec) => {
    const attenuator = context.createGain();
    attenuator.gain.value = convertDbToAmplitude(levelDb + offsetDb);
    attenuator.connect(output);
    return createSineSource(bandHz)(context, attenuator, startTimeSec);
  };
}
