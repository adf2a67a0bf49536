import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/src/theme/metrics';
import type { TextVariant } from '@/src/theme/typography';
import { usePalette } from '@/src/theme/usePalette';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { Text } from './Text';
import { Touchable } from './Touchable';

type PillProps = {
  label: string;
  onPress: () => void;
  /** Read by screen readers where `label` is a symbol or an abbreviation. */
  accessibilityLabel?: string;
  role?: 'button' | 'radio';
  labelVariant?: TextVariant;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Pill({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  labelVariant = 'label',
  icon,
  isSelected = false,
  isDisabled,
  style,
}: PillProps): ReactElement {
  const palette = usePalette();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      {...(role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected })}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.pill,
        { backgroundColor: palette[isSelected ? 'accentFill' : 'field'] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text
        variant={labelVariant}
        color={color}
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export type PillOption<Value> = { value: Value } & Pick<
  PillProps,
  'label' | 'accessibilityLabel' | 'icon' | 'isDisabled'
>;

type PillsProps<Value> = {
  label: string;
  options: readonly PillOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Widths follow the labels, for a row too narrow to give each pill the longest one's. */
  isSizedByLabel?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A row of equal-width pills, of which one is selected. */
export function Pills<Value extends string | number | boolean>({
  label,
  options,
  value: selectedValue,
  onChange,
  isSizedByLabel,
  style,
}: PillsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {options.map(({ value, ...pillProps }) => (
        <Pill
          key={String(value)}
          {...pillProps}
          role="radio"
          isSelected={value === selectedValue}
          style={isSizedByLabel ? styles.labelWidth : styles.equalWidth}
          onPress={() => {
            void selectionAsync();
            onChange(value);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
