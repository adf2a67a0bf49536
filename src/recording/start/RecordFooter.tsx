import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsScreenActive } from '@/src/audio/useIsScreenActive';
import { useAllowances } from '@/src/billing/EntitlementStore';
import { getRemainingCount } from '@/src/billing/freeLimits';
import { formatCount } from '@/src/components/formatText';
import { Pill } from '@/src/components/Pills';
import { Text } from '@/src/components/Text';
import { useServices } from '@/src/services/ServicesContext';
import { useUserSetting } from '@/src/storage/UserSettingsStore';
import { radii, spacing } from '@/src/theme/metrics';

import { RecordButton } from './RecordButton';
import { isStereoProcessed } from './startDialogs';
import { formatChannels, formatDuration, formatRemainingTime } from '../formatTake';
import { getTakeRecorder } from '../recorder/TakeRecorder';
import { useRecorderState } from '../recorder/useRecorderState';
import { getRemainingSec } from '../takes/freeSpace';
import { getTakeLibrary } from '../takes/TakeLibrary';

/** The record button, with what the next take will be or what the running one is. */
export function RecordFooter(): ReactElement {
  const recorder = getTakeRecorder(useServices());
  const status = useRecorderState((state) => state.status);
  const isNextTake = status === 'idle' || status === 'starting';
  return (
    <>
      <View style={styles.controls}>
        <View style={styles.side} />
        <RecordButton />
        <View style={styles.side}>
          {status === 'idle' && <ChannelToggle />}
          {status === 'paused' && (
            <Pill label="Resume" isSelected onPress={() => recorder.resume()} style={styles.pill} />
          )}
        </View>
      </View>
      <View>{isNextTake ? <NextTakeCaptions /> : <RunningTakeCaption />}</View>
    </>
  );
}

function ChannelToggle(): ReactElement {
  const [prefersMono, setPrefersMono] = useUserSetting('prefersMonoRecording');
  const [microphoneChannels, setMicrophoneChannels] = useUserSetting('microphoneChannels');
  if (microphoneChannels === 'mono') {
    return (
      <Pill
        label="Try stereo"
        onPress={() => {
          setMicrophoneChannels('untested');
          setPrefersMono(false);
        }}
        style={styles.pill}
      />
    );
  }
  return (
    <Pill
      label={prefersMono ? 'Use stereo' : 'Use mono'}
      onPress={() => setPrefersMono(!prefersMono)}
      style={styles.pill}
    />
  );
}

function NextTakeCaptions(): ReactElement {
  const services = useServices();
  const { store } = getTakeLibrary(services);
  const { takeCount, takeDurationSec } = useAllowances();
  const remainingTakeCount = getRemainingCount(takeCount, useStore(store.createdCount));
  const [prefersMono] = useUserSetting('prefersMonoRecording');
  const [microphoneChannels] = useUserSetting('microphoneChannels');
  const channels = prefersMono || microphoneChannels === 'mono' ? 1 : 2;
  const remainingTime = useRemainingTime(channels);

  // Recording, deleting and other apps all change the free space.
  const isScreenActive = useIsScreenActive();
  const { records } = useStore(store.state);
  useEffect(
    () => getTakeRecorder(services).refreshFreeSpace(),
    [services, isScreenActive, records],
  );

  const modeText = {
    untested: prefersMono ? 'Mono' : 'Stereo if supported',
    stereo: formatChannels(channels),
    mono: 'Mono on this phone',
  }[microphoneChannels];
  return (
    <>
      <Caption text={`${modeText} · ${remainingTime}`} />
      {channels === 2 && isStereoProcessed() && (
        <Caption text="iPhone processes stereo. Mono is unprocessed." />
      )}
      {remainingTakeCount === 0 && <Caption text="No free takes left" />}
      {remainingTakeCount > 0 && Number.isFinite(remainingTakeCount) && (
        <Caption
          text={`${formatCount(remainingTakeCount, 'free take')} left, up to ${formatDuration(takeDurationSec)} long`}
        />
      )}
    </>
  );
}

function RunningTakeCaption(): ReactElement {
  const channels = useRecorderState(({ format }) => format.channels);
  return (
    <>
      <Caption text={`${formatChannels(channels)} · ${useRemainingTime(channels)}`} />
      <Caption text="Keeps recording with the screen locked" />
    </>
  );
}

function useRemainingTime(channels: 1 | 2): string {
  return useRecorderState(({ freeByteCount, format }) =>
    formatRemainingTime(getRemainingSec(freeByteCount, { ...format, channels })),
  );
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="subtitle" color="secondaryText" isCentered maxFontSizeMultiplier={1.4}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  side: { flex: 1, alignItems: 'center' },
  pill: { maxWidth: '100%', paddingHorizontal: spacing.md, borderRadius: radii.capsule },
});
