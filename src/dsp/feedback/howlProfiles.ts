import { NOTE_SERIES_DB } from './harmonicSeries';

export type HowlFeatures = {
  frequencyHz: number;
  durationSec: number;
  /** Rise since the tone's first quarter of a second. */
  growthDb: number;
  /** Standard deviation of the frequency. The room fixes a howl's; a player's wavers. */
  jitterHz: number;
  /** Level relative to everything that is heard now. */
  shareDb: number;
  /** Level relative to the loudest moment of the last seconds. A note's tail is far below it. */
  loudnessDb: number;
  /** Level of the tone's harmonic relatives, relative to the tone. */
  harmonicSeriesDb: number;
};

type HowlProfile = {
  isIndicated: (features: HowlFeatures) => boolean;
  minLoudnessDb: number;
  maxJitterHz: number;
  maxSeriesDb: number;
};

/** Drift is relative to the frequency, so the jitter limits grow in proportion above this. */
const JITTER_REFERENCE_HZ = 2000;
/** Notes and machines start near their full level, and a crescendo takes its partials along. */
export const MIN_HOWL_GROWTH_DB = 15;
/** A quarter of all the power, which leaves room for a second howl. */
const MIN_DOMINANT_SHARE_DB = -6;
/** Longer than most notes of a song, and than nearly any. */
const LASTING_DURATION_SEC = 3;
const PERSISTENT_DURATION_SEC = 6;
/** A howl is about as loud as the program. */
const MIN_HOWL_LOUDNESS_DB = -12;
/** A tenth of the program's peak amplitude is still plainly heard between words. */
const MIN_PERSISTENT_LOUDNESS_DB = -20;

const HOWL_PROFILES: readonly HowlProfile[] = [
  // Building up. Growth is strong proof, so louder relatives are permitted.
  {
    isIndicated: ({ growthDb }) => growthDb >= MIN_HOWL_GROWTH_DB,
    minLoudnessDb: MIN_HOWL_LOUDNESS_DB,
    maxJitterHz: 0.5,
    maxSeriesDb: -15,
  },
  // Already there: dominant, and steadier than a flute or a voice.
  {
    isIndicated: ({ shareDb }) => shareDb >= MIN_DOMINANT_SHARE_DB,
    minLoudnessDb: MIN_HOWL_LOUDNESS_DB,
    maxJitterHz: 0.15,
    maxSeriesDb: NOTE_SERIES_DB,
  },
  // The weaker of two howls, or one that the program disturbs: without any relative.
  {
    isIndicated: ({ durationSec }) => durationSec >= LASTING_DURATION_SEC,
    minLoudnessDb: MIN_HOWL_LOUDNESS_DB,
    maxJitterHz: 0.5,
    maxSeriesDb: -30,
  },
  // A loop exactly at its limit, which swells and sags below the program.
  {
    isIndicated: ({ durationSec }) => durationSec >= PERSISTENT_DURATION_SEC,
    minLoudnessDb: MIN_PERSISTENT_LOUDNESS_DB,
    maxJitterHz: 1,
    maxSeriesDb: -30,
  },
];

/** Whether a candidate that is not decaying behaves like a howl in one of the known ways. */
export function matchesHowlProfile(features: HowlFeatures): boolean {
  const jitterHz = features.jitterHz / Math.max(1, features.frequencyHz / JITTER_REFERENCE_HZ);
  return HOWL_PROFILES.some(
    (profile) =>
      profile.isIndicated(features) &&
      features.loudnessDb >= profile.minLoudnessDb &&
      jitterHz <= profile.maxJitterHz &&
      features.harmonicSeriesDb <= profile.maxSeriesDb,
  );
}
