import { DISPLAYED_DIGIT_COUNT } from './CheckRun';

/** "641" and "Hz", or "2.49" and "kHz". */
export function formatLiveFrequency(frequencyHz: number): { value: string; unit: string } {
  const [divisor, unit] = frequencyHz < 1000 ? [1, 'Hz'] : [1000, 'kHz'];
  return { value: (frequencyHz / divisor).toPrecision(DISPLAYED_DIGIT_COUNT), unit };
}
