import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/metrics';

import { Text } from '../Text';

type DialogBodyProps = {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Plain Buttons, the confirming one last. */
  actions: ReactNode;
};

export function DialogBody({ title, message, children, actions }: DialogBodyProps): ReactElement {
  return (
    <View style={styles.body}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {message && (
        <Text variant="message" color="secondaryText">
          {message}
        </Text>
      )}
      {children}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -spacing.md,
  },
});
