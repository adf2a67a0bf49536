import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { LevelMeter } from '@/src/audio-ui/LevelMeter';
import { Icon } from '@/src/components/Icon';
import { spacing } from '@/src/theme/metrics';

export function InputLevel({ levelDbfs }: { levelDbfs: SharedValue<number> }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="microphone" size={18} color="secondaryText" />
      <LevelMeter label="Microphone level" levelDbfs={levelDbfs} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
});
