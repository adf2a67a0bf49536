import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { getEntitlementStore } from '@/src/billing/EntitlementStore';
import { useServices } from '@/src/services/ServicesContext';
import { getUserSettingsStore } from '@/src/storage/UserSettingsStore';
import { FONT_ASSETS } from '@/src/theme/typography';

/** Loads what the first frame depends on. A step that fails leaves its defaults in place. */
export function useLaunch(): { isReady: boolean } {
  const services = useServices();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const entitlement = getEntitlementStore(services);
    void Promise.allSettled([
      loadFonts(FONT_ASSETS),
      getUserSettingsStore(services).load(),
      entitlement.loadCache(),
    ]).then(() => {
      setIsReady(true);
      return entitlement.refreshFromStore();
    });
  }, [services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return { isReady };
}
