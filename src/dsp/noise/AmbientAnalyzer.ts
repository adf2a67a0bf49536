import { convertDbToPower, convertPowerToDb } from '../decibels';
import { detectHiss } from './hiss';
import { HumDetector, type MainsHz } from './HumDetector';
import { AverageSpectrum } from '../spectrum/AverageSpectrum';
import { BIN_COUNT, type SpectrumAnalyzer } from '../spectrum/SpectrumAnalyzer';

/** Leaves out a DC offset, which a Hann window spreads over two bins. */
const MIN_AUDIBLE_HZ = 20;
/** Far below a microphone's self-noise: the input is muted or has not started. */
const MIN_SIGNAL_POWER = convertDbToPower(-120);
/** A full-scale sine has a power of 1 in the spectrum and a mean square of 1/2. */
const MEAN_SQUARE_PER_POWER = 0.5;

export type AmbientProfile = {
  /** Steady level of each bin. */
  levelsDb: Float32Array;
  rmsLevelDbfs: number;
  humHz: MainsHz | null;
  hissDetected: boolean;
};

export function hasSignal(spectrum: SpectrumAnalyzer): boolean {
  return spectrum.getBandPower(MIN_AUDIBLE_HZ, Infinity) > MIN_SIGNAL_POWER;
}

/** Measures the room before anyone speaks. */
export class AmbientAnalyzer {
  private readonly average = new AverageSpectrum(BIN_COUNT);
  private readonly humDetector: HumDetector;
  private powerSum = 0;
  private frameCount = 0;

  constructor(
    sampleRate: number,
    private readonly spectrum: SpectrumAnalyzer,
  ) {
    this.humDetector = new HumDetector(sampleRate);
  }

  push(samples: Float32Array): void {
    this.humDetector.push(samples);
  }

  /** Takes in the spectrum's current frame. */
  update(): void {
    if (!hasSignal(this.spectrum)) return;
    this.average.addFrame(this.spectrum.levelsDb);
    this.powerSum += this.spectrum.getBandPower(MIN_AUDIBLE_HZ, Infinity);
    this.frameCount++;
  }

  getProfile(): AmbientProfile {
    const levelsDb = this.average.getLevelsDb();
    const meanPower = this.powerSum / Math.max(1, this.frameCount);
    return {
      levelsDb,
      rmsLevelDbfs: convertPowerToDb(MEAN_SQUARE_PER_POWER * meanPower),
      humHz: this.humDetector.getHumHz(),
      hissDetected: detectHiss({ levelsDb, binWidthHz: this.spectrum.binWidthHz }),
    };
  }
}
