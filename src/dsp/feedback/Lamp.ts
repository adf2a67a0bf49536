import { type FeedbackBand, getFeedbackRating } from './rating';

/** Long enough to be seen by someone who is looking at the mixer. */
const RED_HOLD_SEC = 1.5;

export type LampState = { score: number; frequencyHz: number | null };

/** Follows the highest current score, holds red, and keeps the last frequency that it warned of. */
export class Lamp {
  state: LampState = { score: 0, frequencyHz: null };
  peakScore = 0;
  private remainingRedFrameCount = 0;

  constructor(private readonly framesPerSecond: number) {}

  /** Call once per frame with the band that scores highest in it. */
  update(band: FeedbackBand | null): void {
    const score = band?.score ?? 0;
    const rating = getFeedbackRating(score);
    if (rating === 'near-feedback') {
      this.remainingRedFrameCount = Math.round(RED_HOLD_SEC * this.framesPerSecond);
    } else if (this.remainingRedFrameCount > 0) {
      this.remainingRedFrameCount--;
      return;
    }
    const frequencyHz = band && rating !== 'clear' ? band.centerHz : this.state.frequencyHz;
    if (score !== this.state.score || frequencyHz !== this.state.frequencyHz) {
      this.state = { score, frequencyHz };
    }
    this.peakScore = Math.max(this.peakScore, score);
  }
}
