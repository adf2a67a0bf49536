import { convertDbToPower, convertPowerToDb } from '../decibels';
import { NeighborhoodMedian } from '../spectrum/NeighborhoodMedian';
import { NOISE_BANDWIDTH_BINS, type SpectrumAnalyzer } from '../spectrum/SpectrumAnalyzer';
import { THIRD_OCTAVE_CENTERS_HZ } from '../thirdOctaves';
import { MIN_HOWL_GROWTH_DB } from './howlProfiles';
import type { ToneTrack } from './ToneTrack';

/** No fan or dimmer is this loud at a phone, however noisy the room. */
const MAX_ROOM_TONE_LEVEL_DB = -30;
/** A machine's tone is about as loud as the room's noise; a howl is 40 dB or more above it. */
const MAX_STEADY_TONE_OVER_NOISE_DB = 25;
/** A tone that grew out of the noise is a howl at a lower level, as in a null of the room. */
const MAX_GROWN_TONE_OVER_NOISE_DB = 10;
/** A phone's self-noise, assumed where the input is cleaner than that. */
const MIN_NOISE_LEVEL_DB = -80;
/** A tone that has risen this far over its ambient level has been driven by the voice. */
const MIN_RISE_OVER_AMBIENT_DB = 10;
/** Width of a third-octave band over its centre frequency. */
const THIRD_OCTAVE_RELATIVE_WIDTH = 0.23;

/** Tells the quiet steady tone of a fan, dimmer or refrigerator from a howl. */
export class RoomToneFilter {
  private readonly median: NeighborhoodMedian;
  private ambientLevelsDb: Float32Array | null = null;

  constructor(private readonly spectrum: SpectrumAnalyzer) {
    this.median = new NeighborhoodMedian(spectrum.levelsDb);
  }

  /** Call when the ambient phase ends. Until then, a tone is judged against the room's noise. */
  setAmbientLevels(levelsDb: Float32Array): void {
    this.ambientLevelsDb = levelsDb;
  }

  isRoomTone(track: ToneTrack): boolean {
    const levelDb = track.recentLevelsDb.getMean();
    if (levelDb > MAX_ROOM_TONE_LEVEL_DB) return false;
    if (this.ambientLevelsDb) {
      return levelDb < this.ambientLevelsDb[track.binIndex]! + MIN_RISE_OVER_AMBIENT_DB;
    }
    const hasGrown = track.growthDb >= MIN_HOWL_GROWTH_DB;
    const limitDb = hasGrown ? MAX_GROWN_TONE_OVER_NOISE_DB : MAX_STEADY_TONE_OVER_NOISE_DB;
    return levelDb < this.measureNoiseLevelDb() + limitDb;
  }

  /** Broadband level of the current frame without its tones. */
  private measureNoiseLevelDb(): number {
    const { spectrum, median } = this;
    median.reset();
    let power = 0;
    for (const centerHz of THIRD_OCTAVE_CENTERS_HZ) {
      const binCount = (THIRD_OCTAVE_RELATIVE_WIDTH * centerHz) / spectrum.binWidthHz;
      power += binCount * convertDbToPower(median.getMedianDb(spectrum.getBinIndex(centerHz)));
    }
    return Math.max(MIN_NOISE_LEVEL_DB, convertPowerToDb(power / NOISE_BANDWIDTH_BINS));
  }
}
