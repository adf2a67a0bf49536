import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { memoizeByServices } from '@/src/services/memoizeByServices';
import { useServices } from '@/src/services/ServicesContext';

import { PHONE_SPEAKER_ROUTE, type OutputRoute } from './AudioRoute';
import { useIsScreenActive } from './useIsScreenActive';

/** Shared, so that a new screen starts from what the previous one knew. */
const getLastKnownRoute = memoizeByServices(() => createStore(() => PHONE_SPEAKER_ROUTE));

export function useOutputRoute(): OutputRoute {
  const services = useServices();
  const lastKnownRoute = getLastKnownRoute(services);
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (!isScreenActive) return;
    return services.audioRoute.subscribe((route) => lastKnownRoute.setState(route, true));
  }, [services, lastKnownRoute, isScreenActive]);
  return useStore(lastKnownRoute);
}
