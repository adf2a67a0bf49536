import { createSeededRandom } from '../random';
import { NeighborhoodMedian } from './NeighborhoodMedian';

function findMedianBySorting(levelsDb: Float32Array, binIndex: number): number {
  const ratio = 2 ** (1 / 3);
  const neighborsDb = levelsDb.slice(Math.ceil(binIndex / ratio), Math.floor(binIndex * ratio) + 1);
  return neighborsDb.sort()[neighborsDb.length >> 1];
}

describe('NeighborhoodMedian', () => {
  it.each([1, 7, 600])('is within 0.25 dB of sorting, in steps of %i bins', (stepBins) => {
    const random = createSeededRandom(stepBins);
    const levelsDb = Float32Array.from({ length: 2048 }, (_, bin) => -bin / 30 - 60 * random());
    const median = new NeighborhoodMedian(levelsDb);
    for (let binIndex = 30; binIndex < levelsDb.length; binIndex += stepBins) {
      const errorDb = median.getMedianDb(binIndex) - findMedianBySorting(levelsDb, binIndex);
      expect(Math.abs(errorDb)).toBeLessThanOrEqual(0.25);
    }
  });

  it('reads the new levels after a reset', () => {
    const levelsDb = new Float32Array(100).fill(-80);
    const median = new NeighborhoodMedian(levelsDb);
    median.getMedianDb(50);
    levelsDb.fill(-30);
    median.reset();
    expect(median.getMedianDb(20)).toBeCloseTo(-30, 0);
  });
});
