/** One or two channels of equal length, with samples from -1 to 1. */
export type PcmBlock = { channels: readonly Float32Array[]; sampleRate: number };

export type CaptureFailure = 'interrupted' | 'input-changed' | 'no-signal' | 'error';

/** What the user did in the system's recording notification. */
export type CaptureControl = 'pause' | 'resume' | 'stop';

export type CaptureListener = {
  onBlock: (block: PcmBlock) => void;
  /** No block follows a failure. */
  onFailure: (failure: CaptureFailure) => void;
  onControl?: (control: CaptureControl) => void;
};

export type CaptureOptions = {
  /** One channel is unprocessed. Two are whatever the phone delivers, possibly mono twice. */
  channelCount: 1 | 2;
  /** Keeps capturing with the screen locked. Call `prepareBackgroundCapture` first. */
  continuesInBackground?: boolean;
};

export interface Microphone {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt where the system still allows one. */
  requestPermission(): Promise<boolean>;
  /** True when a plugged-in microphone would be used in place of the built-in one. */
  isOverriddenByExternalInput(): Promise<boolean>;
  /** Asks to show the notification that Android attaches to background capture. */
  prepareBackgroundCapture(): Promise<void>;
  /** Call `stop` afterwards, also after a rejection or a failure. */
  start(options: CaptureOptions, listener: CaptureListener): Promise<void>;
  /**
   * Delivers the blocks captured so far, awaits `onDrained`, and only then gives up the audio
   * session, which is what keeps the app running while the screen is locked.
   */
  stop(onDrained?: () => Promise<void>): Promise<void>;
  /** True while the system has paused capture on the user's request. */
  isPaused(): boolean;
  resume(): void;
}
