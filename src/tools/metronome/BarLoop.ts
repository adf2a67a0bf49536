import type { AudioBufferSourceNode, AudioNode, BaseAudioContext } from 'react-native-audio-api';

import { createLoopNode } from '@/src/audio/createLoopNode';

import { getBeatFrameCount, isAccentedBeat, writeBar, type ClickPattern } from './clicks';

/** `index` is 0 on the first beat of a bar. `timeSec` is on the audio clock. */
export type Beat = { index: number; timeSec: number; isAccented: boolean };

/** One rendered bar that the audio engine repeats, so no timer takes part in the clicks. */
export class BarLoop {
  private readonly node: AudioBufferSourceNode;
  private readonly beatDurationSec: number;
  private startTimeSec = 0;
  private firstBeatIndex = 0;

  constructor(
    context: BaseAudioContext,
    output: AudioNode,
    readonly pattern: ClickPattern,
  ) {
    const { sampleRate } = context;
    const beatFrameCount = getBeatFrameCount(pattern.bpm, sampleRate);
    const buffer = context.createBuffer(1, pattern.beatsPerBar * beatFrameCount, sampleRate);
    writeBar(buffer.getChannelData(0), pattern, sampleRate);
    this.beatDurationSec = beatFrameCount / sampleRate;
    this.node = createLoopNode(context, buffer);
    this.node.connect(output);
  }

  /** Starts on beat `beatIndex`, or on the first beat if the bar is shorter than that. */
  start(timeSec: number, beatIndex: number): void {
    this.startTimeSec = timeSec;
    this.firstBeatIndex = beatIndex < this.pattern.beatsPerBar ? beatIndex : 0;
    this.node.start(timeSec, this.firstBeatIndex * this.beatDurationSec);
  }

  stop(timeSec: number): void {
    this.node.stop(timeSec);
  }

  /** The latest beat at or before `timeSec`, or null before the first. */
  findLatestBeat(timeSec: number): Beat | null {
    const beatCount = this.countBeatsUntil(timeSec);
    return beatCount === 0 ? null : this.getBeat(beatCount - 1);
  }

  findNextBeat(timeSec: number): Beat {
    return this.getBeat(this.countBeatsUntil(timeSec));
  }

  private countBeatsUntil(timeSec: number): number {
    return Math.max(0, Math.floor((timeSec - this.startTimeSec) / this.beatDurationSec) + 1);
  }

  private getBeat(beatsSinceStart: number): Beat {
    const index = (this.firstBeatIndex + beatsSinceStart) % this.pattern.beatsPerBar;
    return {
      index,
      timeSec: this.startTimeSec + beatsSinceStart * this.beatDurationSec,
      isAccented: isAccentedBeat(this.pattern, index),
    };
  }
}
