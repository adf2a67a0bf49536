import { TunerAnalyzer } from '@/src/tools/tuner/TunerAnalyzer';

import { assertMinimumDuration, type Recording } from './recording';

export type TunerReport = { readingsHz: number[] };

/** No note is confirmed in less. */
const MIN_DURATION_SEC = 0.3;

/** Lists every frequency that the Tuner shows, held readings included. */
export function analyzeTuner(recording: Recording): TunerReport {
  assertMinimumDuration(recording, MIN_DURATION_SEC);
  const readingsHz: number[] = [];
  const analyzer = new TunerAnalyzer(recording.sampleRate, (frequencyHz) => {
    if (frequencyHz !== null) readingsHz.push(frequencyHz);
  });
  analyzer.push(recording.samples);
  return { readingsHz };
}
