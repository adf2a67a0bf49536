import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedList } from '@/src/components/GroupedList';
import { Icon } from '@/src/components/Icon';
import type { IconName } from '@/src/components/iconSymbols';
import { Text } from '@/src/components/Text';
import { spacing } from '@/src/theme/metrics';

const BENEFITS: readonly { icon: IconName; text: string }[] = [
  { icon: 'history', text: 'Unlimited results, compared by venue' },
  { icon: 'record', text: 'The whole show in one take' },
  { icon: 'train', text: 'Advanced quiz, unlimited sets' },
  { icon: 'genres', text: 'Four genres for A/B' },
];

export function FullVersionBenefits(): ReactElement {
  return (
    <GroupedList>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} />
          <Text variant="message" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
