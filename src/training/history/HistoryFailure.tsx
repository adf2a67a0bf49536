import type { ReactElement } from 'react';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';

export function HistoryFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon="error"
      title="Could not load your scores"
      message="Nothing was deleted. The quiz can start once they load."
    >
      <Button variant="secondary" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
