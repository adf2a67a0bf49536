import { useStore } from 'zustand';

import { useAllowances } from '@/src/billing/EntitlementStore';
import { FREE_RESULT_COUNT, getRemainingCount } from '@/src/billing/freeLimits';
import { formatCount } from '@/src/components/formatText';
import { useServices } from '@/src/services/ServicesContext';
import { useRecords } from '@/src/storage/useRecords';

import { getResultStore } from './resultStore';

/** "2 saves left · 3 free saves in total". Undefined in Full, and until the count is known. */
export function useRemainingSavesText(): string | undefined {
  const store = getResultStore(useServices());
  const { status } = useRecords(store);
  const remainingCount = getRemainingCount(
    useAllowances().resultCount,
    useStore(store.createdCount),
  );
  if (status !== 'ready' || remainingCount === Infinity) return undefined;
  const remainder = remainingCount === 0 ? 'No saves' : formatCount(remainingCount, 'save');
  return `${remainder} left · ${FREE_RESULT_COUNT} free saves in total`;
}
