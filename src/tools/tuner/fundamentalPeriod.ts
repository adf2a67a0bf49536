/** Corrects a first estimate of a frame's period. Periods and lags are in samples. */
import { measurePeriodicity, type Periodicity } from './periodicity';

/** Largest share of a frame's power that may fail to repeat in a note. */
export const MAX_NOTE_RESIDUAL = 0.1;

/** A decimated search can step over the narrow peak of a period this short and find a multiple. */
const MAX_NARROW_PERIOD = 96;
/** Below this, a parabola through three lags does not follow the peak. */
const MIN_PERIOD = 8;
const PERIOD_DIVISORS = [6, 5, 4, 3, 2];

/** A room or a small microphone can leave the second or third partial far above the first. */
const PERIOD_MULTIPLES = [2, 3];
/** The weaker partials pull the strong one's period off a whole fraction by up to this share. */
const SEARCH_RADIUS_PERIODS = 0.02;
/** A multiple is the true period when it leaves less than this share of the residual. */
const MAX_RESIDUAL_RATIO = 0.5;
/** A smaller residual may be interpolation error, and is no evidence of a longer period. */
const MIN_SIGNIFICANT_RESIDUAL = 0.01;

/** Measuring across several periods divides the interpolation error by their count. */
const MIN_MEASURED_LAG = 200;

/**
 * The fundamental's period, of which `estimatedPeriod` may be a multiple or a fraction.
 * `isExtended` is true when a fraction of the result repeats nearly as well.
 */
export function findFundamentalPeriod(
  frame: Float64Array,
  estimatedPeriod: number,
  maxPeriod: number,
): { period: number; isExtended: boolean } {
  const shortest = shortenPeriod(frame, estimatedPeriod);
  const { lag } = extendPeriod(frame, shortest, maxPeriod);
  const periodCount = Math.ceil(MIN_MEASURED_LAG / lag);
  const period = measurePeriodicity(frame, periodCount * lag, 1).lag / periodCount;
  return { period, isExtended: lag > shortest.lag };
}

function shortenPeriod(frame: Float64Array, period: number): Periodicity {
  for (const divisor of PERIOD_DIVISORS) {
    const lag = period / divisor;
    if (lag < MIN_PERIOD || lag > MAX_NARROW_PERIOD) continue;
    const shorter = measurePeriodicity(frame, lag, 1);
    if (shorter.residual <= MAX_NOTE_RESIDUAL) return shorter;
  }
  return measurePeriodicity(frame, period, 1);
}

function extendPeriod(frame: Float64Array, current: Periodicity, maxPeriod: number): Periodicity {
  if (current.residual < MIN_SIGNIFICANT_RESIDUAL) return current;
  const searchRadius = Math.ceil(current.lag * SEARCH_RADIUS_PERIODS);
  for (const multiple of PERIOD_MULTIPLES) {
    if (multiple * current.lag > maxPeriod) break;
    const longer = measurePeriodicity(frame, multiple * current.lag, searchRadius);
    if (longer.residual < MAX_RESIDUAL_RATIO * current.residual) {
      return extendPeriod(frame, longer, maxPeriod);
    }
  }
  return current;
}
