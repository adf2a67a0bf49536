import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/src/components/Button';
import { Notice } from '@/src/components/Notice';
import { useServices } from '@/src/services/ServicesContext';
import { spacing } from '@/src/theme/metrics';
import type { Tone } from '@/src/theme/palettes';

import { useIsFull } from './EntitlementStore';
import { getPurchaseFlow, type PurchaseStatus } from './PurchaseFlow';

const STATUS_NOTICES: Record<PurchaseStatus, { message: string; tone: Tone }> = {
  purchased: { message: 'Full version unlocked. Thank you!', tone: 'success' },
  'already-owned': {
    message: 'You already own the Full version. It is unlocked.',
    tone: 'success',
  },
  restored: { message: 'Full version restored.', tone: 'success' },
  cancelled: { message: 'Cancelled. You were not charged.', tone: 'accent' },
  pending: {
    message: 'Your purchase is waiting for approval. Full unlocks by itself once it goes through.',
    tone: 'accent',
  },
  'not-owned': { message: 'Nothing to restore on this store account.', tone: 'warning' },
  unreachable: { message: 'Store unreachable, try later', tone: 'danger' },
};

/** Buy and Restore Purchases with their outcome. `extraAction` stands beside Restore. */
export function PurchaseControls({ extraAction }: { extraAction?: ReactNode }): ReactElement {
  const flow = getPurchaseFlow(useServices());
  const { price, isLoadingPrice, runningAction, lastStatus } = useStore(flow.state);
  const isFull = useIsFull();
  const isSettledPending = isFull && lastStatus === 'pending';
  useEffect(() => void flow.prepareOffer(), [flow]);

  return (
    <View style={styles.controls}>
      {lastStatus && !isSettledPending && <Notice {...STATUS_NOTICES[lastStatus]} />}
      {!isFull && (
        <Button
          label={price ? `Get Full version · ${price}` : 'Get Full version'}
          isBusy={isLoadingPrice || runningAction === 'buy'}
          isDisabled={runningAction === 'restore'}
          onPress={() => void flow.buy()}
        />
      )}
      <View style={styles.secondaryActions}>
        <Button
          variant="plain"
          label="Restore Purchases"
          isBusy={runningAction === 'restore'}
          isDisabled={runningAction === 'buy'}
          onPress={() => void flow.restore()}
        />
        {extraAction}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
