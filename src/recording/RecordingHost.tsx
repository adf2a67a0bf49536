import { useEffect } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/src/components/toast';
import { useKeepAwakeWhile } from '@/src/components/useKeepAwakeWhile';
import { useServices } from '@/src/services/ServicesContext';

import { getTakeNormalizer } from './normalize/TakeNormalizer';
import { getTakeRecorder } from './recorder/TakeRecorder';
import { useIsTakeOpen } from './recorder/useRecorderState';
import { describeNotice } from './stopMessages';

/** What recording does on every screen: repair at launch, keep the screen on, report a stop. */
export function RecordingHost(): null {
  const services = useServices();
  const isNormalizing = useStore(
    getTakeNormalizer(services).progress,
    (progress) => progress !== null,
  );
  useKeepAwakeWhile(useIsTakeOpen() || isNormalizing);

  useEffect(() => {
    const recorder = getTakeRecorder(services);
    // The Record screen shows a failure through the store's status.
    recorder.recover().catch(() => {});
    return recorder.state.subscribe(({ notice }, previousState) => {
      if (!notice || notice === previousState.notice) return;
      const { title, tone } = describeNotice(notice);
      showToast(title, tone);
    });
  }, [services]);

  return null;
}
