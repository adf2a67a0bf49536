import type { PcmBlock } from '@/src/audio/Microphone';
import { getNextMeterLevelDbfs } from '@/src/audio-ui/meterLevel';
import { ClippingDetector } from '@/src/dsp/ClippingDetector';
import { SILENCE_DB } from '@/src/dsp/decibels';
import { findPeak } from '@/src/dsp/findPeak';

export type ChannelLevel = { levelDbfs: number; isClipping: boolean };

export type Levels = {
  channels: readonly ChannelLevel[];
  /** Recent amplitudes from 0 to 1, oldest first. The array is replaced when a bar is added. */
  waveform: readonly number[];
};

export const NO_LEVELS: Levels = { channels: [], waveform: [] };

const CLIPPING_HOLD_SEC = 2;
const BLOCKS_PER_BAR = 2;
/** Fills the widest screen. */
const MAX_BAR_COUNT = 160;

class ChannelMonitor {
  private levelDbfs = SILENCE_DB;
  private secondsSinceClipping = Infinity;
  private readonly clippingDetector = new ClippingDetector();

  push(samples: Float32Array, sampleRate: number, peak: number): ChannelLevel {
    this.levelDbfs = getNextMeterLevelDbfs(this.levelDbfs, samples, sampleRate, peak);
    this.secondsSinceClipping += samples.length / sampleRate;
    if (this.clippingDetector.push(samples)) this.secondsSinceClipping = 0;
    return { levelDbfs: this.levelDbfs, isClipping: this.secondsSinceClipping < CLIPPING_HOLD_SEC };
  }
}

/** What the meters and the live waveform show. It only reads the samples. */
export class LevelMonitor {
  private readonly channelMonitors = [new ChannelMonitor(), new ChannelMonitor()];
  private waveform: readonly number[] = [];
  private blockCount = 0;
  private barPeak = 0;

  push({ channels, sampleRate }: PcmBlock): Levels {
    const levels = channels.map((samples, index) => {
      const peak = findPeak(samples);
      this.barPeak = Math.max(this.barPeak, peak);
      return this.channelMonitors[index]!.push(samples, sampleRate, peak);
    });
    if (++this.blockCount % BLOCKS_PER_BAR === 0) {
      this.waveform = [...this.waveform.slice(1 - MAX_BAR_COUNT), this.barPeak];
      this.barPeak = 0;
    }
    return { channels: levels, waveform: this.waveform };
  }
}
