import { NoteTracker } from './NoteTracker';
import { PitchEstimator } from './PitchEstimator';
import { PitchFramer } from './PitchFramer';

/** Microphone samples in, the Tuner's readings out. */
export class TunerAnalyzer {
  private readonly framer: PitchFramer;
  private readonly estimator: PitchEstimator;
  private readonly tracker: NoteTracker;

  /** `onReading` runs about 12 times a second, with null while there is no note to show. */
  constructor(
    readonly sampleRate: number,
    onReading: (frequencyHz: number | null) => void,
  ) {
    this.framer = new PitchFramer(sampleRate, (frame) =>
      onReading(this.tracker.addEstimate(this.estimator.estimatePitch(frame))),
    );
    this.estimator = new PitchEstimator(this.framer.frameSize, sampleRate);
    this.tracker = new NoteTracker(this.framer.frameSize / sampleRate);
  }

  push(samples: Float32Array): void {
    this.framer.push(samples);
  }
}
