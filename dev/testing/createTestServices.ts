import type { Services } from '@/src/services/Services';

import { FakeBilling } from '../billing.fake';
import { createOfflineAudio, type OfflineAudio } from './offlineAudio';
import { createEntitlementCache } from '../fakes/createEntitlementCache';
import { FakeAudioOutput } from '../fakes/FakeAudioOutput';
import { FakeAudioRoute } from '../fakes/FakeAudioRoute';
import { FakeAudioTag } from '../fakes/FakeAudioTag';
import { FakeBattery } from '../fakes/FakeBattery';
import { FakeMicrophone } from '../fakes/FakeMicrophone';
import { MemoryFileStore } from '../fakes/MemoryFileStore';
import { MemoryKeyValueStore } from '../fakes/MemoryKeyValueStore';

export type TestServices = Services & {
  microphone: FakeMicrophone;
  audioOutput: FakeAudioOutput;
  audioRoute: FakeAudioRoute;
  /** State and controls of the mounted `AudioTag`. */
  audioTag: FakeAudioTag;
  battery: FakeBattery;
  billing: FakeBilling;
  fileStore: MemoryFileStore;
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
  const audioTag = new FakeAudioTag();
  return {
    microphone: new FakeMicrophone(),
    audioOutput: new FakeAudioOutput(() => {
      const sound = createOfflineAudio(PLAYED_SOUND_DURATION_SEC);
      playedSounds.push(sound);
      return Promise.resolve(sound.context);
    }),
    audioRoute: new FakeAudioRoute(),
    AudioTag: audioTag.Component,
    audioTag,
    battery: new FakeBattery(),
    billing,
    entitlementCache:
      restartOf?.entitlementCache ?? createEntitlementCache(new MemoryKeyValueStore()),
    fileStore: new MemoryFileStore(restartOf?.fileStore.files),
    keyValueStore: new MemoryKeyValueStore(restartOf?.keyValueStore.entries),
    playedSounds,
  };
}
