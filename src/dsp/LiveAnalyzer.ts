import { ClippingDetector } from './ClippingDetector';
import { isToneOrHarmonic } from './feedback/frequencyRange';
import { HowlDetector } from './feedback/HowlDetector';
import { ToneTracker } from './feedback/ToneTracker';
import type { Spectrum } from './spectrum/Spectrum';
import { SpectrumAnalyzer } from './spectrum/SpectrumAnalyzer';

export type FeedbackMarker = { id: number; frequencyHz: number };

/** The Analyzer screen's spectrum, red lines and clipping warning. */
export class LiveAnalyzer {
  isClipping = false;
  markers: readonly FeedbackMarker[] = [];
  private readonly frames: SpectrumAnalyzer;
  private readonly tracker: ToneTracker;
  private readonly howlDetector: HowlDetector;
  private readonly clippingDetector = new ClippingDetector();
  private ignoredToneHz: number | null = null;

  constructor(sampleRate: number) {
    this.frames = new SpectrumAnalyzer(sampleRate, () => this.analyzeFrame());
    this.tracker = new ToneTracker(this.frames);
    this.howlDetector = new HowlDetector(this.frames, this.tracker);
  }

  get spectrum(): Spectrum & Pick<SpectrumAnalyzer, 'getBandPower'> {
    return this.frames;
  }

  get frameCount(): number {
    return this.frames.frameCount;
  }

  push(samples: Float32Array): void {
    this.isClipping = this.clippingDetector.push(samples);
    this.frames.push(samples);
  }

  setIgnoredToneHz(frequencyHz: number | null): void {
    this.ignoredToneHz = frequencyHz;
  }

  private analyzeFrame(): void {
    this.tracker.update();
    this.howlDetector.update();
    const { ignoredToneHz } = this;
    this.markers = this.howlDetector.howls
      .filter(
        (howl) => ignoredToneHz === null || !isToneOrHarmonic(howl.frequencyHz, ignoredToneHz),
      )
      .map(({ id, frequencyHz }) => ({ id, frequencyHz }));
  }
}
