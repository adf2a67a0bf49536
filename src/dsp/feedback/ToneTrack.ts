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
  /** Set by HowlDetector. */
  isHowl = false;
  readonly recentLevelsDb: RollingWindow;
  readonly recentFrequenciesHz: RollingWindow;
  /** Highest level during the attack, from which growth is measured. */
  private onsetLevelDb = 0;

  constructor(
    historyFrameCount: number,
    private readonly onsetFrameCount: number,
  ) {
    this.recentLevelsDb = new RollingWindow(historyFrameCount);
    this.recentFrequenciesHz = new RollingWindow(historyFrameCount);
  }

  /** Rise since the attack. A played note has none; a howl grows out of the noise. */
  get growthDb(): number {
    return this.levelDb - this.onsetLevelDb;
  }

  restart(id: number): void {
    this.id = id;
    this.frameCount = 0;
    this.isHowl = false;
    this.onsetLevelDb = -Infinity;
    this.recentLevelsDb.clear();
    this.recentFrequenciesHz.clear();
  }

  addPeak(binIndex: number, frequencyHz: number, levelDb: number): void {
    this.binIndex = binIndex;
    this.frequencyHz = frequencyHz;
    this.levelDb = levelDb;
    this.missedFrameCount = 0;
    if (this.frameCount < this.onsetFrameCount && levelDb > this.onsetLevelDb) {
      this.onsetLevelDb = levelDb;
    }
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
