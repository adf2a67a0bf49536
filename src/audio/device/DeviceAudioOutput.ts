import { Mutex } from 'async-mutex';
import { AudioContext } from 'react-native-audio-api';

import type { AudioOutput, OutputLease } from '../AudioOutput';
import type { AudioSession } from './AudioSession';

/** Fixed, because iOS reports a Bluetooth headset's low rate as the preferred one. */
const OUTPUT_SAMPLE_RATE = 48000;

export class DeviceAudioOutput implements AudioOutput {
  /** Created on first use and never closed: each context starts its own worklet runtime. */
  private context: AudioContext | null = null;
  private leaseCount = 0;
  private isInterrupted = false;
  private readonly mutex = new Mutex();

  constructor(private readonly session: AudioSession) {}

  acquire(onInterrupted: () => void): Promise<OutputLease> {
    return this.mutex.runExclusive(async () => {
      const releaseSession = await this.session.acquire('playback', () => {
        this.isInterrupted = true;
        onInterrupted();
      });
      try {
        const context = (this.context ??= new AudioContext({ sampleRate: OUTPUT_SAMPLE_RATE }));
        // An interrupted context still reports that it runs, and then ignores resume().
        if (this.isInterrupted) await context.suspend();
        this.isInterrupted = false;
        await context.resume();
        this.leaseCount++;
        return { context, release: () => void this.release(context, releaseSession) };
      } catch (error) {
        await releaseSession();
        throw error;
      }
    });
  }

  private release(context: AudioContext, releaseSession: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.leaseCount--;
      if (this.leaseCount === 0) await context.suspend();
      await releaseSession();
    });
  }
}
