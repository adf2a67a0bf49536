import { createStore } from 'zustand/vanilla';

import { VoiceAnalyzer } from '@/src/dsp/VoiceAnalyzer';

export const REGISTRATION_DURATION_SEC = 10;
/** Said at registration and in a check: other words alone can differ by 3 dB in sibilance. */
export const REFERENCE_PHRASE_INSTRUCTION = 'Repeat “Check, one, two, test”, with pauses.';

/** Analyzes REGISTRATION_DURATION_SEC of audio, counted in samples. */
export class VoiceRegistration {
  /** Rounded up to whole seconds. */
  readonly remainingSec = createStore<number>(() => REGISTRATION_DURATION_SEC);
  private analyzer: VoiceAnalyzer | null = null;
  private sampleCount = 0;

  /** Calls `onFinish` once, with the third-octave levels, or with null if no speech was heard. */
  push(
    samples: Float32Array,
    sampleRate: number,
    onFinish: (spectrumDb: number[] | null) => void,
  ): void {
    const requiredSampleCount = REGISTRATION_DURATION_SEC * sampleRate;
    if (this.sampleCount >= requiredSampleCount) return;
    this.analyzer ??= new VoiceAnalyzer(sampleRate);
    this.analyzer.push(samples);
    this.sampleCount += samples.length;
    const remainingSec = Math.ceil((requiredSampleCount - this.sampleCount) / sampleRate);
    if (remainingSec > 0) this.remainingSec.setState(remainingSec);
    else onFinish(this.analyzer.getVoiceSpectrumDb());
  }
}
