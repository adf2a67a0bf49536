import { clamp } from '@/src/dsp/clamp';
import { RollingWindow } from '@/src/dsp/RollingWindow';
import { BPM_RANGE } from '@/src/storage/userSettings';

const MS_PER_MINUTE = 60_000;
const AVERAGED_INTERVAL_COUNT = 6;
/** An interval that differs from the average by more than this share starts a new tempo. */
const TOLERANCE = 0.3;
const MAX_INTERVAL_MS = ((1 + TOLERANCE) * MS_PER_MINUTE) / BPM_RANGE.minimum;

export class TapTempo {
  private readonly intervalsMs = new RollingWindow(AVERAGED_INTERVAL_COUNT);
  private lastTapTimeMs = -Infinity;

  /** Returns the tempo in BPM, or null on the first tap of a series. */
  addTap(timeMs: number): number | null {
    const intervalMs = timeMs - this.lastTapTimeMs;
    this.lastTapTimeMs = timeMs;
    if (intervalMs > MAX_INTERVAL_MS) {
      this.intervalsMs.clear();
      return null;
    }
    if (this.isNewTempo(intervalMs)) this.intervalsMs.clear();
    this.intervalsMs.push(intervalMs);
    const bpm = Math.round(MS_PER_MINUTE / this.intervalsMs.getMean());
    return clamp(bpm, BPM_RANGE.minimum, BPM_RANGE.maximum);
  }

  private isNewTempo(intervalMs: number): boolean {
    const { intervalsMs } = this;
    return intervalsMs.length > 0 && Math.abs(intervalMs / intervalsMs.getMean() - 1) > TOLERANCE;
  }
}
