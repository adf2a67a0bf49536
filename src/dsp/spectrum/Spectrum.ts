export type Spectrum = {
  /** Level per bin; a full-scale sine reads 0 dBFS. The next frame overwrites this buffer. */
  levelsDb: Float32Array;
  binWidthHz: number;
};
