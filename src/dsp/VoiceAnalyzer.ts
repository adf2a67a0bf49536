import { SpectrumAnalyzer } from './spectrum/SpectrumAnalyzer';
import { VoiceSpectrum } from './voice/VoiceSpectrum';

/** Measures a voice for registration, with the same averaging as a Monitor check. */
export class VoiceAnalyzer {
  private readonly frames: SpectrumAnalyzer;
  private readonly voice: VoiceSpectrum;

  constructor(sampleRate: number) {
    this.frames = new SpectrumAnalyzer(sampleRate, () => this.voice.update());
    this.voice = new VoiceSpectrum(this.frames);
  }

  push(samples: Float32Array): void {
    this.frames.push(samples);
  }

  /** 31 third-octave levels, or null when no speech was heard. */
  getVoiceSpectrumDb(): number[] | null {
    return this.voice.getLevelsDb();
  }
}
