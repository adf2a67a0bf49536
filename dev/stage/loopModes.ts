import { convertAmplitudeToDb } from '@/src/dsp/decibels';

import type { Complex } from './complex';

/** A frequency at which sound returns in phase. It howls once `gainDb` reaches 0 (Nyquist). */
export type LoopMode = { frequencyHz: number; gainDb: number };

/** The monitor is too weak outside this range for a mode to matter. */
const SEARCH_MIN_HZ = 150;
const SEARCH_MAX_HZ = 7000;
/** Finer than the room's resonances, which are about 4 Hz wide. */
const SEARCH_STEP_HZ = 1;

/** Modes of the open-loop response `getResponse`, strongest first. */
export function findLoopModes(getResponse: (frequencyHz: number) => Complex): LoopMode[] {
  const modes: LoopMode[] = [];
  let previous = getResponse(SEARCH_MIN_HZ);
  for (let lowerHz = SEARCH_MIN_HZ; lowerHz < SEARCH_MAX_HZ; lowerHz += SEARCH_STEP_HZ) {
    const current = getResponse(lowerHz + SEARCH_STEP_HZ);
    if (current.real > 0 && current.imaginary * previous.imaginary < 0) {
      const fraction = previous.imaginary / (previous.imaginary - current.imaginary);
      const frequencyHz = lowerHz + fraction * SEARCH_STEP_HZ;
      const gainDb = convertAmplitudeToDb(Math.abs(getResponse(frequencyHz).real));
      modes.push({ frequencyHz, gainDb });
    }
    previous = current;
  }
  return modes.sort((first, second) => second.gainDb - first.gainDb);
}
