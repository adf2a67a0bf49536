import AsyncStorage from '@react-native-async-storage/async-storage';
import { Audio, AudioContext } from 'react-native-audio-api';

import { createDeviceServices } from '@/src/services/createDeviceServices';
import type { Services } from '@/src/services/Services';

import { FakeBilling } from './billing.fake';
import { BrowserFileStore } from './browser/BrowserFileStore';
import { BrowserMicrophone } from './browser/BrowserMicrophone';
import { createEntitlementCache } from './fakes/createEntitlementCache';
import { DevMicrophone } from './fakes/DevMicrophone';
import { FakeAudioOutput } from './fakes/FakeAudioOutput';
import { FakeAudioRoute } from './fakes/FakeAudioRoute';
import { FakeBattery } from './fakes/FakeBattery';

export type DevServices = Services & { microphone: DevMicrophone; billing: FakeBilling };

export type BrowserServices = DevServices & {
  audioOutput: FakeAudioOutput;
  audioRoute: FakeAudioRoute;
  battery: FakeBattery;
  fileStore: BrowserFileStore;
};

export function createPhoneDevServices(): DevServices {
  const deviceServices = createDeviceServices();
  const microphone = new DevMicrophone(deviceServices.microphone);
  microphone.source = 'real';
  return {
    ...deviceServices,
    microphone,
    billing: new FakeBilling(),
    entitlementCache: createEntitlementCache(AsyncStorage),
  };
}

export function createBrowserServices(): BrowserServices {
  let context: AudioContext | undefined;
  return {
    microphone: new DevMicrophone(new BrowserMicrophone()),
    audioOutput: new FakeAudioOutput(async () => {
      context ??= new AudioContext({ sampleRate: 48000 });
      await context.resume();
      return context;
    }),
    audioRoute: new FakeAudioRoute(),
    AudioTag: Audio,
    battery: new FakeBattery(),
    billing: new FakeBilling(),
    entitlementCache: createEntitlementCache(AsyncStorage),
    fileStore: new BrowserFileStore(),
    keyValueStore: AsyncStorage,
  };
}
