import { RollingWindow } from '../RollingWindow';

/** One spectral peak followed from frame to frame. ToneTracker reuses these objects. */
export class ToneTrack {
  /** Unique within one ToneTracker. */
  id = 0;
  binIndex = 0;
  frequencyHz = 0;
  levelDb = 0;
  /** Frames since the peak appeared. */
  frameCount = 0;
  /** Consecutive frames, up to now, in which the peak was missing. */
  missedFrameCount = 0;
  /** Highest level during the attack, from which growth is measured. */
  onsetLevelDb = 0;
  maxLevelDb = 0;
  readonly recentLevelsDb: RollingWindow;
  readonly recentFrequenciesHz: RollingWindow;

  constructor(
    historyFrameCount: number,
    private readonly onsetFrameCount: number,
  ) {
    this.recentLevelsDb = new RollingWindow(historyFrameCount);
    this.recentFrequenciesHz = new RollingWindow(historyFrameCount);
  }

  restart(id: number): void {
    this.id = id;
    this.frameCount = 0;
    this.maxLevelDb = -Infinity;
    this.recentLevelsDb.clear();
    this.recentFrequenciesHz.clear();
  }

  addPeak(binIndex: number, frequencyHz: number, levelDb: number): void {
    this.binIndex = binIndex;
    this.frequencyHz = frequencyHz;
    this.levelDb = levelDb;
    this.missedFrameCount = 0;
    if (levelDb > this.maxLevelDb) this.maxLevelDb = levelDb;
    if (this.frameCount < this.onsetFrameCount) this.onsetLevelDb = this.maxLevelDb;
    this.addFrame();
  }

  /** Repeats the last peak, for a frame in which a louder sound masked it. */
  addMissedFrame(): void {
    this.missedFrameCount++;
    this.addFrame();
  }

  private addFrame(): void {
    this.frameCount++;
    this.recentLevelsDb.push(this.levelDb);
    this.recentFrequenciesHz.push(this.frequencyHz);
  }
}
