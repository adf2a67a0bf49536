import { useEffect, useState } from 'react';

import { useServices } from '@/src/services/ServicesContext';

import { PHONE_SPEAKER_ROUTE, type OutputRoute } from './AudioRoute';
import { useIsScreenActive } from './useIsScreenActive';

export function useOutputRoute(): OutputRoute {
  const { audioRoute } = useServices();
  const isScreenActive = useIsScreenActive();
  const [route, setRoute] = useState(PHONE_SPEAKER_ROUTE);
  useEffect(() => {
    if (isScreenActive) return audioRoute.subscribe(setRoute);
  }, [audioRoute, isScreenActive]);
  return route;
}
