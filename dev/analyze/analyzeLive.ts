import { LiveAnalyzer } from '@/src/dsp/LiveAnalyzer';
import { HOP_SIZE } from '@/src/dsp/spectrum/SpectrumAnalyzer';

import { assertMinimumDuration, type Recording } from './recording';

export type LiveReport = { markers: { timeSec: number; frequencyHz: number }[] };

/** No red line can appear in less. */
const MIN_DURATION_SEC = 1;

/** Lists each appearance of a red line on the Analyzer. */
export function analyzeLive(recording: Recording): LiveReport {
  assertMinimumDuration(recording, MIN_DURATION_SEC);
  const { samples, sampleRate } = recording;
  const analyzer = new LiveAnalyzer(sampleRate);
  const markers: LiveReport['markers'] = [];
  for (let startIndex = 0; startIndex < samples.length; startIndex += HOP_SIZE) {
    const shownIds = analyzer.markers.map((marker) => marker.id);
    analyzer.push(samples.subarray(startIndex, startIndex + HOP_SIZE));
    const timeSec = (startIndex + HOP_SIZE) / sampleRate;
    for (const { id, frequencyHz } of analyzer.markers) {
      if (!shownIds.includes(id)) markers.push({ timeSec, frequencyHz });
    }
  }
  return { markers };
}
