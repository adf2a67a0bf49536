import { convertPowerToDb } from '../decibels';
import { RollingWindow } from '../RollingWindow';
import { isToneOrHarmonic, MAX_FEEDBACK_HZ, MIN_FEEDBACK_HZ } from './frequencyRange';
import { measureHarmonicSeriesDb } from './harmonicSeries';
import { type HowlFeatures, matchesHowlProfile } from './howlProfiles';
import type { ToneTrack } from './ToneTrack';
import type { ToneTracker } from './ToneTracker';
import type { SpectrumAnalyzer } from '../spectrum/SpectrumAnalyzer';

/** Steadiness is judged over this time, which fits into a pause between words. */
const RECENT_DURATION_SEC = 0.5;
/** Covers a piano note from the hammer to its faint, nearly pure tail. */
const PROGRAM_MEMORY_SEC = 5;
/** Struck and plucked notes fade faster than this. */
const MAX_DECAY_DB_PER_SEC = 1;
/** A howl is over once it has fallen this far within a second, or this far below the program. */
const RELEASE_FALL_DB = 10;
const RELEASE_LEVEL_BELOW_PROGRAM_DB = 24;

/** Decides which candidates are howls. One stays a howl through its swells and its distortion. */
export class HowlDetector {
  /** The tracks that are howling now. */
  readonly howls: ToneTrack[] = [];
  /** Level of everything that can be heard. */
  private readonly programLevelsDb: RollingWindow;
  private readonly recentFrameCount: number;

  /** A track for which `isExcluded` returns true does not become a howl. */
  constructor(
    private readonly spectrum: SpectrumAnalyzer,
    private readonly tracker: ToneTracker,
    private readonly isExcluded?: (track: ToneTrack) => boolean,
  ) {
    this.programLevelsDb = new RollingWindow(spectrum.getFrameCount(PROGRAM_MEMORY_SEC));
    this.recentFrameCount = spectrum.getFrameCount(RECENT_DURATION_SEC);
  }

  /** Call after the tracker has taken in a frame. */
  update(): void {
    const programPower = this.spectrum.getBandPower(MIN_FEEDBACK_HZ, MAX_FEEDBACK_HZ);
    this.programLevelsDb.push(convertPowerToDb(programPower));
    const programPeakDb = this.programLevelsDb.getMaximum();

    this.howls.length = 0;
    for (const track of this.tracker.tracks) {
      track.isHowl &&= !this.hasEnded(track, programPeakDb);
      if (track.isHowl) this.howls.push(track);
    }
    for (const track of this.tracker.tracks) {
      if (!track.isHowl && this.hasBegun(track, programPeakDb)) {
        track.isHowl = true;
        this.howls.push(track);
      }
    }
  }

  private hasEnded(track: ToneTrack, programPeakDb: number): boolean {
    return (
      track.levelDb < programPeakDb - RELEASE_LEVEL_BELOW_PROGRAM_DB ||
      track.levelDb < track.recentLevelsDb.getMaximum() - RELEASE_FALL_DB
    );
  }

  private hasBegun(track: ToneTrack, programPeakDb: number): boolean {
    return (
      this.tracker.isCandidate(track) &&
      !this.hasEnded(track, programPeakDb) &&
      !this.isDecaying(track) &&
      !this.howls.some((howl) => isToneOrHarmonic(track.frequencyHz, howl.frequencyHz)) &&
      matchesHowlProfile(this.measureFeatures(track, programPeakDb)) &&
      !this.isExcluded?.(track)
    );
  }

  /** A note that is struck again rises overall, but still falls in most of its frames. */
  private isDecaying({ recentLevelsDb }: ToneTrack): boolean {
    const maxFallDb = MAX_DECAY_DB_PER_SEC / this.spectrum.framesPerSecond;
    return (
      recentLevelsDb.getSlope(this.recentFrameCount) < -maxFallDb ||
      recentLevelsDb.getFallingFraction(maxFallDb) > 0.5
    );
  }

  private measureFeatures(track: ToneTrack, programPeakDb: number): HowlFeatures {
    const count = this.recentFrameCount;
    return {
      frequencyHz: track.frequencyHz,
      durationSec: track.frameCount / this.spectrum.framesPerSecond,
      growthDb: track.growthDb,
      jitterHz: track.recentFrequenciesHz.getStandardDeviation(count),
      shareDb: track.recentLevelsDb.getMean(count) - this.programLevelsDb.getMean(count),
      loudnessDb: track.levelDb - programPeakDb,
      harmonicSeriesDb: measureHarmonicSeriesDb(track, this.tracker.tracks),
    };
  }
}
