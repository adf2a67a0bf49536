import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsFull } from '@/src/billing/EntitlementStore';
import { requestUpgrade } from '@/src/billing/UpgradeSheet';
import { Button } from '@/src/components/Button';
import { Notice } from '@/src/components/Notice';
import { useServices } from '@/src/services/ServicesContext';

import { getTakeRecorder } from '../recorder/TakeRecorder';
import { useRecorderState } from '../recorder/useRecorderState';
import { describeNotice } from '../stopMessages';

/** Stays until dismissed, because a take often ends while the phone is locked. */
export function StopNotice(): ReactElement | null {
  const recorder = getTakeRecorder(useServices());
  const notice = useRecorderState((state) => state.notice);
  const isFull = useIsFull();
  if (!notice) return null;
  const { message, tone } = describeNotice(notice);
  return (
    <View>
      <Notice message={message} tone={tone} />
      <View style={styles.buttons}>
        {notice === 'free-limit' && !isFull && (
          <Button
            variant="plain"
            label="Remove limit"
            onPress={() => void requestUpgrade('take-duration')}
          />
        )}
        <Button variant="plain" label="Dismiss" onPress={() => recorder.dismissNotice()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
