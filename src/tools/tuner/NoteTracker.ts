import { RollingWindow } from '@/src/dsp/RollingWindow';

import { getCentsDistance } from './cents';
import type { PitchEstimate } from './PitchEstimator';

/** Estimates this close to one another belong to one note. */
const SAME_NOTE_CENTS = 50;
/** A new note is shown once its estimates have agreed for this long. */
const CONFIRMATION_SEC = 0.16;
const SMOOTHING_SEC = 0.25;
/** The last note stays on screen for this long after its last estimate. */
const HOLD_SEC = 2;

/** A rise of this size within ONSET_SEC is a new pluck or breath, which may be any note. */
const ONSET_RISE_DB = 6;
const ONSET_SEC = 0.15;
/** A note this far below its peak is decaying: its partials fade at different rates. */
const DECAY_DB = 3;
/** Another pitch this far below the peak is a sympathetic string or the room. */
const BACKGROUND_DB = 20;
/** The peak is forgotten more slowly than a string decays, so a soft legato note still shows. */
const PEAK_RELEASE_DB_PER_SEC = 1;

/** Turns one estimate per frame into a steady reading. */
export class NoteTracker {
  private readonly noteFrequenciesHz: RollingWindow;
  private readonly recentLevelsDb: RollingWindow;
  private candidateFrequenciesHz: number[] = [];
  private peakLevelDb = -Infinity;
  private gapSec = 0;

  constructor(private readonly frameIntervalSec: number) {
    this.noteFrequenciesHz = new RollingWindow(Math.round(SMOOTHING_SEC / frameIntervalSec));
    this.recentLevelsDb = new RollingWindow(Math.round(ONSET_SEC / frameIntervalSec));
  }

  /** Returns the frequency to show, or null for none. */
  addEstimate({ frequencyHz, levelDb }: PitchEstimate): number | null {
    this.updatePeakLevel(levelDb);
    this.gapSec += this.frameIntervalSec;
    if (this.gapSec > HOLD_SEC) this.noteFrequenciesHz.clear();

    if (frequencyHz === null) this.candidateFrequenciesHz = [];
    else this.addFrequency(frequencyHz, this.peakLevelDb - levelDb);
    return this.getReadingHz();
  }

  private getReadingHz(): number | null {
    return this.noteFrequenciesHz.length > 0 ? this.noteFrequenciesHz.getMean() : null;
  }

  private updatePeakLevel(levelDb: number): void {
    const isOnset = levelDb - this.recentLevelsDb.getMinimum() > ONSET_RISE_DB;
    const releasedPeakDb = this.peakLevelDb - PEAK_RELEASE_DB_PER_SEC * this.frameIntervalSec;
    this.peakLevelDb = isOnset ? levelDb : Math.max(levelDb, releasedPeakDb);
    this.recentLevelsDb.push(levelDb);
  }

  private addFrequency(frequencyHz: number, decayDb: number): void {
    const readingHz = this.getReadingHz();
    if (readingHz !== null) {
      // A candidate that began at an onset is a new note, even once it has started to decay.
      const isDecaying = decayDb > DECAY_DB && this.candidateFrequenciesHz.length === 0;
      const fundamentalHz = isDecaying ? foldHarmonic(frequencyHz, readingHz) : frequencyHz;
      if (isSameNote(fundamentalHz, readingHz)) return this.extendNote(fundamentalHz);
    }
    if (decayDb <= BACKGROUND_DB) this.addCandidate(frequencyHz);
  }

  private extendNote(frequencyHz: number): void {
    this.noteFrequenciesHz.push(frequencyHz);
    this.candidateFrequenciesHz = [];
    this.gapSec = 0;
  }

  private addCandidate(frequencyHz: number): void {
    const agreeingHz = this.candidateFrequenciesHz.filter((hz) => isSameNote(hz, frequencyHz));
    this.candidateFrequenciesHz = [...agreeingHz, frequencyHz];
    if (this.candidateFrequenciesHz.length * this.frameIntervalSec < CONFIRMATION_SEC) return;
    this.noteFrequenciesHz.clear();
    this.extendNote(frequencyHz);
  }
}

function isSameNote(firstHz: number, secondHz: number): boolean {
  return getCentsDistance(firstHz, secondHz) <= SAME_NOTE_CENTS;
}

/** Divides or multiplies `frequencyHz` by the integer that brings it nearest to `noteHz`. */
function foldHarmonic(frequencyHz: number, noteHz: number): number {
  return frequencyHz > noteHz
    ? frequencyHz / Math.round(frequencyHz / noteHz)
    : frequencyHz * Math.round(noteHz / frequencyHz);
}
