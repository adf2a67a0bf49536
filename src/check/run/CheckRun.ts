import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import {
  AMBIENT_DURATION_SEC,
  CheckAnalyzer,
  type CheckAnalysis,
  type CheckPhase,
} from '@/src/dsp/CheckAnalyzer';
import { getFeedbackRating, type FeedbackRating } from '@/src/dsp/feedback/rating';
import type { Spectrum } from '@/src/dsp/spectrum/Spectrum';

export type CheckRunState = {
  phase: Exclude<CheckPhase, 'done'>;
  /** Rounded up to whole seconds. */
  remainingSec: number;
  rating: FeedbackRating;
  /** The last frequency that turned the lamp, to DISPLAYED_DIGIT_COUNT significant digits. */
  frequencyHz: number | null;
};

type CheckRunListener = {
  onSpectrum: (spectrum: Spectrum) => void;
  /** Called once, when the hold has ended. */
  onFinish: (analysis: CheckAnalysis) => void;
};

export const DISPLAYED_DIGIT_COUNT = 3;

/** Drives a CheckAnalyzer. `state` changes only when what the screen shows does. */
export class CheckRun {
  readonly state = createStore<CheckRunState>(() => ({
    phase: 'ambient',
    remainingSec: AMBIENT_DURATION_SEC,
    rating: 'clear',
    frequencyHz: null,
  }));
  /** Null until the first block tells the sample rate. */
  private analyzer: CheckAnalyzer | null = null;
  private isFinished = false;

  push(samples: Float32Array, sampleRate: number, listener: CheckRunListener): void {
    if (this.isFinished) return;
    const analyzer = (this.analyzer ??= new CheckAnalyzer(sampleRate));
    analyzer.push(samples);
    listener.onSpectrum(analyzer.spectrum);
    this.publishState();
    this.isFinished = analyzer.phase === 'done';
    if (this.isFinished) listener.onFinish(analyzer.getResult());
  }

  startHold(): void {
    this.analyzer?.startHold();
    this.publishState();
  }

  private publishState(): void {
    if (!this.analyzer || this.analyzer.phase === 'done') return;
    const { phase, remainingSec, lamp } = this.analyzer;
    const state: CheckRunState = {
      phase,
      remainingSec: Math.ceil(remainingSec),
      rating: getFeedbackRating(lamp.score),
      frequencyHz: lamp.frequencyHz && Number(lamp.frequencyHz.toPrecision(DISPLAYED_DIGIT_COUNT)),
    };
    if (!shallow(state, this.state.getState())) this.state.setState(state);
  }
}
