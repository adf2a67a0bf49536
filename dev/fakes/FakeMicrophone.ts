import type {
  CaptureControl,
  CaptureFailure,
  CaptureListener,
  CaptureOptions,
  Microphone,
} from '@/src/audio/Microphone';

const BLOCK_FRAME_COUNT = 2048;

/** A microphone that delivers what `emit` is given. */
export class FakeMicrophone implements Microphone {
  /** A request turns `undetermined` into `granted`. */
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  permissionRequestCount = 0;
  hasExternalInput = false;
  isPausedBySystem = false;
  isStartFailing = false;
  sampleRate = 48000;
  /** Null while stopped. */
  capture: { options: CaptureOptions; listener: CaptureListener } | null = null;

  get isRunning(): boolean {
    return this.capture !== null;
  }

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.permission === 'granted');
  }

  requestPermission(): Promise<boolean> {
    this.permissionRequestCount++;
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.hasPermission();
  }

  isOverriddenByExternalInput(): Promise<boolean> {
    return Promise.resolve(this.hasExternalInput);
  }

  prepareBackgroundCapture(): Promise<void> {
    return Promise.resolve();
  }

  start(options: CaptureOptions, listener: CaptureListener): Promise<void> {
    if (this.capture) return Promise.reject(new Error('start was called while running.'));
    if (this.isStartFailing) return Promise.reject(new Error('isStartFailing is set.'));
    this.capture = { options, listener };
    return Promise.resolve();
  }

  async stop(onDrained?: () => Promise<void>): Promise<void> {
    this.capture = null;
    this.isPausedBySystem = false;
    await onDrained?.();
  }

  isPaused(): boolean {
    return this.isPausedBySystem;
  }

  resume(): void {
    this.isPausedBySystem = false;
  }

  /** Presses a button of Android's recording notification. */
  pressControl(control: CaptureControl): void {
    this.isPausedBySystem = control === 'pause';
    this.capture?.listener.onControl?.(control);
  }

  /** Delivers the samples in blocks. Without `right` it is a mono phone, which repeats `left`. */
  emit(left: Float32Array, right = left): void {
    for (let start = 0; start < left.length && this.capture; start += BLOCK_FRAME_COUNT) {
      const channels = [left, right]
        .slice(0, this.capture.options.channelCount)
        .map((samples) => samples.subarray(start, start + BLOCK_FRAME_COUNT));
      this.capture.listener.onBlock({ channels, sampleRate: this.sampleRate });
    }
  }

  fail(failure: CaptureFailure): void {
    this.capture?.listener.onFailure(failure);
  }
}
