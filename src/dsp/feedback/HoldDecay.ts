import { isNotePartial } from './harmonicSeries';
import { MIN_HOWL_SCORE } from './HowlLog';
import { type FeedbackBand, NEAR_FEEDBACK_SCORE } from './rating';
import type { ToneTrack } from './ToneTrack';
import type { ToneTracker } from './ToneTracker';
import { AverageSpectrum } from '../spectrum/AverageSpectrum';
import { BIN_COUNT, type SpectrumAnalyzer } from '../spectrum/SpectrumAnalyzer';

/** Even a cathedral's reverberation falls further than this over the hold. */
const MAX_DECAY_DB = 10;
/** The level at the start is the mean of this many frames. */
const START_FRAME_COUNT = 3;
/** A peak of noise wanders by a third of a bin, about 4 Hz; a tone does not. */
const MAX_JITTER_HZ = 1.5;
/** Tones further below the loudest are the intermodulation products of a saturated loop. */
const MAX_LEVEL_SPREAD_DB = 15;

/** Finds the tones that outlast the silent hold. Create it when the hold starts. */
export class HoldDecay {
  private readonly startSpectrum = new AverageSpectrum(BIN_COUNT);
  private frameCount = 0;

  constructor(
    private readonly spectrum: SpectrumAnalyzer,
    private readonly tracker: ToneTracker,
  ) {}

  /** Takes in the spectrum's current frame. */
  update(): void {
    if (this.frameCount++ < START_FRAME_COUNT) this.startSpectrum.addFrame(this.spectrum.levelsDb);
  }

  /** Call at the end of the hold. The less a tone has decayed, the higher its score. */
  findBands(isRoomTone: (track: ToneTrack) => boolean): FeedbackBand[] {
    const { tracks } = this.tracker;
    const startLevelsDb = this.startSpectrum.getLevelsDb();
    const tones = tracks
      .filter((track) => this.tracker.isCandidate(track) && !isRoomTone(track))
      .filter((track) => track.recentFrequenciesHz.getStandardDeviation() <= MAX_JITTER_HZ);
    const loudestDb = Math.max(...tones.map((tone) => tone.levelDb));
    return tones
      .filter((tone) => tone.levelDb >= loudestDb - MAX_LEVEL_SPREAD_DB)
      .filter((tone) => !isNotePartial(tone, tracks))
      .flatMap(({ binIndex, frequencyHz }) => {
        const decayDb = Math.max(0, startLevelsDb[binIndex]! - this.spectrum.levelsDb[binIndex]!);
        if (decayDb >= MAX_DECAY_DB) return [];
        const scoreRange = MIN_HOWL_SCORE - NEAR_FEEDBACK_SCORE;
        const score = MIN_HOWL_SCORE - (scoreRange * decayDb) / MAX_DECAY_DB;
        return [{ centerHz: frequencyHz, score }];
      });
  }
}
