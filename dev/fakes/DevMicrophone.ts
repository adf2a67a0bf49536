import type { CaptureListener, CaptureOptions, Microphone } from '@/src/audio/Microphone';

import { FakeMicrophone } from './FakeMicrophone';
import { SimulatedStage } from '../stage/SimulatedStage';

const BLOCK_FRAME_COUNT = 2048;
const TICK_INTERVAL_MS = 10;
const RIGHT_CHANNEL_GAIN = 0.6;

/** Hears the simulated stage in real time, or hands over to `realMicrophone`. */
export class DevMicrophone extends FakeMicrophone {
  readonly stage = new SimulatedStage(this.sampleRate);
  /** Takes effect at the next start. */
  source: 'stage' | 'real' = 'stage';
  isStereo = true;
  private timer: ReturnType<typeof setInterval> | undefined;
  private isRealMicrophoneRunning = false;

  constructor(private readonly realMicrophone: Microphone) {
    super();
  }

  override hasPermission(): Promise<boolean> {
    return this.source === 'real' ? this.realMicrophone.hasPermission() : super.hasPermission();
  }

  override requestPermission(): Promise<boolean> {
    return this.source === 'real'
      ? this.realMicrophone.requestPermission()
      : super.requestPermission();
  }

  override isOverriddenByExternalInput(): Promise<boolean> {
    return this.source === 'real'
      ? this.realMicrophone.isOverriddenByExternalInput()
      : super.isOverriddenByExternalInput();
  }

  override async prepareBackgroundCapture(): Promise<void> {
    if (this.source === 'real') await this.realMicrophone.prepareBackgroundCapture();
  }

  override resume(): void {
    if (this.isRealMicrophoneRunning) this.realMicrophone.resume();
    super.resume();
  }

  override isPaused(): boolean {
    return this.isRealMicrophoneRunning ? this.realMicrophone.isPaused() : super.isPaused();
  }

  override async start(options: CaptureOptions, listener: CaptureListener): Promise<void> {
    await super.start(options, listener);
    this.isRealMicrophoneRunning = this.source === 'real';
    if (this.isRealMicrophoneRunning) return this.realMicrophone.start(options, listener);
    const blockDurationMs = (1000 * BLOCK_FRAME_COUNT) / this.sampleRate;
    let nextBlockTimeMs = performance.now();
    this.timer = setInterval(() => {
      // Like the native queue, it delivers every block that fell due during a stall.
      for (const nowMs = performance.now(); nextBlockTimeMs <= nowMs;) {
        nextBlockTimeMs += blockDurationMs;
        if (!this.isPausedBySystem) this.emitStageBlock();
      }
    }, TICK_INTERVAL_MS);
  }

  override async stop(onDrained?: () => Promise<void>): Promise<void> {
    clearInterval(this.timer);
    if (this.isRealMicrophoneRunning) await this.realMicrophone.stop(onDrained);
    await super.stop(this.isRealMicrophoneRunning ? undefined : onDrained);
    this.isRealMicrophoneRunning = false;
  }

  /** Delivers `durationSec` of the stage at once. */
  skipAhead(durationSec: number): void {
    const blockCount = Math.ceil((durationSec * this.sampleRate) / BLOCK_FRAME_COUNT);
    for (let index = 0; index < blockCount; index++) this.emitStageBlock();
  }

  private emitStageBlock(): void {
    const left = this.stage.render(BLOCK_FRAME_COUNT);
    const hasRightChannel = this.isStereo && this.capture?.options.channelCount === 2;
    this.emit(left, hasRightChannel ? left.map((sample) => sample * RIGHT_CHANNEL_GAIN) : left);
  }
}
