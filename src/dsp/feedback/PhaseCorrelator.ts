import { convertDbToPower } from '../decibels';
import { RingingEvidence } from './RingingEvidence';
import { BIN_COUNT, type SpectrumAnalyzer } from '../spectrum/SpectrumAnalyzer';

/** A voice carries too little energy above this to make a loop ring. */
const MAX_RINGING_HZ = 12000;
/** Noise exceeds its own mean level by this in 2% of frames, and a steady room tone never does. */
const EXCITATION_MARGIN_DB = 8.5;
/** Spans several partials of a voice, so their mean follows the loudness and the vowel only. */
const WHITENING_RADIUS_BINS = 20;

type EarlierFrame = { whitenedBins: Float64Array; levelsDb: Float32Array };

/**
 * Correlates each bin with its value two frames earlier. Those frames share no sample, so a
 * voice or noise sums to nothing, while a ringing mode advances by the same phase every time.
 * Dividing by the surrounding power first gives the faint tail of a word the weight of the word.
 */
export class PhaseCorrelator {
  /** Sums since the owner last cleared them. */
  readonly evidence: RingingEvidence;
  private readonly excitationPowers: Float64Array;
  /** The latest even and the latest odd frame. */
  private readonly earlierFrames: EarlierFrame[];

  constructor(
    private readonly spectrum: SpectrumAnalyzer,
    private readonly ambientLevelsDb: Float32Array,
  ) {
    const binCount = Math.min(
      spectrum.getBinIndex(MAX_RINGING_HZ),
      BIN_COUNT - WHITENING_RADIUS_BINS,
    );
    this.evidence = new RingingEvidence(binCount);
    this.excitationPowers = Float64Array.from(ambientLevelsDb, (levelDb) =>
      convertDbToPower(levelDb + EXCITATION_MARGIN_DB),
    );
    this.earlierFrames = Array.from({ length: 2 }, () => ({
      whitenedBins: new Float64Array(2 * binCount),
      levelsDb: new Float32Array(BIN_COUNT),
    }));
  }

  /** Adds the spectrum's current frame to `evidence`. */
  update(): void {
    const { complexBins, cumulativePowers, levelsDb, frameCount } = this.spectrum;
    const { realCorrelations, imaginaryCorrelations, energies } = this.evidence;
    const { fallingEnergies, weightedFallsDb, levelSumsDb, binCount } = this.evidence;
    const { ambientLevelsDb, excitationPowers } = this;
    const { whitenedBins: earlierBins, levelsDb: earlierLevelsDb } =
      this.earlierFrames[frameCount % 2]!;
    const radius = WHITENING_RADIUS_BINS;
    for (let binIndex = 0; binIndex < binCount; binIndex++) {
      const levelDb = levelsDb[binIndex]!;
      const ambientDb = ambientLevelsDb[binIndex]!;
      levelSumsDb[binIndex]! += levelDb > ambientDb ? levelDb : ambientDb;

      const realIndex = 2 * binIndex;
      const imaginaryIndex = realIndex + 1;
      let real = complexBins[realIndex]!;
      let imaginary = complexBins[imaginaryIndex]!;
      const power = real * real + imaginary * imaginary;
      if (power > excitationPowers[binIndex]!) {
        // Bins 0 and 1 hold any DC offset.
        const startBin = binIndex > radius + 2 ? binIndex - radius : 2;
        const endBin = binIndex + radius + 1;
        const meanPower =
          (cumulativePowers[endBin]! - cumulativePowers[startBin]!) / (endBin - startBin);
        const scale = 1 / Math.sqrt(meanPower);
        real *= scale;
        imaginary *= scale;
        const earlierReal = earlierBins[realIndex]!;
        const earlierImaginary = earlierBins[imaginaryIndex]!;
        realCorrelations[binIndex]! += real * earlierReal + imaginary * earlierImaginary;
        imaginaryCorrelations[binIndex]! += imaginary * earlierReal - real * earlierImaginary;
        const energy = power / meanPower;
        energies[binIndex]! += energy;

        const fallDb = earlierLevelsDb[binIndex]! - levelDb;
        if (fallDb > 0) {
          fallingEnergies[binIndex]! += energy;
          weightedFallsDb[binIndex]! += energy * fallDb;
        }
      } else {
        real = imaginary = 0;
      }
      earlierBins[realIndex] = real;
      earlierBins[imaginaryIndex] = imaginary;
    }
    earlierLevelsDb.set(levelsDb);
    this.evidence.frameCount++;
  }
}
