import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Both calls reject when Android has no current activity, and then there is no screen to hold. */
function ignoreMissingActivity(): void {}

export function useKeepAwakeWhile(isActive: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isActive) return;
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
  }, [isActive, tag]);
}
