import { SILENCE_DB } from '../decibels';

/** A neighbourhood reaches a third of an octave to each side. */
const NEIGHBORHOOD_RATIO = 2 ** (1 / 3);
/** A tone covers four bins, so a narrower neighbourhood would have the tone as its median. */
const MIN_RADIUS_BINS = 5;
const BUCKETS_PER_DB = 2;
/** Above the level of any signal within full scale. */
const MAX_LEVEL_DB = 20;
const BUCKET_COUNT = (MAX_LEVEL_DB - SILENCE_DB) * BUCKETS_PER_DB;

/**
 * Median level within a third of an octave of a bin, to 0.25 dB. It slides a histogram up the
 * spectrum (Huang, 1979), since sorting every neighbourhood would cost 75 FFTs per frame.
 */
export class NeighborhoodMedian {
  private readonly bucketCounts = new Uint16Array(BUCKET_COUNT);
  private readonly bucketsByBin: Uint16Array;
  private startBin = 0;
  private endBin = 0;
  private medianBucket = 0;
  private countBelowMedian = 0;

  constructor(private readonly levelsDb: Float32Array) {
    this.bucketsByBin = new Uint16Array(levelsDb.length);
  }

  /** Call after `levelsDb` has changed. */
  reset(): void {
    this.bucketCounts.fill(0);
    this.startBin = this.endBin = this.medianBucket = this.countBelowMedian = 0;
  }

  /** `binIndex` must not decrease between two calls of `reset`. */
  getMedianDb(binIndex: number): number {
    const startBin = Math.min(binIndex - MIN_RADIUS_BINS, Math.ceil(binIndex / NEIGHBORHOOD_RATIO));
    const lastBin = Math.max(binIndex + MIN_RADIUS_BINS, Math.floor(binIndex * NEIGHBORHOOD_RATIO));
    this.moveWindow(Math.max(0, startBin), Math.min(this.levelsDb.length, lastBin + 1));

    const { bucketCounts } = this;
    const medianRank = (this.endBin - this.startBin) >> 1;
    let { medianBucket, countBelowMedian } = this;
    while (countBelowMedian > medianRank) countBelowMedian -= bucketCounts[--medianBucket]!;
    while (countBelowMedian + bucketCounts[medianBucket]! <= medianRank) {
      countBelowMedian += bucketCounts[medianBucket++]!;
    }
    this.medianBucket = medianBucket;
    this.countBelowMedian = countBelowMedian;
    return SILENCE_DB + (medianBucket + 0.5) / BUCKETS_PER_DB;
  }

  private moveWindow(startBin: number, endBin: number): void {
    const { levelsDb, bucketCounts, bucketsByBin, medianBucket } = this;
    const silenceDb = SILENCE_DB;
    const bucketsPerDb = BUCKETS_PER_DB;
    const lastBucket = BUCKET_COUNT - 1;
    let { countBelowMedian } = this;
    for (let binIndex = this.endBin; binIndex < endBin; binIndex++) {
      let bucket = ((levelsDb[binIndex]! - silenceDb) * bucketsPerDb) | 0;
      if (bucket > lastBucket) bucket = lastBucket;
      bucketsByBin[binIndex] = bucket;
      bucketCounts[bucket]!++;
      if (bucket < medianBucket) countBelowMedian++;
    }
    for (let binIndex = this.startBin; binIndex < startBin; binIndex++) {
      const bucket = bucketsByBin[binIndex]!;
      bucketCounts[bucket]!--;
      if (bucket < medianBucket) countBelowMedian--;
    }
    this.startBin = startBin;
    this.endBin = endBin;
    this.countBelowMedian = countBelowMedian;
  }
}
