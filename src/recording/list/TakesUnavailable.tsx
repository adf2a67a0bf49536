import type { ReactElement } from 'react';

import { RecordsUnavailable } from '@/src/components/RecordsBoundary';
import { useServices } from '@/src/services/ServicesContext';

import { getTakeRecorder } from '../recorder/TakeRecorder';

export function TakesUnavailable({ status }: { status: 'loading' | 'failed' }): ReactElement {
  const recorder = getTakeRecorder(useServices());
  // After another failure the status stays `failed`.
  const retry = (): void => void recorder.recover().catch(() => {});
  return <RecordsUnavailable status={status} onRetry={retry} />;
}
