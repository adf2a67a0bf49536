const CLIPPING_AMPLITUDE = 0.999;
/** A clean full-scale peak can touch the limit once or twice; a flat top stays there. */
const CLIPPING_RUN_LENGTH = 3;

/** Finds flat-topped waveforms in one channel, also where the run spans two blocks. */
export class ClippingDetector {
  private runLength = 0;

  /** Whether `samples` completed a run of consecutive samples at full scale. */
  push(samples: Float32Array): boolean {
    const sampleCount = samples.length;
    const limit = CLIPPING_AMPLITUDE;
    let runLength = this.runLength;
    let isClipping = false;
    for (let index = 0; index < sampleCount; index++) {
      const sample = samples[index]!;
      if (sample >= limit || sample <= -limit) {
        runLength++;
        if (runLength >= CLIPPING_RUN_LENGTH) isClipping = true;
      } else {
        runLength = 0;
      }
    }
    this.runLength = runLength;
    return isClipping;
  }
}
