import type { ComponentType, RefAttributes } from 'react';
import type { AudioProps, AudioTagHandle } from 'react-native-audio-api';

import type { AudioOutput } from '@/src/audio/AudioOutput';
import type { AudioRoute } from '@/src/audio/AudioRoute';
import type { Microphone } from '@/src/audio/Microphone';
import type { Billing, EntitlementCache } from '@/src/billing/Billing';
import type { Battery } from '@/src/recording/Battery';
import type { FileStore } from '@/src/storage/FileStore';
import type { KeyValueStore } from '@/src/storage/KeyValueStore';

/** Everything outside the app that a test or the dev entry has to replace. */
export type Services = {
  microphone: Microphone;
  audioOutput: AudioOutput;
  audioRoute: AudioRoute;
  /** The audio library's `<Audio>`, which streams a file from disk. */
  AudioTag: ComponentType<AudioProps & RefAttributes<AudioTagHandle>>;
  battery: Battery;
  billing: Billing;
  entitlementCache: EntitlementCache;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
};
