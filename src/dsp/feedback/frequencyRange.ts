/** Below this, bass notes, hum and room modes cannot be told from feedback in 11.7 Hz bins. */
export const MIN_FEEDBACK_HZ = 150;
/** The top of the Analyzer's axis. */
export const MAX_FEEDBACK_HZ = 18000;

/** About two bins: peaks any closer merge into one. */
const SAME_TONE_TOLERANCE_HZ = 20;
/** A distortion product is an exact multiple; this covers the error of both estimates. */
const MULTIPLE_TOLERANCE_RATIO = 0.001;

export function isSameTone(firstHz: number, secondHz: number): boolean {
  return Math.abs(firstHz - secondHz) <= SAME_TONE_TOLERANCE_HZ;
}

/** Whether `frequencyHz` is the tone at `fundamentalHz` or one of its distortion harmonics. */
export function isToneOrHarmonic(frequencyHz: number, fundamentalHz: number): boolean {
  const order = Math.round(frequencyHz / fundamentalHz);
  return (
    isSameTone(frequencyHz, fundamentalHz) ||
    Math.abs(frequencyHz - order * fundamentalHz) <= MULTIPLE_TOLERANCE_RATIO * frequencyHz
  );
}
