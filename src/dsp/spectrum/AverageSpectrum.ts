import { SILENCE_DB } from '../decibels';

/** Mean level per bin. Averaging in dB keeps what is steady and discounts a cough or a door. */
export class AverageSpectrum {
  private readonly levelSumsDb: Float64Array;
  private frameCount = 0;

  constructor(binCount: number) {
    this.levelSumsDb = new Float64Array(binCount);
  }

  addFrame(levelsDb: Float32Array): void {
    const { levelSumsDb } = this;
    for (let binIndex = 0, end = levelSumsDb.length; binIndex < end; binIndex++) {
      levelSumsDb[binIndex]! += levelsDb[binIndex]!;
    }
    this.frameCount++;
  }

  getLevelsDb(): Float32Array {
    return Float32Array.from(this.levelSumsDb, (sumDb) =>
      this.frameCount === 0 ? SILENCE_DB : sumDb / this.frameCount,
    );
  }
}
