import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { EmptyState } from '@/src/components/EmptyState';
import { RecordsBoundary } from '@/src/components/RecordsBoundary';
import { Screen } from '@/src/components/Screen';
import { useServices } from '@/src/services/ServicesContext';
import { useRecords } from '@/src/storage/useRecords';

import type { CheckResult } from '../result/checkResult';
import { getResultStore } from '../result/resultStore';

type RouteResultProps = { title: string; children: (result: CheckResult) => ReactElement };

/** Renders `children` for the result that the route's `id` names, or a screen that says why not. */
export function RouteResult({ title, children }: RouteResultProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const results = useRecords(getResultStore(useServices()));
  const result = results.records.find((record) => record.id === id);
  // The key drops the screen's state when the router reuses it for another id.
  if (result) return <Fragment key={id}>{children(result)}</Fragment>;
  return (
    <Screen kind="back" title={title}>
      <RecordsBoundary state={results} noun="result">
        <EmptyState
          icon="history"
          title="Result deleted"
          message="It is no longer on this phone. Go back to see the others."
        />
      </RecordsBoundary>
    </Screen>
  );
}
