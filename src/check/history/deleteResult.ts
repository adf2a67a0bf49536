import { getEntitlementStore } from '@/src/billing/EntitlementStore';
import { confirmAction } from '@/src/components/dialog/confirmAction';
import { showToast } from '@/src/components/toast';
import type { Services } from '@/src/services/Services';

import { getResultStore } from '../result/resultStore';
import { DELETE_FAILURE_MESSAGE } from '../storageMessages';

/** Asks first. Resolves with true once the result is deleted. */
export async function deleteResult(services: Services, resultId: string): Promise<boolean> {
  const isLimited = getEntitlementStore(services).getAllowances().resultCount !== Infinity;
  const isConfirmed = await confirmAction({
    title: 'Delete this result?',
    message: `This cannot be undone.${isLimited ? ' Deleting does not give a free save back.' : ''}`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  try {
    await getResultStore(services).remove(resultId);
    return true;
  } catch {
    showToast(DELETE_FAILURE_MESSAGE, 'danger');
    return false;
  }
}
