import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState, LoadingState } from './EmptyState';
import { formatCount } from './formatText';
import { Notice } from './Notice';

type RecordsBoundaryProps = {
  /** What useRecords returns. */
  state: { status: 'loading' | 'ready' | 'failed'; unreadableCount: number; reload: () => void };
  /** Singular name of one record, as the user knows it. */
  noun: string;
  children: ReactNode;
};

type RecordsUnavailableProps = { status: 'loading' | 'failed'; onRetry: () => void };

export function RecordsUnavailable({ status, onRetry }: RecordsUnavailableProps): ReactElement {
  if (status === 'loading') return <LoadingState />;
  return (
    <EmptyState
      icon="storage"
      title="Could not load"
      message="The phone’s storage did not answer. Nothing has been deleted."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

/** Shows `children` once the records have loaded, and reports those that are unreadable. */
export function RecordsBoundary({ state, noun, children }: RecordsBoundaryProps): ReactElement {
  if (state.status !== 'ready')
    return <RecordsUnavailable status={state.status} onRetry={state.reload} />;
  return (
    <>
      {state.unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(state.unreadableCount, `saved ${noun}`)} could not be read.`}
        />
      )}
      {children}
    </>
  );
}
