import { getOctaveDistance } from '../thirdOctaves';
import { isToneOrHarmonic } from './frequencyRange';
import type { FeedbackBand } from './rating';

const MAX_BAND_COUNT = 5;
/** Cutting three bands gains most of what an equalizer can; a further one must ring clearly. */
const PRIMARY_BAND_COUNT = 3;
const MIN_FURTHER_BAND_SCORE = 0.5;
/** One fader of a third-octave equalizer covers modes this close. */
const SAME_FADER_OCTAVES = 1 / 6;

/**
 * The result's list, best first. A near-feedback tone is listed once, by its fundamental.
 * `ringingBands` are ordered strongest first, and each one listed needs a fader of its own.
 */
export function selectBands(
  nearFeedbackBands: readonly FeedbackBand[],
  ringingBands: readonly FeedbackBand[],
): FeedbackBand[] {
  const bands: FeedbackBand[] = [];
  const isRepeated = ({ centerHz }: FeedbackBand): boolean =>
    bands.some((listed) => isToneOrHarmonic(centerHz, listed.centerHz));
  const sharesFader = ({ centerHz }: FeedbackBand): boolean =>
    bands.some((listed) => getOctaveDistance(centerHz, listed.centerHz) < SAME_FADER_OCTAVES);

  for (const band of [...nearFeedbackBands].sort((first, second) => second.score - first.score)) {
    if (!isRepeated(band)) bands.push(band);
  }
  for (const band of ringingBands) {
    if (bands.length >= PRIMARY_BAND_COUNT && band.score < MIN_FURTHER_BAND_SCORE) break;
    if (!isRepeated(band) && !sharesFader(band)) bands.push(band);
  }
  return bands.slice(0, MAX_BAND_COUNT);
}
