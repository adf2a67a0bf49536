import { useEffect, useEffectEvent } from 'react';

import { useIsScreenActive } from '@/src/audio/useIsScreenActive';
import { useServices } from '@/src/services/ServicesContext';

import type { Levels } from '../recorder/LevelMonitor';
import { getTakeRecorder } from '../recorder/TakeRecorder';

/** Calls `onLevels` for each block of the running take, but only while the screen is visible. */
export function useLevels(onLevels: (levels: Levels, previousLevels: Levels) => void): void {
  const { levels } = getTakeRecorder(useServices());
  const isScreenActive = useIsScreenActive();
  const handleLevels = useEffectEvent(onLevels);
  useEffect(() => {
    if (isScreenActive)
      return levels.subscribe((current, previous) => handleLevels(current, previous));
  }, [levels, isScreenActive]);
}
