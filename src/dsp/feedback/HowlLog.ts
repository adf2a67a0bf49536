import { convertDbToPower } from '../decibels';
import { isSameTone } from './frequencyRange';
import type { FeedbackBand } from './rating';
import type { ToneTrack } from './ToneTrack';

/** The howl with the most energy scores 1, and the others between this and 1. */
export const MIN_HOWL_SCORE = 0.9;

type LoggedHowl = { centerHz: number; energy: number };

/** Every howl of a check, including those that stopped when the fader came down. */
export class HowlLog {
  private readonly howls: LoggedHowl[] = [];

  hasFrequency(frequencyHz: number): boolean {
    return this.findHowl(frequencyHz) !== undefined;
  }

  /** Adds one frame of `track`. */
  addFrame(track: ToneTrack): void {
    const power = convertDbToPower(track.levelDb);
    const howl = this.findHowl(track.frequencyHz);
    if (!howl) {
      this.howls.push({ centerHz: track.frequencyHz, energy: power });
      return;
    }
    howl.energy += power;
    howl.centerHz += ((track.frequencyHz - howl.centerHz) * power) / howl.energy;
  }

  getBands(): FeedbackBand[] {
    const maxEnergy = Math.max(...this.howls.map((howl) => howl.energy));
    return this.howls.map(({ centerHz, energy }) => ({
      centerHz,
      score: MIN_HOWL_SCORE + (1 - MIN_HOWL_SCORE) * (energy / maxEnergy),
    }));
  }

  private findHowl(frequencyHz: number): LoggedHowl | undefined {
    return this.howls.find((howl) => isSameTone(howl.centerHz, frequencyHz));
  }
}
