import { convertDbToAmplitude } from '../decibels';
import { MIN_FEEDBACK_HZ } from './frequencyRange';
import type { SpectrumAnalyzer } from '../spectrum/SpectrumAnalyzer';

/** A voice carries too little energy above this to make a loop ring. */
const MAX_RINGING_HZ = 12000;
/** A bin this far above its ambient level has been excited by the voice. */
const EXCITATION_MARGIN_DB = 8.5;
/** Each bin is divided by the mean power within this radius, which spans several voice partials. */
const WHITENING_RADIUS_BINS = 20;
/** A mode is compared with the bins within this radius. */
const COMPARISON_RADIUS_BINS = 6;
/** Added to the compared energy, so that one or two words cannot give a high ratio. */
const PRIOR_ENERGY = 30;
/** Time constant of the evidence, counted while the voice sounds. */
const MEMORY_SEC = 8;
const MIN_REPORTED_RATIO = 0.7;

export type RingingMode = { frequencyHz: number; coherenceRatio: number };

export class RingingDetector {
  private readonly firstBin: number;
  private readonly endBin: number;
  private readonly excitationPowers: Float64Array;
  private readonly whitenedFrames: [Float64Array, Float64Array];
  private readonly correlations: Float64Array;
  private readonly energies: Float64Array;
  private readonly ratios: Float64Array;
  private pendingVoicedFrameCount = 0;

  constructor(
    private readonly spectrum: SpectrumAnalyzer,
    ambientLevelsDb: Float32Array,
  ) {
    this.firstBin = 2;
    this.endBin = Math.min(spectrum.getBinIndex(MAX_RINGING_HZ), 2000);
    this.excitationPowers = Float64Array.from(
      ambientLevelsDb,
      (levelDb) => convertDbToAmplitude(levelDb + EXCITATION_MARGIN_DB) ** 2,
    );
    this.whitenedFrames = [new Float64Array(2 * this.endBin), new Float64Array(2 * this.endBin)];
    this.correlations = new Float64Array(2 * this.endBin);
    this.energies = new Float64Array(this.endBin);
    this.ratios = new Float64Array(this.endBin);
  }

  update(isVoiced: boolean): void {
    const { complexBins, cumulativePowers, frameCount } = this.spectrum;
    const { excitationPowers, correlations, energies, endBin } = this;
    const earlierFrame = this.whitenedFrames[frameCount % 2]!;
    const radius = WHITENING_RADIUS_BINS;
    for (let binIndex = this.firstBin; binIndex < endBin; binIndex++) {
      const realIndex = 2 * binIndex;
      const imaginaryIndex = realIndex + 1;
      let real = complexBins[realIndex]!;
      let imaginary = complexBins[imaginaryIndex]!;
      const power = real * real + imaginary * imaginary;
      if (power > excitationPowers[binIndex]!) {
        const start = binIndex > radius ? binIndex - radius : 0;
        const localPower =
          (cumulativePowers[binIndex + radius + 1]! - cumulativePowers[start]!) / (2 * radius + 1) +
          excitationPowers[binIndex]! / 4;
        const scale = 1 / Math.sqrt(localPower);
        real *= scale;
        imaginary *= scale;
        const earlierReal = earlierFrame[realIndex]!;
        const earlierImaginary = earlierFrame[imaginaryIndex]!;
        correlations[realIndex]! += real * earlierReal + imaginary * earlierImaginary;
        correlations[imaginaryIndex]! += imaginary * earlierReal - real * earlierImaginary;
        energies[binIndex]! += power / localPower;
      } else {
        real = imaginary = 0;
      }
      earlierFrame[realIndex] = real;
      earlierFrame[imaginaryIndex] = imaginary;
    }
    if (isVoiced) this.pendingVoicedFrameCount++;
  }

  findModes(): RingingMode[] {
    const { correlations, energies, ratios, endBin, spectrum } = this;
    const retention = Math.exp(-this.pendingVoicedFrameCount / spectrum.getFrameCount(MEMORY_SEC));
    this.pendingVoicedFrameCount = 0;
    for (let binIndex = 0; binIndex < endBin; binIndex++) {
      correlations[2 * binIndex]! *= retention;
      correlations[2 * binIndex + 1]! *= retention;
      energies[binIndex]! *= retention;
    }
    const radius = COMPARISON_RADIUS_BINS;
    for (let binIndex = radius; binIndex < endBin - radius; binIndex++) {
      let energy = 0;
      for (let offset = -radius; offset <= radius; offset++) energy += energies[binIndex + offset]!;
      ratios[binIndex] =
        Math.hypot(correlations[2 * binIndex]!, correlations[2 * binIndex + 1]!) /
        (energy / (2 * radius + 1) + PRIOR_ENERGY);
    }
    const modes: RingingMode[] = [];
    for (
      let binIndex = spectrum.getBinIndex(MIN_FEEDBACK_HZ);
      binIndex < endBin - radius;
      binIndex++
    ) {
      const ratio = ratios[binIndex]!;
      if (
        ratio < MIN_REPORTED_RATIO ||
        ratio <= ratios[binIndex - 1]! ||
        ratio < ratios[binIndex + 1]!
      )
        continue;
      const offset =
        Math.atan2(correlations[2 * binIndex + 1]!, correlations[2 * binIndex]!) / (2 * Math.PI);
      const centroid =
        (ratios[binIndex + 1]! - ratios[binIndex - 1]!) /
        (ratios[binIndex - 1]! + ratio + ratios[binIndex + 1]!);
      modes.push({
        frequencyHz: (binIndex + offset + Math.round(centroid - offset)) * spectrum.binWidthHz,
        coherenceRatio: ratio,
      });
    }
    return modes.sort((first, second) => second.coherenceRatio - first.coherenceRatio);
  }
}
