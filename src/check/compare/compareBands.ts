import { getOctaveDistance } from '@/src/dsp/thirdOctaves';

import type { Band } from '../bands/band';
import type { CheckResult } from '../result/checkResult';

export type BandPair = { current: Band; earlier: Band };
/** Each group is in ascending frequency. */
export type BandComparison = { both: BandPair[]; currentOnly: Band[]; earlierOnly: Band[] };

/** ±1/6 octave inclusive; the small addend absorbs floating-point error at the edge. */
const MAX_MATCH_DISTANCE_OCTAVES = 1 / 6 + 1e-9;

function getPairDistance({ current, earlier }: BandPair): number {
  return getOctaveDistance(current.centerHz, earlier.centerHz);
}

function compareFrequencies(first: Band, second: Band): number {
  return first.centerHz - second.centerHz;
}

/** Matches bands one to one, nearest pair first. */
export function compareBands(
  currentBands: readonly Band[],
  earlierBands: readonly Band[],
): BandComparison {
  const candidatePairs = currentBands
    .flatMap((current) => earlierBands.map((earlier) => ({ current, earlier })))
    .filter((pair) => getPairDistance(pair) <= MAX_MATCH_DISTANCE_OCTAVES)
    .sort((first, second) => getPairDistance(first) - getPairDistance(second));
  const unmatchedCurrent = new Set(currentBands);
  const unmatchedEarlier = new Set(earlierBands);
  const both: BandPair[] = [];
  for (const pair of candidatePairs) {
    if (!unmatchedCurrent.has(pair.current) || !unmatchedEarlier.has(pair.earlier)) continue;
    unmatchedCurrent.delete(pair.current);
    unmatchedEarlier.delete(pair.earlier);
    both.push(pair);
  }
  return {
    both: both.sort((first, second) => compareFrequencies(first.current, second.current)),
    currentOnly: [...unmatchedCurrent].sort(compareFrequencies),
    earlierOnly: [...unmatchedEarlier].sort(compareFrequencies),
  };
}

/** Those of `results` from the same venue as `result` and before it, in their given order. */
export function findEarlierResults(
  results: readonly CheckResult[],
  result: CheckResult,
): CheckResult[] {
  return results.filter(
    ({ venueId, createdAt }) => venueId === result.venueId && createdAt < result.createdAt,
  );
}
