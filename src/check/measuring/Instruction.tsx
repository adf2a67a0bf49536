import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/Text';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { spacing } from '@/src/theme/metrics';

import { useIsCompactHeight } from './useIsCompactHeight';

export type InstructionProps = { title: string; message: string };

export function Instruction({ title, message }: InstructionProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.instruction}>
      <Text role="heading" variant={useIsCompactHeight() ? 'heading' : 'title'} isCentered>
        {title}
      </Text>
      <Text variant="message" color="secondaryText" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  instruction: { gap: spacing.xs, maxWidth: 320, alignSelf: 'center' },
});
