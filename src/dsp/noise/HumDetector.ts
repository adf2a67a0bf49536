import { AverageSpectrum } from '../spectrum/AverageSpectrum';
import { NeighborhoodMedian } from '../spectrum/NeighborhoodMedian';
import { BIN_COUNT, HOP_SIZE, SpectrumAnalyzer } from '../spectrum/SpectrumAnalyzer';

export type MainsHz = 50 | 60;

const MAINS_FREQUENCIES_HZ: readonly MainsHz[] = [50, 60];
/** At this rate a frame lasts 2.7 s and a bin is 0.37 Hz wide. */
const DECIMATED_SAMPLE_RATE = 1500;
/** Below the decimated signal's Nyquist frequency. */
const MAX_HARMONIC_HZ = 660;
/** Grids keep within 0.2 Hz of nominal; one step moves the highest harmonic by less than a bin. */
const MAX_MAINS_DEVIATION_HZ = 0.2;
const MAINS_SEARCH_STEP_HZ = 0.02;
/** Noise averaged over the ambient phase scatters by about 2 dB. */
const MIN_HARMONIC_PROMINENCE_DB = 8;
/** One or two lines can be a motor, and 300 and 600 Hz belong to both series. */
const MIN_HARMONIC_COUNT = 3;

/** Finds steady harmonics of the mains frequency with a long FFT of the decimated input. */
export class HumDetector {
  private readonly decimationFactor: number;
  private readonly spectrum: SpectrumAnalyzer;
  private readonly average = new AverageSpectrum(BIN_COUNT);
  private readonly decimatedSamples = new Float32Array(HOP_SIZE);
  private decimatedCount = 0;
  private sampleSum = 0;
  private summedCount = 0;

  constructor(sampleRate: number) {
    this.decimationFactor = Math.round(sampleRate / DECIMATED_SAMPLE_RATE);
    this.spectrum = new SpectrumAnalyzer(sampleRate / this.decimationFactor, () =>
      this.average.addFrame(this.spectrum.levelsDb),
    );
  }

  push(samples: Float32Array): void {
    const { decimationFactor } = this;
    let { sampleSum, summedCount } = this;
    for (let index = 0, end = samples.length; index < end; index++) {
      sampleSum += samples[index]!;
      if (++summedCount === decimationFactor) {
        this.addDecimatedSample(sampleSum / decimationFactor);
        sampleSum = summedCount = 0;
      }
    }
    this.sampleSum = sampleSum;
    this.summedCount = summedCount;
  }

  /** The nominal mains frequency with the most harmonics, or null if there is no hum. */
  getHumHz(): MainsHz | null {
    const levelsDb = this.average.getLevelsDb();
    const median = new NeighborhoodMedian(levelsDb);
    const prominencesDb = levelsDb.map((levelDb, index) => levelDb - median.getMedianDb(index));
    let humHz: MainsHz | null = null;
    let bestCount = MIN_HARMONIC_COUNT - 1;
    for (const nominalHz of MAINS_FREQUENCIES_HZ) {
      const lowestHz = nominalHz - MAX_MAINS_DEVIATION_HZ;
      const highestHz = nominalHz + MAX_MAINS_DEVIATION_HZ;
      for (let mainsHz = lowestHz; mainsHz <= highestHz; mainsHz += MAINS_SEARCH_STEP_HZ) {
        const count = this.countHarmonics(prominencesDb, mainsHz);
        if (count > bestCount) {
          bestCount = count;
          humHz = nominalHz;
        }
      }
    }
    return humHz;
  }

  private addDecimatedSample(sample: number): void {
    this.decimatedSamples[this.decimatedCount++] = sample;
    if (this.decimatedCount === this.decimatedSamples.length) {
      this.spectrum.push(this.decimatedSamples);
      this.decimatedCount = 0;
    }
  }

  private countHarmonics(prominencesDb: Float32Array, mainsHz: number): number {
    let count = 0;
    for (let harmonicHz = mainsHz; harmonicHz <= MAX_HARMONIC_HZ; harmonicHz += mainsHz) {
      const prominenceDb = prominencesDb[this.spectrum.getBinIndex(harmonicHz)]!;
      if (prominenceDb >= MIN_HARMONIC_PROMINENCE_DB) count++;
    }
    return count;
  }
}
