/** Nominal ISO 266 centre frequencies: the 31 faders of a graphic equalizer. */
export const THIRD_OCTAVE_CENTERS_HZ: readonly number[] = [
  20, 25, 31.5, 40, 50, 63, 80, 100, 125, 160, 200, 250, 315, 400, 500, 630, 800, 1000, 1250, 1600,
  2000, 2500, 3150, 4000, 5000, 6300, 8000, 10000, 12500, 16000, 20000,
];
/** From a third-octave band's centre to its edges. */
export const BAND_EDGE_RATIO = 2 ** (1 / 6);

export function getOctaveDistance(firstHz: number, secondHz: number): number {
  return Math.abs(Math.log2(firstHz / secondHz));
}

/** The element of `centersHz` that is fewest octaves from `frequencyHz`. */
export function findNearestCenterHz(centersHz: readonly number[], frequencyHz: number): number {
  return centersHz.reduce((nearestHz, centerHz) =>
    getOctaveDistance(centerHz, frequencyHz) < getOctaveDistance(nearestHz, frequencyHz)
      ? centerHz
      : nearestHz,
  );
}

export function findNearestThirdOctaveHz(frequencyHz: number): number {
  return findNearestCenterHz(THIRD_OCTAVE_CENTERS_HZ, frequencyHz);
}
