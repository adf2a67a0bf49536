import type { BaseAudioContext } from 'react-native-audio-api';

import type { AudioOutput, OutputLease } from '@/src/audio/AudioOutput';

/** Leases whatever context `getContext` returns: Web Audio in a browser, an offline one in tests. */
export class FakeAudioOutput implements AudioOutput {
  private readonly leases = new Set<{ onInterrupted: () => void }>();

  constructor(private readonly getContext: () => Promise<BaseAudioContext>) {}

  get leaseCount(): number {
    return this.leases.size;
  }

  async acquire(onInterrupted: () => void): Promise<OutputLease> {
    const context = await this.getContext();
    const lease = { onInterrupted };
    this.leases.add(lease);
    return { context, release: () => this.leases.delete(lease) };
  }

  interrupt(): void {
    [...this.leases].forEach((lease) => lease.onInterrupted());
  }
}
