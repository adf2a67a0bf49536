import type { ReactElement } from 'react';

import { Button } from '@/src/components/Button';
import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { useServices } from '@/src/services/ServicesContext';

import { getTakeRecorder } from '../recorder/TakeRecorder';

export function TakesUnavailable({ status }: { status: 'loading' | 'failed' }): ReactElement {
  const recorder = getTakeRecorder(useServices());
  if (status === 'loading') return <LoadingState />;
  // After another failure the status stays `failed`.
  const retry = (): void => void recorder.recover().catch(() => {});
  return (
    <EmptyState
      icon="error"
      title="Could not load your takes"
      message="They are still on this phone."
    >
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  );
}
