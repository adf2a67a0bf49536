/** A bin is compared with the bins within this radius; a mode itself reaches PEAK_RADIUS_BINS. */
export const COMPARISON_RADIUS_BINS = 6;
const PEAK_RADIUS_BINS = 2;
/** Added to the compared energy, so that the first second of speech cannot give a high ratio. */
const PRIOR_ENERGY = 30;
/** Twice the average energy. */
const STANDOUT_ENERGY_PER_FRAME = 2;
/** No room or voice drops by 15 dB from one side of a peak to the other, 100 Hz away. */
const BAND_EDGE_ENERGY_RATIO = 0.03;

/** Per-bin sums over whitened frames, in which a bin of average level has an energy of 1. */
export class RingingEvidence {
  /** Sum of each frame's value times the conjugate of the value two frames earlier. */
  readonly realCorrelations: Float64Array;
  readonly imaginaryCorrelations: Float64Array;
  readonly energies: Float64Array;
  /** Energy of the frames in which a bin's level fell, and the falls weighted by that energy. */
  readonly fallingEnergies: Float64Array;
  readonly weightedFallsDb: Float64Array;
  /** Sum of the levels before whitening, over `frameCount` frames. */
  readonly levelSumsDb: Float64Array;
  /** Number of times that `countStandouts` found a bin standing out. */
  readonly standoutCounts: Float64Array;
  frameCount = 0;
  /** One buffer behind all the arrays above. */
  private readonly sums: Float64Array;

  constructor(readonly binCount: number) {
    this.sums = new Float64Array(7 * binCount);
    const getRow = (rowIndex: number): Float64Array =>
      this.sums.subarray(rowIndex * binCount, (rowIndex + 1) * binCount);
    this.realCorrelations = getRow(0);
    this.imaginaryCorrelations = getRow(1);
    this.energies = getRow(2);
    this.fallingEnergies = getRow(3);
    this.weightedFallsDb = getRow(4);
    this.levelSumsDb = getRow(5);
    this.standoutCounts = getRow(6);
  }

  clear(): void {
    this.sums.fill(0);
    this.frameCount = 0;
  }

  /** Adds 1 to `standoutCounts` at each bin that is well above average in these frames. */
  countStandouts(): void {
    const { energies, standoutCounts, binCount } = this;
    const minimumEnergy = STANDOUT_ENERGY_PER_FRAME * this.frameCount;
    for (let binIndex = 0; binIndex < binCount; binIndex++) {
      if (energies[binIndex]! >= minimumEnergy) standoutCounts[binIndex]!++;
    }
  }

  /** Scales the sums by `retention`, 0 to 1, and adds those of `newer`. */
  merge(newer: RingingEvidence, retention: number): void {
    const { sums } = this;
    const newerSums = newer.sums;
    for (let index = 0, end = sums.length; index < end; index++) {
      sums[index] = retention * sums[index]! + newerSums[index]!;
    }
    this.frameCount = retention * this.frameCount + newer.frameCount;
  }

  /** Energy that kept its phase from frame to frame. */
  getCoherentEnergy(binIndex: number): number {
    const real = this.realCorrelations[binIndex]!;
    const imaginary = this.imaginaryCorrelations[binIndex]!;
    return Math.sqrt(real * real + imaginary * imaginary);
  }

  /** A bin's coherent energy over the mean energy of the bins around it: 0 to about 9. */
  getRingingRatio(binIndex: number): number {
    const { energies } = this;
    const radius = COMPARISON_RADIUS_BINS;
    let energySum = 0;
    for (let index = binIndex - radius; index <= binIndex + radius; index++) {
      energySum += energies[index]!;
    }
    return this.getCoherentEnergy(binIndex) / (energySum / (2 * radius + 1) + PRIOR_ENERGY);
  }

  getFallingEnergyFraction(binIndex: number): number {
    return this.fallingEnergies[binIndex]! / this.energies[binIndex]!;
  }

  /** Mean fall over two frames. The nearer a mode is to howling, the less it falls. */
  getMeanFallDb(binIndex: number): number {
    const energy = this.fallingEnergies[binIndex]!;
    return energy > 0 ? this.weightedFallsDb[binIndex]! / energy : 0;
  }

  /** Mean level over that of the bins around it. */
  getProminenceDb(binIndex: number): number {
    const { levelSumsDb } = this;
    const lowerDb = getSideMean(levelSumsDb, binIndex, -1);
    const upperDb = getSideMean(levelSumsDb, binIndex, 1);
    return (levelSumsDb[binIndex]! - (lowerDb + upperDb) / 2) / this.frameCount;
  }

  /** Whether the input ends just above this bin, where a steep low-pass filter rings by itself. */
  isBandEdge(binIndex: number): boolean {
    const lowerEnergy = getSideMean(this.energies, binIndex, -1);
    return getSideMean(this.energies, binIndex, 1) < BAND_EDGE_ENERGY_RATIO * lowerEnergy;
  }

  /** Position, in bins, of the mode that peaks at `binIndex`. */
  estimateModePosition(binIndex: number): number {
    // Two hops are one frame length, so the phase advances by one cycle per bin of offset.
    const phase = Math.atan2(
      this.imaginaryCorrelations[binIndex]!,
      this.realCorrelations[binIndex]!,
    );
    const offsetBins = phase / (2 * Math.PI);
    // The phase leaves whole bins open; the centroid of the peak settles them.
    const lower = this.getCoherentEnergy(binIndex - 1);
    const upper = this.getCoherentEnergy(binIndex + 1);
    const centroidBins = (upper - lower) / (lower + this.getCoherentEnergy(binIndex) + upper);
    return binIndex + offsetBins + Math.round(centroidBins - offsetBins);
  }
}

/** Mean of the compared bins on one side of `binIndex`, without the peak's own skirt. */
function getSideMean(values: Float64Array, binIndex: number, direction: 1 | -1): number {
  let sum = 0;
  for (let offset = PEAK_RADIUS_BINS + 1; offset <= COMPARISON_RADIUS_BINS; offset++) {
    sum += values[binIndex + direction * offset]!;
  }
  return sum / (COMPARISON_RADIUS_BINS - PEAK_RADIUS_BINS);
}
