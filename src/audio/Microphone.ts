/** One or two channels of equal length, with samples from -1 to 1. */
export type PcmBlock = { channels: readonly Float32Array[]; sampleRate: number };

export type CaptureFailure = 'interrupted' | 'input-changed' | 'no-signal' | 'error';

export type CaptureListener = {
  onBlock: (block: PcmBlock) => void;
  /** No block follows a failure. */
  onFailure: (failure: CaptureFailure) => void;
};

export type CaptureOptions = {
  /** One channel is unprocessed. Two are whatever the phone delivers, possibly mono twice. */
  channelCount: 1 | 2;
};

export interface Microphone {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt where the system still allows one. */
  requestPermission(): Promise<boolean>;
  /** True when a plugged-in microphone would be used in place of the built-in one. */
  isOverriddenByExternalInput(): Promise<boolean>;
  /** Call `stop` afterwards, also after a rejection or a failure. */
  start(options: CaptureOptions, listener: CaptureListener): Promise<void>;
  /** Resolves once the blocks captured so far have been delivered. */
  stop(): Promise<void>;
  /** True while the system has paused capture on the user's request. */
  isPaused(): boolean;
}
