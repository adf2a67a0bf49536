import {
  AMBIENT_DURATION_SEC,
  type CheckAnalysis,
  CheckAnalyzer,
  type FeedbackBand,
  HOLD_DURATION_SEC,
} from '@/src/dsp/CheckAnalyzer';

import { assertMinimumDuration, type Recording } from './recording';

export type CheckReport = {
  status: CheckAnalysis['status'];
  bands: FeedbackBand[];
  peakLampScore: number;
  humDetected: boolean;
  hissDetected: boolean;
};

/** Runs a Monitor check in which "See results" is tapped 3 s before the recording ends. */
export function runCheck({ samples, sampleRate }: Recording): CheckAnalysis {
  const analyzer = new CheckAnalyzer(sampleRate);
  const holdStartIndex = samples.length - HOLD_DURATION_SEC * sampleRate;
  analyzer.push(samples.subarray(0, holdStartIndex));
  analyzer.startHold();
  analyzer.push(samples.subarray(holdStartIndex));
  return analyzer.getResult();
}

export function analyzeCheck(recording: Recording): CheckReport {
  assertMinimumDuration(recording, AMBIENT_DURATION_SEC + HOLD_DURATION_SEC);
  const analysis = runCheck(recording);
  const { status } = analysis;
  if (analysis.status !== 'measured') {
    return { status, bands: [], peakLampScore: 0, humDetected: false, hissDetected: false };
  }
  const { bands, peakLampScore, humHz, hissDetected } = analysis;
  return { status, bands, peakLampScore, humDetected: humHz !== null, hissDetected };
}
