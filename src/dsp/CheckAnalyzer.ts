import { isSameTone, isToneOrHarmonic } from './feedback/frequencyRange';
import { HowlDetector } from './feedback/HowlDetector';
import { RingingDetector } from './feedback/RingingDetector';
import { ToneTracker } from './feedback/ToneTracker';
import { AmbientAnalyzer, type AmbientProfile, hasSignal } from './noise/AmbientAnalyzer';
import type { Spectrum } from './spectrum/Spectrum';
import { SpectrumAnalyzer } from './spectrum/SpectrumAnalyzer';
import { VoiceSpectrum } from './voice/VoiceSpectrum';

export const AMBIENT_DURATION_SEC = 15;
export const HOLD_DURATION_SEC = 3;

export type CheckPhase = 'ambient' | 'voice' | 'hold' | 'done';
export type FeedbackBand = { centerHz: number; score: number };
export type LampState = { score: number; frequencyHz: number | null };
export type CheckAnalysis =
  | {
      status: 'measured';
      bands: FeedbackBand[];
      peakLampScore: number;
      ambientDbfs: number;
      humHz: 50 | 60 | null;
      hissDetected: boolean;
      voiceSpectrumDb: number[] | null;
    }
  | { status: 'no-signal' }
  | { status: 'no-voice' };

/** One Monitor check, from microphone samples to the result. */
export class CheckAnalyzer {
  phase: CheckPhase = 'ambient';
  lamp: LampState = { score: 0, frequencyHz: null };
  private readonly frames: SpectrumAnalyzer;
  private readonly tracker: ToneTracker;
  private readonly howlDetector: HowlDetector;
  private readonly ambient: AmbientAnalyzer;
  private readonly voice: VoiceSpectrum;
  private ringing: RingingDetector | null = null;
  private profile: AmbientProfile | null = null;
  private remainingSampleCount: number;
  private readonly howlBands: FeedbackBand[] = [];
  private ringingBands: FeedbackBand[] = [];
  private peakLampScore = 0;
  private redFrameCount = 0;
  private hadSignal = false;

  constructor(private readonly sampleRate: number) {
    this.frames = new SpectrumAnalyzer(sampleRate, () => this.analyzeFrame());
    this.tracker = new ToneTracker(this.frames);
    this.howlDetector = new HowlDetector(this.frames, this.tracker);
    this.ambient = new AmbientAnalyzer(sampleRate, this.frames);
    this.voice = new VoiceSpectrum(this.frames);
    this.remainingSampleCount = AMBIENT_DURATION_SEC * sampleRate;
  }

  get spectrum(): Spectrum {
    return this.frames;
  }

  get remainingSec(): number {
    return this.remainingSampleCount / this.sampleRate;
  }

  push(samples: Float32Array): void {
    if (this.phase === 'done') return;
    if (this.phase === 'voice') return this.frames.push(samples);
    const chunk = samples.subarray(0, this.remainingSampleCount);
    if (this.phase === 'ambient') this.ambient.push(chunk);
    this.frames.push(chunk);
    this.remainingSampleCount -= chunk.length;
    if (this.remainingSampleCount > 0) return;
    if (this.phase === 'hold') {
      this.phase = 'done';
      return;
    }
    this.phase = 'voice';
    this.profile = this.ambient.getProfile();
    this.ringing = new RingingDetector(this.frames, this.profile.levelsDb);
    this.push(samples.subarray(chunk.length));
  }

  startHold(): void {
    if (this.phase !== 'voice') return;
    this.phase = 'hold';
    this.remainingSampleCount = HOLD_DURATION_SEC * this.sampleRate;
  }

  getResult(): CheckAnalysis {
    if (!this.hadSignal) return { status: 'no-signal' };
    const profile = this.profile ?? this.ambient.getProfile();
    const bands = [
      ...this.howlBands,
      ...this.ringingBands.filter(
        (band) =>
          band.score >= 0.4 &&
          !this.howlBands.some((howl) => isToneOrHarmonic(band.centerHz, howl.centerHz)),
      ),
    ].slice(0, 5);
    const voiceSpectrumDb = this.voice.getLevelsDb();
    if (bands.length === 0 && voiceSpectrumDb === null) return { status: 'no-voice' };
    return {
      status: 'measured',
      bands,
      peakLampScore: this.peakLampScore,
      ambientDbfs: profile.rmsLevelDbfs,
      humHz: profile.humHz,
      hissDetected: profile.hissDetected,
      voiceSpectrumDb: this.howlBands.length > 0 ? null : voiceSpectrumDb,
    };
  }

  private analyzeFrame(): void {
    this.hadSignal ||= hasSignal(this.frames);
    this.tracker.update();
    this.howlDetector.update();
    const howls = this.howlDetector.howls.filter((howl) => howl.levelDb > -45);
    for (const howl of howls) {
      if (!this.howlBands.some((band) => isSameTone(band.centerHz, howl.frequencyHz))) {
        this.howlBands.push({ centerHz: howl.frequencyHz, score: 1 });
      }
    }
    if (this.ringing === null) {
      this.ambient.update();
    } else if (howls.length === 0) {
      this.voice.update();
      this.ringing.update(this.voice.isVoiced);
      if (this.frames.frameCount % 6 === 0) {
        this.ringingBands = this.ringing.findModes().map((mode) => ({
          centerHz: mode.frequencyHz,
          score: Math.min(0.7, 0.7 * (mode.coherenceRatio / (mode.coherenceRatio + 1.05))),
        }));
      }
    }
    const [topBand] = this.ringingBands;
    if (howls[0]) {
      this.lamp = { score: 1, frequencyHz: howls[0].frequencyHz };
      this.redFrameCount = this.frames.getFrameCount(1.5);
    } else if (this.redFrameCount-- <= 0) {
      const score = topBand?.score ?? 0;
      this.lamp = { score, frequencyHz: score >= 0.4 ? topBand!.centerHz : this.lamp.frequencyHz };
    }
    this.peakLampScore = Math.max(this.peakLampScore, this.lamp.score);
  }
}
