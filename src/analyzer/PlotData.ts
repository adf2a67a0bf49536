import { createSilentLevelsDb, SpectrumTrace } from '@/src/audio-ui/SpectrumTrace';
import { SILENCE_DB } from '@/src/dsp/decibels';
import type { Spectrum } from '@/src/dsp/spectrum/Spectrum';

import { Waterfall } from './Waterfall';

/** Everything that is drawn from each frame. It takes in every frame, drawn or not. */
export class PlotData {
  readonly trace = new SpectrumTrace();
  readonly peakLevelsDb = createSilentLevelsDb();
  readonly waterfall = new Waterfall();

  addFrame(spectrum: Spectrum): void {
    const { trace, peakLevelsDb } = this;
    trace.update(spectrum);
    const { frameLevelsDb } = trace;
    for (let index = 0; index < frameLevelsDb.length; index++) {
      if (frameLevelsDb[index]! > peakLevelsDb[index]!) peakLevelsDb[index] = frameLevelsDb[index]!;
    }
    this.waterfall.addRow(frameLevelsDb);
  }

  resetPeakHold(): void {
    this.peakLevelsDb.fill(SILENCE_DB);
  }
}
