import { FeedbackFinder } from './feedback/FeedbackFinder';
import type { LampState } from './feedback/Lamp';
import { type FeedbackBand, getFeedbackRating } from './feedback/rating';
import { AmbientAnalyzer, type AmbientProfile, hasSignal } from './noise/AmbientAnalyzer';
import type { MainsHz } from './noise/HumDetector';
import type { Spectrum } from './spectrum/Spectrum';
import { SpectrumAnalyzer } from './spectrum/SpectrumAnalyzer';
import { VoiceSpectrum } from './voice/VoiceSpectrum';

export type { FeedbackBand, LampState };

export const AMBIENT_DURATION_SEC = 15;
export const HOLD_DURATION_SEC = 3;

export type CheckPhase = 'ambient' | 'voice' | 'hold' | 'done';

export type CheckAnalysis =
  | {
      status: 'measured';
      /** At most five, best first. */
      bands: FeedbackBand[];
      peakLampScore: number;
      /** RMS level of the ambient phase. */
      ambientDbfs: number;
      humHz: MainsHz | null;
      hissDetected: boolean;
      /** 31 third-octave levels of the voice; null when a howl drowned it or none was heard. */
      voiceSpectrumDb: number[] | null;
    }
  | { status: 'no-signal' }
  | { status: 'no-voice' };

/** One Monitor check, from microphone samples to the result. Phases are timed by sample count. */
export class CheckAnalyzer {
  private currentPhase: CheckPhase = 'ambient';
  private remainingSampleCount: number;
  private hasReceivedSignal = false;
  private ambientProfile: AmbientProfile | null = null;
  private readonly frames: SpectrumAnalyzer;
  private readonly ambient: AmbientAnalyzer;
  private readonly voice: VoiceSpectrum;
  private readonly feedback: FeedbackFinder;

  constructor(private readonly sampleRate: number) {
    this.remainingSampleCount = Math.round(AMBIENT_DURATION_SEC * sampleRate);
    this.frames = new SpectrumAnalyzer(sampleRate, () => this.analyzeFrame());
    this.ambient = new AmbientAnalyzer(sampleRate, this.frames);
    this.voice = new VoiceSpectrum(this.frames);
    this.feedback = new FeedbackFinder(this.frames);
  }

  get phase(): CheckPhase {
    return this.currentPhase;
  }

  /** Time left in the ambient phase or the hold; 0 in the other phases. */
  get remainingSec(): number {
    return this.remainingSampleCount / this.sampleRate;
  }

  get spectrum(): Spectrum {
    return this.frames;
  }

  get lamp(): LampState {
    return this.feedback.lamp.state;
  }

  /** Takes a block of any size. Samples after the end of the hold are ignored. */
  push(samples: Float32Array): void {
    if (this.phase === 'done') return;
    if (this.phase === 'voice') {
      this.frames.push(samples);
      return;
    }
    const phaseSamples = samples.subarray(0, this.remainingSampleCount);
    if (this.phase === 'ambient') this.ambient.push(phaseSamples);
    this.frames.push(phaseSamples);
    this.remainingSampleCount -= phaseSamples.length;
    if (this.remainingSampleCount > 0) return;

    if (this.phase === 'ambient') this.startVoicePhase();
    else this.finishHold();
    this.push(samples.subarray(phaseSamples.length));
  }

  /** Ends the voice phase. Has no effect in any other phase. */
  startHold(): void {
    if (this.phase !== 'voice') return;
    this.currentPhase = 'hold';
    this.remainingSampleCount = Math.round(HOLD_DURATION_SEC * this.sampleRate);
    this.feedback.startHold();
  }

  /** The findings so far, which are final once `phase` is 'done'. */
  getResult(): CheckAnalysis {
    if (!this.hasReceivedSignal) return { status: 'no-signal' };
    const bands = this.feedback.getBands();
    const voiceSpectrumDb = this.voice.getLevelsDb();
    if (bands.length === 0 && voiceSpectrumDb === null) return { status: 'no-voice' };

    const { rmsLevelDbfs, humHz, hissDetected } = this.ambientProfile ?? this.ambient.getProfile();
    const hasHowled = bands.some(({ score }) => getFeedbackRating(score) === 'near-feedback');
    return {
      status: 'measured',
      bands,
      peakLampScore: this.feedback.lamp.peakScore,
      ambientDbfs: rmsLevelDbfs,
      humHz,
      hissDetected,
      voiceSpectrumDb: hasHowled ? null : voiceSpectrumDb,
    };
  }

  private startVoicePhase(): void {
    this.currentPhase = 'voice';
    this.ambientProfile = this.ambient.getProfile();
    this.feedback.startVoicePhase(this.ambientProfile.levelsDb);
  }

  private finishHold(): void {
    this.currentPhase = 'done';
    this.feedback.finishHold();
  }

  private analyzeFrame(): void {
    this.hasReceivedSignal ||= hasSignal(this.frames);
    if (this.phase === 'ambient') this.ambient.update();
    else this.voice.update();
    this.feedback.update(this.voice.isVoiced);
  }
}
