import type { PcmBlock } from './Microphone';

const TICK_INTERVAL_MS = 1000;
/** Counted in timer ticks, not elapsed time, so that a stalled JS thread is not a failure. */
const MAX_TICKS_WITHOUT_BLOCK = 4;
/** A working microphone always has self-noise; exact zeros mean the system has muted it. */
const MAX_DIGITAL_SILENCE_SEC = 4;

export function isDigitalSilence(samples: Float32Array): boolean {
  return samples.every((sample) => sample === 0);
}

/** Calls `onNoSignal` when blocks stop arriving or hold nothing but zeros. */
export class CaptureWatchdog {
  private ticksWithoutBlock = 0;
  private silenceSec = 0;
  private readonly timer: ReturnType<typeof setInterval>;

  constructor(
    isPaused: () => boolean,
    private readonly onNoSignal: () => void,
  ) {
    this.timer = setInterval(() => {
      this.ticksWithoutBlock = isPaused() ? 0 : this.ticksWithoutBlock + 1;
      if (this.ticksWithoutBlock >= MAX_TICKS_WITHOUT_BLOCK) onNoSignal();
    }, TICK_INTERVAL_MS);
  }

  inspectBlock({ channels, sampleRate }: PcmBlock): void {
    this.ticksWithoutBlock = 0;
    const isSilent = channels.every(isDigitalSilence);
    this.silenceSec = isSilent ? this.silenceSec + channels[0]!.length / sampleRate : 0;
    if (this.silenceSec >= MAX_DIGITAL_SILENCE_SEC) this.onNoSignal();
  }

  dispose(): void {
    clearInterval(this.timer);
  }
}
