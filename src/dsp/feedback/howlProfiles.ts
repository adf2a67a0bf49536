import { NOTE_SERIES_DB } from './harmonicSeries';

export type HowlFeatures = {
  frequencyHz: number;
  durationSec: number;
  /** Rise since the tone's first quarter of a second. */
  growthDb: number;
  /** Standard deviation of the frequency. The room fixes a howl's; a player's wavers. */
  jitterHz: number;
  /** Level relative to everything that is heard. */
  shareDb: number;
  /** Level of the tone's harmonic relatives, relative to the tone. */
  harmonicSeriesDb: number;
};

/** Drift is relative to the frequency, so the jitter limits grow in proportion above this. */
const JITTER_REFERENCE_HZ = 2000;

/** Notes and machines start near their full level, and a crescendo takes its partials along. */
export const MIN_HOWL_GROWTH_DB = 15;

/** A howl that is building up. Growth is strong proof, so louder relatives are permitted. */
const GROWING = { minGrowthDb: MIN_HOWL_GROWTH_DB, maxJitterHz: 0.5, maxSeriesDb: -15 };
/** A howl that was there from the start: dominant, and steadier than a flute or a voice. */
const STEADY = { minShareDb: -6, maxJitterHz: 0.15, maxSeriesDb: NOTE_SERIES_DB };
/** A loop at its limit, or the weaker of two howls: disturbed by the program, but alone for long. */
const LASTING = { minDurationSec: 3, maxJitterHz: 0.5, maxSeriesDb: -30 };

/** Whether a loud candidate that is not decaying behaves like a howl in one of three ways. */
export function matchesHowlProfile(features: HowlFeatures): boolean {
  const jitterHz = features.jitterHz / Math.max(1, features.frequencyHz / JITTER_REFERENCE_HZ);
  const isPure = (profile: { maxJitterHz: number; maxSeriesDb: number }): boolean =>
    jitterHz <= profile.maxJitterHz && features.harmonicSeriesDb <= profile.maxSeriesDb;
  return (
    (features.growthDb >= GROWING.minGrowthDb && isPure(GROWING)) ||
    (features.shareDb >= STEADY.minShareDb && isPure(STEADY)) ||
    (features.durationSec >= LASTING.minDurationSec && isPure(LASTING))
  );
}
