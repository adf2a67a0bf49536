import type { Services } from '@/src/services/Services';

import { FakeBilling } from '../billing.fake';
import { createOfflineAudio, type OfflineAudio } from './offlineAudio';
import { createEntitlementCache } from '../fakes/createEntitlementCache';
import { FakeAudioOutput } from '../fakes/FakeAudioOutput';
import { FakeAudioRoute } from '../fakes/FakeAudioRoute';
import { FakeMicrophone } from '../fakes/FakeMicrophone';
import { MemoryKeyValueStore } from '../fakes/MemoryKeyValueStore';

export type TestServices = Services & {
  microphone: FakeMicrophone;
  audioOutput: FakeAudioOutput;
  audioRoute: FakeAudioRoute;
  billing: FakeBilling;
  keyValueStore: MemoryKeyValueStore;
  /** One per sound that the app played, oldest first. Render one to measure that sound. */
  playedSounds: OfflineAudio[];
};

type TestServicesOptions = {
  isFull?: boolean;
  /** Restarts the app: the new services keep what these have stored. */
  restartOf?: TestServices;
};

const PLAYED_SOUND_DURATION_SEC = 4;

export function createTestServices({ isFull, restartOf }: TestServicesOptions = {}): TestServices {
  const billing = new FakeBilling();
  if (isFull) billing.completePurchase();
  const playedSounds: OfflineAudio[] = [];
  return {
    microphone: new FakeMicrophone(),
    audioOutput: new FakeAudioOutput(() => {
      const sound = createOfflineAudio(PLAYED_SOUND_DURATION_SEC);
      playedSounds.push(sound);
      return Promise.resolve(sound.context);
    }),
    audioRoute: new FakeAudioRoute(),
    billing,
    entitlementCache:
      restartOf?.entitlementCache ?? createEntitlementCache(new MemoryKeyValueStore()),
    keyValueStore: new MemoryKeyValueStore(restartOf?.keyValueStore.entries),
    playedSounds,
  };
}
