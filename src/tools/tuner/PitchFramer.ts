/** Two and a half periods of 30 Hz. */
const MIN_FRAME_DURATION_SEC = 0.083;
/** Two poles. Softens the upper partials, which a stiff string stretches sharp. */
const LOW_PASS_HZ = 2500;
/** One pole. Removes offset and handling noise. */
const HIGH_PASS_HZ = 25;

/** Filters a stream and cuts it into consecutive frames. */
export class PitchFramer {
  /** A power of two: 4096 at 44.1 and 48 kHz. */
  readonly frameSize: number;
  private readonly lowPassCoefficient: number;
  private readonly highPassCoefficient: number;
  private readonly frame: Float64Array;
  private state = { firstPole: 0, secondPole: 0, offset: 0, sampleCount: 0 };

  /** The next frame overwrites the buffer that `onFrame` receives. */
  constructor(
    sampleRate: number,
    private readonly onFrame: (frame: Float64Array) => void,
  ) {
    this.frameSize = 2 ** Math.ceil(Math.log2(MIN_FRAME_DURATION_SEC * sampleRate));
    this.frame = new Float64Array(this.frameSize);
    this.lowPassCoefficient = getOnePoleCoefficient(LOW_PASS_HZ, sampleRate);
    this.highPassCoefficient = getOnePoleCoefficient(HIGH_PASS_HZ, sampleRate);
  }

  // Hermes interprets this loop, so it keeps the filter state in locals.
  push(samples: Float32Array): void {
    const { frame, frameSize, lowPassCoefficient, highPassCoefficient } = this;
    let { firstPole, secondPole, offset, sampleCount } = this.state;
    for (let index = 0, end = samples.length; index < end; index++) {
      firstPole += lowPassCoefficient * (samples[index]! - firstPole);
      secondPole += lowPassCoefficient * (firstPole - secondPole);
      offset += highPassCoefficient * (secondPole - offset);
      frame[sampleCount++] = secondPole - offset;
      if (sampleCount === frameSize) {
        this.onFrame(frame);
        sampleCount = 0;
      }
    }
    this.state = { firstPole, secondPole, offset, sampleCount };
  }
}

function getOnePoleCoefficient(cornerHz: number, sampleRate: number): number {
  return 1 - Math.exp((-2 * Math.PI * cornerHz) / sampleRate);
}
