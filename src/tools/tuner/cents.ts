import { getOctaveDistance } from '@/src/dsp/thirdOctaves';
import type { ColorRole } from '@/src/theme/palettes';

const CENTS_PER_OCTAVE = 1200;
export const IN_TUNE_CENTS = 5;

export type Intonation = 'flat' | 'in tune' | 'sharp';

export function getCentsDistance(firstHz: number, secondHz: number): number {
  return CENTS_PER_OCTAVE * getOctaveDistance(firstHz, secondHz);
}

export function getIntonation(cents: number): Intonation {
  if (Math.round(Math.abs(cents)) <= IN_TUNE_CENTS) return 'in tune';
  return cents < 0 ? 'flat' : 'sharp';
}

export function getIntonationColor(cents: number): ColorRole {
  return getIntonation(cents) === 'in tune' ? 'success' : 'warning';
}

/** "13 cents flat", "In tune". */
export function formatIntonation(cents: number): string {
  const intonation = getIntonation(cents);
  if (intonation === 'in tune') return 'In tune';
  return `${Math.round(Math.abs(cents))} cents ${intonation}`;
}
