import type { BaseAudioContext } from 'react-native-audio-api';

export type OutputLease = { context: BaseAudioContext; release: () => void };

export interface AudioOutput {
  /** Keeps the app's one audio context running until the lease is released. */
  acquire(onInterrupted: () => void): Promise<OutputLease>;
}
