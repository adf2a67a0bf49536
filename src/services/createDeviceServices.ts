import AsyncStorage from '@react-native-async-storage/async-storage';
import { Audio } from 'react-native-audio-api';

import { AudioSession } from '@/src/audio/device/AudioSession';
import { DeviceAudioOutput } from '@/src/audio/device/DeviceAudioOutput';
import { deviceAudioRoute } from '@/src/audio/device/deviceAudioRoute';
import { DeviceMicrophone } from '@/src/audio/device/DeviceMicrophone';
import { secureEntitlementCache } from '@/src/billing/secureEntitlementCache';
import { StoreBilling } from '@/src/billing/StoreBilling';
import { deviceBattery } from '@/src/recording/deviceBattery';
import { DeviceFileStore } from '@/src/storage/DeviceFileStore';

import type { Services } from './Services';

export function createDeviceServices(): Services {
  const audioSession = new AudioSession();
  return {
    microphone: new DeviceMicrophone(audioSession),
    audioOutput: new DeviceAudioOutput(audioSession),
    audioRoute: deviceAudioRoute,
    AudioTag: Audio,
    battery: deviceBattery,
    billing: new StoreBilling(),
    entitlementCache: secureEntitlementCache,
    fileStore: new DeviceFileStore(),
    keyValueStore: AsyncStorage,
  };
}
