import { useCallback, useSyncExternalStore } from 'react';

import { useIsScreenActive } from '@/src/audio/useIsScreenActive';
import { useAllowances } from '@/src/billing/EntitlementStore';
import { getRemainingCount } from '@/src/billing/freeLimits';
import { requestUpgrade } from '@/src/billing/UpgradeSheet';
import { useServices } from '@/src/services/ServicesContext';
import type { RecordStoreState } from '@/src/storage/RecordStore';
import { useRecords } from '@/src/storage/useRecords';

import { countSetsOnDate, getLocalDate, getQuizSetStore, type QuizSet } from './quizSets';

const DATE_POLL_INTERVAL_MS = 1000;

export type QuizHistory = RecordStoreState<QuizSet> & {
  /** Sets that may still be completed today; Infinity in the Full version. */
  remainingSetCount: number;
  reload: () => void;
};

/** Polls, because a timer set for midnight would miss a change of time zone or of the clock. */
function useLocalDate(): string {
  const isScreenActive = useIsScreenActive();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = isScreenActive ? setInterval(onChange, DATE_POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isScreenActive],
  );
  return useSyncExternalStore(subscribe, getLocalDate);
}

export function useQuizHistory(): QuizHistory {
  const history = useRecords(getQuizSetStore(useServices()));
  const { quizSetsPerDay } = useAllowances();
  const completedCount = countSetsOnDate(history.records, useLocalDate());
  return { ...history, remainingSetCount: getRemainingCount(quizSetsPerDay, completedCount) };
}

/** True when a set may start, after the upgrade sheet if today's free sets are used. */
export async function requestQuizSet({ remainingSetCount }: QuizHistory): Promise<boolean> {
  return remainingSetCount > 0 || requestUpgrade('quiz-sets');
}
