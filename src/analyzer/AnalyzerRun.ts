import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { isSameTone } from '@/src/dsp/feedback/frequencyRange';
import { LiveAnalyzer } from '@/src/dsp/LiveAnalyzer';
import { HOP_SIZE } from '@/src/dsp/spectrum/SpectrumAnalyzer';

import { addOccurrence, type FeedbackLogEntry } from './feedbackLog';
import { PlotData } from './PlotData';
import { StrongBandTracker } from './StrongBandTracker';

/** What React renders. It changes when something happens, not with every frame. */
export type AnalyzerStatus = {
  /** The frequencies that feed back now, oldest first. */
  markersHz: readonly number[];
  /** The newest marker, which stays here after it has ended. */
  lastFeedbackHz: number | null;
  /** Latest occurrence first. */
  log: readonly FeedbackLogEntry[];
  strongBandHz: number | null;
  isClipping: boolean;
  /** 0 until the first block. */
  framesPerSecond: number;
};

/** Long enough to read the banner. */
const CLIPPING_HOLD_SEC = 3;

/** The Analyzer's findings from the time it is first opened, from microphone samples. */
export class AnalyzerRun {
  readonly status = createStore<AnalyzerStatus>(() => ({
    markersHz: [],
    lastFeedbackHz: null,
    log: [],
    strongBandHz: null,
    isClipping: false,
    framesPerSecond: 0,
  }));
  /** Changes each time that `plotData` has taken in a frame. */
  readonly frameCount = createStore<number>(() => 0);
  readonly plotData = new PlotData();

  private readonly strongBand = new StrongBandTracker();
  private analyzer: LiveAnalyzer | null = null;
  private sampleRate = 0;
  /** Duration of the samples so far. Holds count in it, so a stall does not change a result. */
  private timeSec = 0;
  private clippingEndSec = 0;
  private ownToneHz: number | null = null;

  push(samples: Float32Array, sampleRate: number): void {
    if (!this.analyzer || sampleRate !== this.sampleRate) {
      this.analyzer = new LiveAnalyzer(sampleRate);
      this.sampleRate = sampleRate;
      // Rows from before a gap would not be as old as the time marks say.
      this.plotData.waterfall.clear();
    }
    // One hop completes at most one frame, so none is overwritten before it is read.
    for (let offset = 0; offset < samples.length; offset += HOP_SIZE) {
      this.pushHop(this.analyzer, samples.subarray(offset, offset + HOP_SIZE));
    }
  }

  /** Call when listening stops. The log, the readout and the peak hold are kept. */
  suspend(): void {
    this.analyzer = null;
    this.clippingEndSec = 0;
    this.status.setState({ markersHz: [], isClipping: false });
  }

  /** The frequency that the app itself plays, which is never marked; null once it is silent. */
  setOwnToneHz(frequencyHz: number | null): void {
    this.ownToneHz = frequencyHz;
  }

  /** Feedback that is still sounding is logged again with the next frame. */
  clearLog(): void {
    this.status.setState({ log: [], markersHz: [], lastFeedbackHz: null });
  }

  private pushHop(analyzer: LiveAnalyzer, samples: Float32Array): void {
    const previousFrameCount = analyzer.frameCount;
    analyzer.setIgnoredToneHz(this.ownToneHz);
    analyzer.push(samples);
    this.timeSec += samples.length / this.sampleRate;
    if (analyzer.isClipping) this.clippingEndSec = this.timeSec + CLIPPING_HOLD_SEC;
    if (analyzer.frameCount === previousFrameCount) return;

    this.plotData.addFrame(analyzer.spectrum);
    this.strongBand.update(analyzer.spectrum);
    this.updateStatus(analyzer.markers.map((marker) => marker.frequencyHz));
    this.frameCount.setState((count) => count + 1);
  }

  private updateStatus(detectedHz: readonly number[]): void {
    const previous = this.status.getState();
    // A marker keeps its first estimate, so the readout does not flicker in its last digit.
    const continuingHz = previous.markersHz.filter((markerHz) =>
      detectedHz.some((hz) => isSameTone(hz, markerHz)),
    );
    const startedHz = detectedHz.filter(
      (hz) => !continuingHz.some((markerHz) => isSameTone(hz, markerHz)),
    );
    const markersHz = [...continuingHz, ...startedHz];
    const status: AnalyzerStatus = {
      markersHz: shallow(markersHz, previous.markersHz) ? previous.markersHz : markersHz,
      lastFeedbackHz: markersHz[markersHz.length - 1] ?? previous.lastFeedbackHz,
      log: startedHz.reduce((log, hz) => addOccurrence(log, hz, Date.now()), previous.log),
      strongBandHz: this.strongBand.centerHz,
      isClipping: this.timeSec < this.clippingEndSec,
      framesPerSecond: this.sampleRate / HOP_SIZE,
    };
    if (!shallow(status, previous)) this.status.setState(status);
  }
}
