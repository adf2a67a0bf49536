import AsyncStorage from '@react-native-async-storage/async-storage';

import { AudioSession } from '@/src/audio/device/AudioSession';
import { DeviceAudioOutput } from '@/src/audio/device/DeviceAudioOutput';
import { deviceAudioRoute } from '@/src/audio/device/deviceAudioRoute';
import { DeviceMicrophone } from '@/src/audio/device/DeviceMicrophone';
import { secureEntitlementCache } from '@/src/billing/secureEntitlementCache';
import { StoreBilling } from '@/src/billing/StoreBilling';

import type { Services } from './Services';

export function createDeviceServices(): Services {
  const audioSession = new AudioSession();
  return {
    microphone: new DeviceMicrophone(audioSession),
    audioOutput: new DeviceAudioOutput(audioSession),
    audioRoute: deviceAudioRoute,
    billing: new StoreBilling(),
    entitlementCache: secureEntitlementCache,
    keyValueStore: AsyncStorage,
  };
}
