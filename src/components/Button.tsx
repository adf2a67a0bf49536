import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/src/theme/metrics';
import type { ColorRole } from '@/src/theme/palettes';
import { usePalette } from '@/src/theme/usePalette';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorRole; fill?: ColorRole }> = {
  primary: { content: 'onFill', fill: 'accentFill' },
  secondary: { content: 'text', fill: 'field' },
  plain: { content: 'accent' },
  destructive: { content: 'danger' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { content, fill } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, fill && [styles.capsule, { backgroundColor: palette[fill] }], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <Text weight={fill ? 'semibold' : 'medium'} color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  capsule: { minHeight: 54, borderRadius: radii.capsule },
  label: { flexShrink: 1 },
});
