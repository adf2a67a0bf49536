import { getOctaveDistance } from '@/src/dsp/thirdOctaves';

type BandCharacter = { tone: string; boost: string; cut: string };

/** Each entry covers the bands from `lowestHz` up to the entry before it. */
const BAND_CHARACTERS: (BandCharacter & { lowestHz: number })[] = [
  {
    lowestHz: 12500,
    tone: 'A faint, needle-thin whine. Many adults cannot hear it, so leave the volume as it is.',
    boost: 'Airy: a fine shimmer on top of the cymbals.',
    cut: 'Closed in: the cymbals lose their shimmer.',
  },
  {
    lowestHz: 6300,
    tone: 'A thin whistle, like the “s” in “see”.',
    boost: 'Sibilant: hi-hats and shakers sizzle, like “sss”.',
    cut: 'Dull: a blanket lies over the cymbals.',
  },
  {
    lowestHz: 3150,
    tone: 'A piercing ring, like a smoke alarm or the “ee” in “see”.',
    boost: 'Harsh: picks and sticks turn sharp, like “ee”.',
    cut: 'Soft: the band steps back and loses its edge.',
  },
  {
    lowestHz: 1600,
    tone: 'A microwave’s beep, close to the “eh” in “bed”.',
    boost: 'Hard and nasal: the melody bites, like “eh”.',
    cut: 'Veiled: the melody loses its bite.',
  },
  {
    lowestHz: 800,
    tone: 'The test-tone beep, close to the “ah” in “father”.',
    boost: 'Honky: as through a megaphone, like “ah”.',
    cut: 'Scooped: the middle drops out of the mix.',
  },
  {
    lowestHz: 400,
    tone: 'A round hoot, close to the “o” in “go”.',
    boost: 'Boxy: as from inside a cardboard box, like “oh”.',
    cut: 'Hollow: chords and melody lose their body.',
  },
  {
    lowestHz: 250,
    tone: 'A low hum, close to the “oo” in “moon”.',
    boost: 'Muddy: bass and chords blur together, like “oo”.',
    cut: 'Thin: cleaner, but the warmth is gone.',
  },
  {
    lowestHz: 125,
    tone: 'A deep drone, like a low voice humming.',
    boost: 'Boomy: the bass line swells and drones.',
    cut: 'Lean: the bass and kick lose their punch.',
  },
  {
    lowestHz: 63,
    tone: 'A rumble that you feel as much as hear.',
    boost: 'Heavy: the kick thuds and the lowest notes rumble.',
    cut: 'Light: the weight under the kick is gone.',
  },
];

const THIRD_OCTAVE_FRACTIONS = ['', '⅓', '⅔'];
const COMMON_DISTANCES: Record<number, string> = {
  1: 'A third of an octave',
  2: 'Two thirds of an octave',
  3: 'One octave',
};

/** How `bandHz` sounds as a sine tone, or in music at `gainDb`. */
export function describeBand(bandHz: number, gainDb?: number): string {
  const { tone, boost, cut } = BAND_CHARACTERS.find(({ lowestHz }) => bandHz >= lowestHz)!;
  if (gainDb === undefined) return tone;
  return gainDb > 0 ? boost : cut;
}

/** "One octave up from your answer." */
export function describeDistance(answerHz: number, bandHz: number): string {
  const thirdCount = Math.round(3 * getOctaveDistance(answerHz, bandHz));
  const distance =
    COMMON_DISTANCES[thirdCount] ??
    `${Math.floor(thirdCount / 3)}${THIRD_OCTAVE_FRACTIONS[thirdCount % 3]} octaves`;
  return `${distance} ${bandHz > answerHz ? 'up' : 'down'} from your answer.`;
}

/** "+6 dB", "−6 dB". */
export function formatGain(gainDb: number): string {
  return `${gainDb > 0 ? '+' : '−'}${Math.abs(gainDb)} dB`;
}
