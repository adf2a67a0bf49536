import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/metrics';
import type { ColorRole } from '@/src/theme/palettes';
import { usePalette } from '@/src/theme/usePalette';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  iconColor?: ColorRole;
  /** Buttons. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  iconColor = 'secondaryText',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={56} color={iconColor} />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text variant="message" color="secondaryText" isCentered style={styles.measure}>
        {message}
      </Text>
      {children && <View style={[styles.measure, styles.actions]}>{children}</View>}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" size="large" color={palette.secondaryText} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  measure: { width: '100%', maxWidth: 300 },
  actions: { marginTop: spacing.md, gap: spacing.xs },
});
