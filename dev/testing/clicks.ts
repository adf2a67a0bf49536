import { OFFLINE_SAMPLE_RATE } from './offlineAudio';

export type MeasuredClick = { timeSec: number; frequencyHz: number; peak: number };

const ONSET_AMPLITUDE = 0.005;
/** Longer than a click, and far shorter than a beat, so that a double click is found. */
const CLICK_FRAME_COUNT = 0.05 * OFFLINE_SAMPLE_RATE;
const PITCH_DURATION_SEC = 0.02;

/** Finds the metronome's clicks in rendered audio. `frequencyHz` has a resolution of 50 Hz. */
export function measureClicks(samples: Float32Array): MeasuredClick[] {
  const clicks: MeasuredClick[] = [];
  for (let index = 0; index + CLICK_FRAME_COUNT <= samples.length; index++) {
    if (Math.abs(samples[index]!) < ONSET_AMPLITUDE) continue;
    const head = samples.subarray(index, index + PITCH_DURATION_SEC * OFFLINE_SAMPLE_RATE);
    const periodCount = head.filter(
      (sample, offset) => sample < 0 && head[offset - 1]! >= 0,
    ).length;
    clicks.push({
      timeSec: index / OFFLINE_SAMPLE_RATE,
      frequencyHz: periodCount / PITCH_DURATION_SEC,
      peak: Math.max(...head.map(Math.abs)),
    });
    index += CLICK_FRAME_COUNT;
  }
  return clicks;
}

export function getIntervalsSec(clicks: MeasuredClick[]): number[] {
  return clicks.slice(1).map((click, index) => click.timeSec - clicks[index]!.timeSec);
}
