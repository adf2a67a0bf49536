import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/src/AppRoot';

import { prepareBrowser } from './browser/prepareBrowser';
import { createBrowserServices, createPhoneDevServices, type DevServices } from './DevServices';
import { DevPanel } from './panel/DevPanel';

function registerApp(services: DevServices): void {
  registerRootComponent(() => (
    <>
      <AppRoot services={services} />
      <DevPanel services={services} />
    </>
  ));
}

if (Platform.OS === 'web') {
  const devServices = createBrowserServices();
  // Browser tests and screenshots steer the stand-ins through this global.
  Object.assign(globalThis, { devServices });
  void Promise.all([prepareBrowser(), devServices.fileStore.restore()]).then(() =>
    registerApp(devServices),
  );
} else {
  registerApp(createPhoneDevServices());
}
