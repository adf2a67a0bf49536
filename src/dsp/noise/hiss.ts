import { NeighborhoodMedian } from '../spectrum/NeighborhoodMedian';
import type { Spectrum } from '../spectrum/Spectrum';

/** Room noise still falls steadily here, while electronic noise is flat. */
const REFERENCE_HZ = 2800;
/** The first stays below 8 kHz, where a band-limited input ends; the second finds a higher hiss. */
const HISS_PROBES_HZ: readonly number[] = [6200, 11000];
/** Ventilation, traffic and crowds fall by 3 dB per octave or more, and white noise by 0. */
const MIN_HISS_SLOPE_DB_PER_OCTAVE = -2;
/** Mean bin level of white noise at -78 dBFS, about 10 dB above a phone's self-noise. */
const MIN_HISS_LEVEL_DB = -109;

/** Whether the average ambient spectrum has a flat floor above 6 kHz that a phone would not add. */
export function detectHiss({ levelsDb, binWidthHz }: Spectrum): boolean {
  const median = new NeighborhoodMedian(levelsDb);
  const getFloorDb = (frequencyHz: number): number =>
    median.getMedianDb(Math.min(levelsDb.length - 1, Math.round(frequencyHz / binWidthHz)));
  const referenceDb = getFloorDb(REFERENCE_HZ);
  return HISS_PROBES_HZ.some((probeHz) => {
    const floorDb = getFloorDb(probeHz);
    const slopeDbPerOctave = (floorDb - referenceDb) / Math.log2(probeHz / REFERENCE_HZ);
    return floorDb >= MIN_HISS_LEVEL_DB && slopeDbPerOctave >= MIN_HISS_SLOPE_DB_PER_OCTAVE;
  });
}
