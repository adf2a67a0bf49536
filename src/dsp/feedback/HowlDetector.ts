import { convertPowerToDb } from '../decibels';
import { RollingWindow } from '../RollingWindow';
import { isToneOrHarmonic, MAX_FEEDBACK_HZ, MIN_FEEDBACK_HZ } from './frequencyRange';
import { measureHarmonicSeriesDb } from './harmonicSeries';
import type { ToneTrack } from './ToneTrack';
import type { ToneTracker } from './ToneTracker';
import type { SpectrumAnalyzer } from '../spectrum/SpectrumAnalyzer';

const RECENT_DURATION_SEC = 0.5;
const PROGRAM_MEMORY_SEC = 5;
const MAX_FREQUENCY_DEVIATION_HZ = 1;
const MIN_SLOPE_DB_PER_SEC = -1;
const MAX_SAG_DB = 12;
const MIN_GROWTH_DB = 15;

/** Decides which candidates are howls. */
export class HowlDetector {
  /** The tracks that are howling now. */
  readonly howls: ToneTrack[] = [];
  private readonly howlIds: number[] = [];
  private readonly programLevelsDb: RollingWindow;
  private readonly recentFrameCount: number;

  constructor(
    private readonly spectrum: SpectrumAnalyzer,
    private readonly tracker: ToneTracker,
  ) {
    this.programLevelsDb = new RollingWindow(spectrum.getFrameCount(PROGRAM_MEMORY_SEC));
    this.recentFrameCount = spectrum.getFrameCount(RECENT_DURATION_SEC);
  }

  update(): void {
    this.programLevelsDb.push(
      convertPowerToDb(this.spectrum.getBandPower(MIN_FEEDBACK_HZ, MAX_FEEDBACK_HZ)),
    );
    const { howls, howlIds } = this;
    for (let index = howls.length - 1; index >= 0; index--) {
      const howl = howls[index]!;
      if (
        howl.id !== howlIds[index] ||
        howl.missedFrameCount > 2 ||
        howl.levelDb < howl.maxLevelDb - MAX_SAG_DB
      ) {
        howls.splice(index, 1);
        howlIds.splice(index, 1);
      }
    }
    for (const track of this.tracker.tracks) {
      if (this.tracker.isCandidate(track) && this.isNewHowl(track)) {
        howls.push(track);
        howlIds.push(track.id);
      }
    }
  }

  private isNewHowl(track: ToneTrack): boolean {
    const count = this.recentFrameCount;
    const shareDb = track.recentLevelsDb.getMean(count) - this.programLevelsDb.getMean(count);
    if (shareDb < -10 || track.levelDb < track.maxLevelDb - 3) return false;
    if (this.howls.some((howl) => isToneOrHarmonic(track.frequencyHz, howl.frequencyHz)))
      return false;
    if (track.recentFrequenciesHz.getStandardDeviation(count) > MAX_FREQUENCY_DEVIATION_HZ)
      return false;
    if (track.recentLevelsDb.getSlope(count) * this.spectrum.framesPerSecond < MIN_SLOPE_DB_PER_SEC)
      return false;
    if (track.levelDb < this.programLevelsDb.getMaximum() - 15) return false;
    const seriesDb = measureHarmonicSeriesDb(track, this.tracker.tracks);
    if (track.levelDb - track.onsetLevelDb >= MIN_GROWTH_DB) return seriesDb < -12;
    return seriesDb < -28 && shareDb > -6 && track.recentLevelsDb.getStandardDeviation() < 1;
  }
}
