import { ClippingDetector } from './ClippingDetector';
import { isToneOrHarmonic } from './feedback/frequencyRange';
import { HowlDetector } from './feedback/HowlDetector';
import { ToneTracker } from './feedback/ToneTracker';
import type { Spectrum } from './spectrum/Spectrum';
import { SpectrumAnalyzer } from './spectrum/SpectrumAnalyzer';

/** The app's own tone still reaches the microphone through the output's latency and the room. */
const IGNORED_TONE_TAIL_SEC = 2;

/** A red line. `id` is stable while the line stays. */
export type FeedbackMarker = { id: number; frequencyHz: number };

/** `endFrameCount` is Infinity while the tone plays. */
type IgnoredTone = { frequencyHz: number; endFrameCount: number };

/** The Analyzer screen's spectrum, red lines and clipping warning. */
export class LiveAnalyzer {
  private readonly frames: SpectrumAnalyzer;
  private readonly tracker: ToneTracker;
  private readonly howlDetector: HowlDetector;
  private readonly clippingDetector = new ClippingDetector();
  private didLastBlockClip = false;
  private playingToneHz: number | null = null;
  private ignoredTones: IgnoredTone[] = [];

  constructor(sampleRate: number) {
    this.frames = new SpectrumAnalyzer(sampleRate, () => {
      this.tracker.update();
      this.howlDetector.update();
    });
    this.tracker = new ToneTracker(this.frames);
    this.howlDetector = new HowlDetector(this.frames, this.tracker);
  }

  get spectrum(): Spectrum & Pick<SpectrumAnalyzer, 'getBandPower'> {
    return this.frames;
  }

  get frameCount(): number {
    return this.frames.frameCount;
  }

  /** Whether the last pushed block completed three consecutive samples at full scale. */
  get isClipping(): boolean {
    return this.didLastBlockClip;
  }

  /** The red lines to show now, oldest tone first. */
  get markers(): readonly FeedbackMarker[] {
    return this.howlDetector.howls
      .filter((howl) => !this.isIgnored(howl.frequencyHz))
      .map(({ id, frequencyHz }) => ({ id, frequencyHz }));
  }

  /** Takes a block of any size. */
  push(samples: Float32Array): void {
    this.didLastBlockClip = this.clippingDetector.push(samples);
    this.frames.push(samples);
  }

  /** The sine that the app plays now, or null. It, its harmonics and its decay get no marker. */
  setIgnoredToneHz(frequencyHz: number | null): void {
    if (frequencyHz === this.playingToneHz) return;
    this.playingToneHz = frequencyHz;
    const tailEndFrameCount = this.frameCount + this.frames.getFrameCount(IGNORED_TONE_TAIL_SEC);
    this.ignoredTones = this.ignoredTones
      .filter((tone) => tone.endFrameCount > this.frameCount)
      .map((tone) => ({ ...tone, endFrameCount: Math.min(tone.endFrameCount, tailEndFrameCount) }));
    if (frequencyHz !== null) this.ignoredTones.push({ frequencyHz, endFrameCount: Infinity });
  }

  private isIgnored(frequencyHz: number): boolean {
    return this.ignoredTones.some(
      (tone) =>
        tone.endFrameCount > this.frameCount && isToneOrHarmonic(frequencyHz, tone.frequencyHz),
    );
  }
}
