import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { LevelMeter } from '@/src/audio-ui/LevelMeter';
import { Text } from '@/src/components/Text';
import { SILENCE_DB } from '@/src/dsp/decibels';
import { useServices } from '@/src/services/ServicesContext';
import { spacing } from '@/src/theme/metrics';

import { useLevels } from './useLevels';
import { getTakeRecorder } from '../recorder/TakeRecorder';

type ChannelMeterProps = { name: string; channelIndex: number };

export function ChannelMeter({ name, channelIndex }: ChannelMeterProps): ReactElement {
  const { levels } = getTakeRecorder(useServices());
  const isClipping = useStore(levels, ({ channels }) => channels[channelIndex]?.isClipping);
  const levelDbfs = useSharedValue(SILENCE_DB);
  useLevels(({ channels }) => levelDbfs.set(channels[channelIndex]?.levelDbfs ?? SILENCE_DB));

  return (
    <View style={styles.row}>
      <Text
        aria-hidden
        variant="label"
        color="secondaryText"
        maxFontSizeMultiplier={1.2}
        style={styles.initial}
      >
        {name[0]}
      </Text>
      <LevelMeter label={`${name} level${isClipping ? ', clipping' : ''}`} levelDbfs={levelDbfs} />
      <Text
        aria-hidden
        variant="label"
        color={isClipping ? 'danger' : 'secondaryText'}
        maxFontSizeMultiplier={1.2}
        style={styles.state}
      >
        {isClipping ? 'Clip' : 'OK'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  initial: { width: 16 },
  state: { width: 34, textAlign: 'right' },
});
