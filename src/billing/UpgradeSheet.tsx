import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { create } from 'zustand';

import { Button } from '@/src/components/Button';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { showToast } from '@/src/components/toast';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/usePalette';

import { useIsFull } from './EntitlementStore';
import type { FreeLimit } from './freeLimits';
import { FullVersionBenefits } from './FullVersionBenefits';
import { LIMIT_EXPLANATIONS } from './limitExplanations';
import { PurchaseControls } from './PurchaseControls';

type UpgradeRequest = { limit: FreeLimit; resolve: (isFull: boolean) => void };

const useUpgradeRequest = create<UpgradeRequest | null>(() => null);

/** Offers the Full version. Resolves with true once it is owned, so the caller can carry on. */
export function requestUpgrade(limit: FreeLimit): Promise<boolean> {
  if (useUpgradeRequest.getState()) return Promise.resolve(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useUpgradeRequest.setState({ limit, resolve }, true));
}

function finishRequest(isFull: boolean): void {
  useUpgradeRequest.getState()?.resolve(isFull);
  useUpgradeRequest.setState(null, true);
}

export function UpgradeSheetHost(): ReactElement | null {
  const request = useUpgradeRequest();
  const isFull = useIsFull();

  useEffect(() => () => finishRequest(false), []);
  useEffect(() => {
    if (!request || !isFull) return;
    showToast('Full version unlocked', 'success');
    finishRequest(true);
  }, [request, isFull]);

  return request && <UpgradeSheet limit={request.limit} onClose={() => finishRequest(false)} />;
}

type UpgradeSheetProps = { limit: FreeLimit; onClose: () => void };

function UpgradeSheet({ limit, onClose }: UpgradeSheetProps): ReactElement {
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);
  const { title, message } = LIMIT_EXPLANATIONS[limit];
  useEffect(() => sheetRef.current?.show(), []);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      defaultOverlayOpacity={0.55}
      containerStyle={styles.sheet}
      indicatorStyle={styles.grabber}
      onClose={onClose}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Icon name="unlock" size={52} />
          <Text role="heading" variant="heading" weight="bold" isCentered>
            {title}
          </Text>
          <Text variant="message" color="secondaryText" isCentered>
            {message} One purchase, no subscription.
          </Text>
        </View>
        <FullVersionBenefits />
        <PurchaseControls
          extraAction={<Button variant="plain" label="Not now" onPress={onClose} />}
        />
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = createThemedStyles((palette) => ({
  sheet: {
    maxWidth: MAX_CONTENT_WIDTH,
    backgroundColor: palette.card,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
  },
  grabber: { width: 36, height: 5, marginTop: spacing.sm, backgroundColor: palette.track },
  content: { gap: spacing.lg, padding: spacing.lg },
  heading: { alignItems: 'center', gap: spacing.sm },
}));
