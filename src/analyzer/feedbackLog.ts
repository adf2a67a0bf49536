import { isSameTone } from '@/src/dsp/feedback/frequencyRange';

export type FeedbackLogEntry = {
  frequencyHz: number;
  /** How often the frequency has started to feed back. */
  count: number;
  /** Start of the latest occurrence, in milliseconds since the epoch. */
  markedAtMs: number;
};

/** Returns `log` with an occurrence of `frequencyHz` added and its entry moved to the front. */
export function addOccurrence(
  log: readonly FeedbackLogEntry[],
  frequencyHz: number,
  markedAtMs: number,
): FeedbackLogEntry[] {
  const earlierEntry = log.find((entry) => isSameTone(entry.frequencyHz, frequencyHz));
  return [
    { frequencyHz, count: (earlierEntry?.count ?? 0) + 1, markedAtMs },
    ...log.filter((entry) => entry !== earlierEntry),
  ];
}
