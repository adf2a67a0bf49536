import { RollingWindow } from '@/src/dsp/RollingWindow';

import { getCentsDistance } from './cents';
import type { Pitch, PitchEstimate } from './PitchEstimator';

/** Estimates this close to one another belong to one note. */
const SAME_NOTE_CENTS = 50;
/** A new note is shown once its estimates have agreed for this long. */
const CONFIRMATION_SEC = 0.16;
/**
 * The same for a pitch that may be an octave error. It outlasts the thump of a guitar's body under
 * a pluck, and the moments in which vibrato moves a fundamental through a null of the room.
 */
const AMBIGUOUS_CONFIRMATION_SEC = 0.6;
const SMOOTHING_SEC = 0.25;
/** The last note stays on screen for this long after its last estimate. */
const HOLD_SEC = 2;

/** A rise of this size within ONSET_SEC is a new pluck or breath. */
const ONSET_RISE_DB = 10;
const ONSET_SEC = 0.15;
/** For this long after an onset, a harmonic of the previous note is taken for a new note. */
const ATTACK_SEC = 0.4;
/** A note this far below its peak is decaying: its partials fade at different rates. */
const DECAY_DB = 3;
/** Another pitch this far below the peak is a sympathetic string or the room. */
const BACKGROUND_DB = 20;
/** The peak is forgotten more slowly than a string decays, so a soft legato note still shows. */
const PEAK_RELEASE_DB_PER_SEC = 1;

/** A pitch that may become the next note, which it does when `progress` reaches 1. */
type Candidate = { frequencyHz: number; progress: number };

/** Turns one estimate per frame into a steady reading. */
export class NoteTracker {
  private readonly noteFrequenciesHz: RollingWindow;
  private readonly recentLevelsDb: RollingWindow;
  private candidate: Candidate | null = null;
  private peakLevelDb = -Infinity;
  private timeSinceOnsetSec = Infinity;
  private gapSec = 0;

  constructor(private readonly frameIntervalSec: number) {
    this.noteFrequenciesHz = new RollingWindow(Math.round(SMOOTHING_SEC / frameIntervalSec));
    this.recentLevelsDb = new RollingWindow(Math.round(ONSET_SEC / frameIntervalSec));
  }

  /** Returns the frequency to show, or null for none. */
  addEstimate({ pitch, levelDb }: PitchEstimate): number | null {
    this.trackEnvelope(levelDb);
    this.gapSec += this.frameIntervalSec;
    if (this.gapSec > HOLD_SEC) this.noteFrequenciesHz.clear();

    if (pitch) this.addPitch(pitch, this.peakLevelDb - levelDb);
    else this.candidate = null;
    return this.getReadingHz();
  }

  private getReadingHz(): number | null {
    return this.noteFrequenciesHz.length > 0 ? this.noteFrequenciesHz.getMean() : null;
  }

  private trackEnvelope(levelDb: number): void {
    const isOnset = levelDb - this.recentLevelsDb.getMinimum() > ONSET_RISE_DB;
    const releasedPeakDb = this.peakLevelDb - PEAK_RELEASE_DB_PER_SEC * this.frameIntervalSec;
    this.peakLevelDb = isOnset ? levelDb : Math.max(levelDb, releasedPeakDb);
    this.timeSinceOnsetSec = isOnset ? 0 : this.timeSinceOnsetSec + this.frameIntervalSec;
    this.recentLevelsDb.push(levelDb);
  }

  private addPitch({ frequencyHz, hasWeakFundamental }: Pitch, decayDb: number): void {
    const readingHz = this.getReadingHz();
    if (readingHz !== null && isSameNote(frequencyHz, readingHz)) {
      return this.extendNote(frequencyHz);
    }

    const isAttack = this.timeSinceOnsetSec < ATTACK_SEC;
    const foldedHz = readingHz === null || isAttack ? null : foldHarmonic(frequencyHz, readingHz);
    if (foldedHz !== null && decayDb > DECAY_DB) return this.extendNote(foldedHz);
    if (decayDb > BACKGROUND_DB) return;

    const isAmbiguous = hasWeakFundamental || foldedHz !== null;
    this.addCandidate(frequencyHz, isAmbiguous ? AMBIGUOUS_CONFIRMATION_SEC : CONFIRMATION_SEC);
  }

  private extendNote(frequencyHz: number): void {
    this.noteFrequenciesHz.push(frequencyHz);
    this.candidate = null;
    this.gapSec = 0;
  }

  private addCandidate(frequencyHz: number, confirmationSec: number): void {
    const { candidate } = this;
    const isContinued = candidate !== null && isSameNote(candidate.frequencyHz, frequencyHz);
    const progress =
      (isContinued ? candidate.progress : 0) + this.frameIntervalSec / confirmationSec;
    this.candidate = { frequencyHz, progress };
    if (progress < 1) return;
    this.noteFrequenciesHz.clear();
    this.extendNote(frequencyHz);
  }
}

function isSameNote(firstHz: number, secondHz: number): boolean {
  return getCentsDistance(firstHz, secondHz) <= SAME_NOTE_CENTS;
}

/** `frequencyHz` divided or multiplied by the integer that brings it to `noteHz`, if one does. */
function foldHarmonic(frequencyHz: number, noteHz: number): number | null {
  const foldedHz =
    frequencyHz > noteHz
      ? frequencyHz / Math.round(frequencyHz / noteHz)
      : frequencyHz * Math.round(noteHz / frequencyHz);
  return isSameNote(foldedHz, noteHz) ? foldedHz : null;
}
