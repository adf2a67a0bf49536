import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAllowances } from '@/src/billing/EntitlementStore';
import { requestUpgrade } from '@/src/billing/UpgradeSheet';
import { Badge } from '@/src/components/Badge';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Notice } from '@/src/components/Notice';
import { Text } from '@/src/components/Text';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { useServices } from '@/src/services/ServicesContext';
import { spacing } from '@/src/theme/metrics';

import { ChannelMeter } from './ChannelMeter';
import { LiveWaveform } from './LiveWaveform';
import { formatDuration } from '../formatTake';
import { ProgressBar } from '../ProgressBar';
import { getTakeRecorder } from '../recorder/TakeRecorder';
import { useRecorderState } from '../recorder/useRecorderState';

const CHANNEL_NAMES = { 1: ['Mono'], 2: ['Left', 'Right'] };

/** The Record screen's content while a take is running. */
export function LiveTake(): ReactElement {
  const { levels } = getTakeRecorder(useServices());
  const isClipping = useStore(levels, ({ channels }) => channels.some((level) => level.isClipping));
  const channelCount = useRecorderState(({ format }) => format.channels);
  return (
    <View style={styles.content}>
      <ElapsedTime />
      <LiveWaveform>
        {isClipping && (
          <Notice tone="danger" message="Too loud. Move the phone away from the speakers." />
        )}
      </LiveWaveform>
      <Card style={styles.meters}>
        {CHANNEL_NAMES[channelCount].map((name, channelIndex) => (
          <ChannelMeter key={name} name={name} channelIndex={channelIndex} />
        ))}
      </Card>
    </View>
  );
}

function ElapsedTime(): ReactElement {
  const elapsedSec = useRecorderState((state) => state.elapsedSec);
  const isPaused = useRecorderState(({ status }) => status === 'paused');
  const { takeDurationSec } = useAllowances();
  const statusText = isPaused ? 'Paused' : 'Recording';
  useAnnouncement(statusText);
  return (
    <View>
      <View style={styles.status}>
        <Badge
          label={statusText}
          tone={isPaused ? 'warning' : 'danger'}
          icon={isPaused ? 'pause' : 'record'}
        />
      </View>
      <Text role="timer" variant="readout" isCentered isTabular>
        {formatDuration(elapsedSec)}
      </Text>
      {Number.isFinite(takeDurationSec) && (
        <>
          <ProgressBar
            label="Free take used"
            percent={Math.min(100, (100 * elapsedSec) / takeDurationSec)}
          />
          <View style={styles.limit}>
            <Text variant="subtitle" color="secondaryText">
              Stops at {formatDuration(takeDurationSec)}
            </Text>
            <Button
              variant="plain"
              label="Remove limit"
              onPress={() => void requestUpgrade('take-duration')}
              style={styles.upgrade}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
  status: { alignSelf: 'center' },
  limit: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  upgrade: { paddingHorizontal: 0 },
  meters: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
