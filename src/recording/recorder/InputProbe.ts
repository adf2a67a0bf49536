import { isDigitalSilence } from '@/src/audio/CaptureWatchdog';
import type { PcmBlock } from '@/src/audio/Microphone';

import type { WavFormat } from '../wav/wavFormat';

const PROBE_DURATION_SEC = 0.5;

/**
 * Finds what the microphone really delivers. A mono phone answers a request for two channels with
 * the same one twice, or with one that is silent.
 */
export class InputProbe {
  /** Resolves after half a second of signal. It stays pending for a dead microphone. */
  readonly format: Promise<WavFormat>;
  private resolveFormat!: (format: WavFormat) => void;
  private signalSec = 0;
  private isStereo = false;

  constructor() {
    this.format = new Promise((resolve) => (this.resolveFormat = resolve));
  }

  push({ channels, sampleRate }: PcmBlock): void {
    if (this.signalSec >= PROBE_DURATION_SEC || channels.every(isDigitalSilence)) return;
    this.isStereo ||= hasTwoDistinctChannels(channels);
    this.signalSec += channels[0]!.length / sampleRate;
    if (this.signalSec >= PROBE_DURATION_SEC) {
      this.resolveFormat({ channels: this.isStereo ? 2 : 1, sampleRate });
    }
  }
}

function hasTwoDistinctChannels([left, right]: readonly Float32Array[]): boolean {
  if (!left || !right || isDigitalSilence(left) || isDigitalSilence(right)) return false;
  return left.some((sample, index) => sample !== right[index]);
}
