import type { ToneTrack } from './ToneTrack';

/** Nearly every instrument has a partial this close to its loudest; a loudspeaker adds less. */
export const NOTE_SERIES_DB = -20;
/** A third of a second: longer than a spoken vowel holds its pitch. */
const MIN_NOTE_FRAME_COUNT = 8;
/** Any two tones are near some ratio of larger integers, so a higher order needs a third partial. */
const MAX_PAIR_ORDER = 3;
/** The loudest partial of a low brass, reed or organ note can be as high as this. */
const MAX_TONE_ORDER = 8;
/** Partials this many orders above the tone still count; higher ones match by chance. */
const MAX_ORDER_DISTANCE = 4;
/** Covers the stretched partials of piano strings. */
const PARTIAL_TOLERANCE_RATIO = 0.006;
/** A partial has lasted at least this share of the tone's history; a passing syllable has not. */
const MIN_SHARED_HISTORY_RATIO = 0.5;
/** A clipped howl has odd harmonics up to 10 dB below it, so they are weaker proof of a note. */
const ODD_HARMONIC_DISCOUNT_DB = 20;

/**
 * Level of the harmonic series that `tone` belongs to, relative to `tone`; -Infinity for a lone
 * tone. A yes-or-no test would fail both ways, since a fading note loses its upper partials and
 * music nearly always gives a howl some faint relative.
 */
export function measureHarmonicSeriesDb(tone: ToneTrack, tracks: readonly ToneTrack[]): number {
  let seriesDb = -Infinity;
  for (let toneOrder = 1; toneOrder <= MAX_TONE_ORDER; toneOrder++) {
    seriesDb = Math.max(seriesDb, measureSeriesDb(tone, toneOrder, tracks));
  }
  return seriesDb;
}

/** The same measure, assuming that `tone` is partial number `toneOrder`. */
function measureSeriesDb(tone: ToneTrack, toneOrder: number, tracks: readonly ToneTrack[]): number {
  const fundamentalHz = tone.frequencyHz / toneOrder;
  const frameCount = Math.round(MIN_SHARED_HISTORY_RATIO * tone.recentLevelsDb.length);
  let strongestDb = -Infinity;
  let secondStrongestDb = -Infinity;
  for (let index = 0; index < tracks.length; index++) {
    const partial = tracks[index]!;
    if (partial.frameCount < frameCount) continue;
    const order = Math.round(partial.frequencyHz / fundamentalHz);
    if (order === toneOrder || order > toneOrder + MAX_ORDER_DISTANCE) continue;
    const errorHz = Math.abs(partial.frequencyHz - order * fundamentalHz);
    if (errorHz > PARTIAL_TOLERANCE_RATIO * partial.frequencyHz) continue;

    const isOddHarmonic = order % (2 * toneOrder) === toneOrder;
    const levelDb =
      partial.recentLevelsDb.getMean(frameCount) - (isOddHarmonic ? ODD_HARMONIC_DISCOUNT_DB : 0);
    secondStrongestDb = Math.max(secondStrongestDb, Math.min(strongestDb, levelDb));
    strongestDb = Math.max(strongestDb, levelDb);
  }
  const seriesDb = toneOrder <= MAX_PAIR_ORDER ? strongestDb : secondStrongestDb;
  return seriesDb - tone.recentLevelsDb.getMean(frameCount);
}

export function isNotePartial(tone: ToneTrack, tracks: readonly ToneTrack[]): boolean {
  return measureHarmonicSeriesDb(tone, tracks) > NOTE_SERIES_DB;
}

/** Whether the loudest tone belongs to a note that someone sings or plays. */
export function isNoteSounding(tracks: readonly ToneTrack[]): boolean {
  let loudest: ToneTrack | undefined;
  for (const track of tracks) {
    if (!loudest || track.levelDb > loudest.levelDb) loudest = track;
  }
  return !!loudest && loudest.frameCount >= MIN_NOTE_FRAME_COUNT && isNotePartial(loudest, tracks);
}
