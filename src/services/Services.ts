import type { AudioOutput } from '@/src/audio/AudioOutput';
import type { AudioRoute } from '@/src/audio/AudioRoute';
import type { Microphone } from '@/src/audio/Microphone';
import type { Billing, EntitlementCache } from '@/src/billing/Billing';
import type { KeyValueStore } from '@/src/storage/KeyValueStore';

/** Everything outside the app that a test or the dev entry has to replace. */
export type Services = {
  microphone: Microphone;
  audioOutput: AudioOutput;
  audioRoute: AudioRoute;
  billing: Billing;
  entitlementCache: EntitlementCache;
  keyValueStore: KeyValueStore;
};
