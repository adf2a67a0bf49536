import { router } from 'expo-router';

import { getEntitlementStore } from '@/src/billing/EntitlementStore';
import { requestUpgrade } from '@/src/billing/UpgradeSheet';
import type { Services } from '@/src/services/Services';

export const COMPARE_ACTION_LABEL = 'Compare with last time';

export async function openCompare(services: Services, resultId: string): Promise<void> {
  const { canCompare } = getEntitlementStore(services).getAllowances();
  if (canCompare || (await requestUpgrade('compare'))) router.navigate(`/compare/${resultId}`);
}
