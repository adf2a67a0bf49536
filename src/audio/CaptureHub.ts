import { Mutex } from 'async-mutex';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { memoizeByServices } from '@/src/services/memoizeByServices';
import { useServices } from '@/src/services/ServicesContext';

import { CaptureWatchdog } from './CaptureWatchdog';
import type {
  CaptureFailure,
  CaptureListener,
  CaptureOptions,
  Microphone,
  PcmBlock,
} from './Microphone';

const ANALYSIS_OPTIONS: CaptureOptions = { channelCount: 1 };

export type TakeListener = CaptureListener & {
  /** Runs after the last block, while the app still holds the audio session. */
  onDrained?: () => Promise<void>;
};

type Capture = { options: CaptureOptions; takeListener?: TakeListener };
type RunningCapture = Capture & { watchdog: CaptureWatchdog; hasFailed: boolean };

/**
 * Shares the one microphone. Listening screens come and go; a take fixes the capture options for
 * as long as it runs, and listening screens then receive its blocks.
 */
export class CaptureHub {
  readonly isTakeRunning = createStore<boolean>(() => false);
  private readonly mutex = new Mutex();
  private readonly screenListeners = new Set<CaptureListener>();
  private take: Capture | null = null;
  private running: RunningCapture | null = null;

  constructor(private readonly microphone: Microphone) {}

  /** Delivers blocks until the returned function is called or a failure is reported. */
  listen(listener: CaptureListener): () => void {
    this.screenListeners.add(listener);
    void this.reconcile();
    return () => {
      this.screenListeners.delete(listener);
      void this.reconcile();
    };
  }

  /** A failure to start is reported to `listener`. Call `stopTake` afterwards in every case. */
  startTake(options: CaptureOptions, listener: TakeListener): Promise<void> {
    this.take = { options: { ...options }, takeListener: listener };
    this.isTakeRunning.setState(true);
    return this.reconcile();
  }

  /** Resolves after the take's listener has received every captured block. */
  async stopTake(): Promise<void> {
    this.take = null;
    await this.reconcile();
    this.isTakeRunning.setState(this.take !== null);
  }

  private getRequiredCapture(): Capture | null {
    if (this.take) return this.take;
    if (this.screenListeners.size === 0) return null;
    return { options: ANALYSIS_OPTIONS };
  }

  /** Stops and starts the microphone until it matches what is required now. */
  private reconcile(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { running } = this;
      if (
        running &&
        (running.hasFailed || running.options !== this.getRequiredCapture()?.options)
      ) {
        running.watchdog.dispose();
        // A microphone that fails to stop has already stopped delivering.
        await this.microphone.stop(running.takeListener?.onDrained).catch(() => {});
        this.running = null;
      }
      const required = this.getRequiredCapture();
      if (required && !this.running) await this.startCapture(required);
    });
  }

  private async startCapture(required: Capture): Promise<void> {
    const onFailure = (failure: CaptureFailure): void => this.reportFailure(capture, failure);
    const onBlock = (block: PcmBlock): void => {
      if (capture.hasFailed) return;
      capture.takeListener?.onBlock(block);
      this.screenListeners.forEach((listener) => listener.onBlock(block));
      capture.watchdog.inspectBlock(block);
    };
    const watchdog = new CaptureWatchdog(
      () => this.microphone.isPaused(),
      () => onFailure('no-signal'),
    );
    const capture: RunningCapture = { ...required, watchdog, hasFailed: false };
    this.running = capture;
    await this.microphone
      .start(capture.options, { onBlock, onFailure, onControl: capture.takeListener?.onControl })
      .catch(() => onFailure('error'));
  }

  private reportFailure(capture: RunningCapture, failure: CaptureFailure): void {
    if (capture.hasFailed) return;
    capture.hasFailed = true;
    const listeners = [capture.takeListener, ...this.screenListeners];
    this.screenListeners.clear();
    if (this.take?.options === capture.options) this.take = null;
    listeners.forEach((listener) => listener?.onFailure(failure));
    void this.reconcile();
  }
}

export const getCaptureHub = memoizeByServices(({ microphone }) => new CaptureHub(microphone));

/** Check, voice registration and generated sound are unavailable while this is true. */
export function useIsTakeRunning(): boolean {
  return useStore(getCaptureHub(useServices()).isTakeRunning);
}
