import { clamp } from '../clamp';
import { convertPowerToDb } from '../decibels';
import { MIN_FEEDBACK_HZ } from './frequencyRange';
import { NEAR_FEEDBACK_SCORE, RINGING_SCORE } from './rating';
import { COMPARISON_RADIUS_BINS, type RingingEvidence } from './RingingEvidence';

/** The room's own resonances and the partials of a voice stay below this ringing ratio. */
export const RINGING_RATIO = 1.2;
/** Once a loop is known to be near its limit, a slightly weaker peak is another of its modes. */
const FURTHER_MODE_RATIO = 1.1;
/** A mode has most of its energy in its decay; a whine that the microphone picks up has 0.4. */
const MIN_FALLING_ENERGY_FRACTION = 0.45;
/** A mode stands out word after word; one beep or whistle fills fewer quarter seconds of voice. */
const MIN_STANDOUT_COUNT = 6;

// Weights of the ranking, in dB of strength per dB, relative to the ringing ratio's.
const PROMINENCE_WEIGHT = 0.8;
const FALL_WEIGHT = 2;
/** Strengths of a mode that just rings and of one at the stability limit. */
const MIN_STRENGTH_DB = -10;
const MAX_STRENGTH_DB = 20;

export type RingingMode = {
  binIndex: number;
  centerHz: number;
  /** RINGING_SCORE to NEAR_FEEDBACK_SCORE. */
  score: number;
  /** Whether this mode alone proves that the loop rings. */
  isConclusive: boolean;
};

/** The peaks of `evidence` that may be modes of the loop, nearest to howling first. */
export function findRingingModes(evidence: RingingEvidence, binWidthHz: number): RingingMode[] {
  const modes: RingingMode[] = [];
  const firstBin = Math.max(COMPARISON_RADIUS_BINS, Math.round(MIN_FEEDBACK_HZ / binWidthHz));
  const endBin = evidence.binCount - COMPARISON_RADIUS_BINS;
  let previousEnergy = evidence.getCoherentEnergy(firstBin - 1);
  let energy = evidence.getCoherentEnergy(firstBin);
  for (let binIndex = firstBin; binIndex < endBin; binIndex++) {
    const nextEnergy = evidence.getCoherentEnergy(binIndex + 1);
    const isPeak = energy > previousEnergy && energy >= nextEnergy;
    if (isPeak && evidence.getRingingRatio(binIndex) >= FURTHER_MODE_RATIO) {
      modes.push(createMode(evidence, binIndex, binWidthHz));
    }
    previousEnergy = energy;
    energy = nextEnergy;
  }
  return modes
    .filter((mode) => mode.centerHz >= MIN_FEEDBACK_HZ && !evidence.isBandEdge(mode.binIndex))
    .sort((first, second) => second.score - first.score);
}

/**
 * The ratio finds modes but favours high ones, which no voice partial disturbs. The mode that
 * howls first is also the one that stands out most and decays most slowly.
 */
function createMode(evidence: RingingEvidence, binIndex: number, binWidthHz: number): RingingMode {
  const ratio = evidence.getRingingRatio(binIndex);
  const strengthDb =
    convertPowerToDb(ratio) +
    PROMINENCE_WEIGHT * evidence.getProminenceDb(binIndex) -
    FALL_WEIGHT * evidence.getMeanFallDb(binIndex);
  const fraction = clamp(
    (strengthDb - MIN_STRENGTH_DB) / (MAX_STRENGTH_DB - MIN_STRENGTH_DB),
    0,
    1,
  );
  return {
    binIndex,
    centerHz: evidence.estimateModePosition(binIndex) * binWidthHz,
    score: (1 - fraction) * RINGING_SCORE + fraction * NEAR_FEEDBACK_SCORE,
    isConclusive:
      ratio >= RINGING_RATIO &&
      evidence.standoutCounts[binIndex]! >= MIN_STANDOUT_COUNT &&
      evidence.getFallingEnergyFraction(binIndex) >= MIN_FALLING_ENERGY_FRACTION,
  };
}
