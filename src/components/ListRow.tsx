import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/src/theme/metrics';
import type { ColorRole } from '@/src/theme/palettes';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Secondary text on the right, such as the current choice. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorRole;
  titleColor?: ColorRole;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  accessory?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

/** Above this system text size, a title and a value no longer fit side by side. */
const MAX_INLINE_VALUE_FONT_SCALE = 1.2;

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  titleColor,
  onPress,
  accessory = onPress && <Icon name="chevronRight" size={18} color="secondaryText" />,
  isDisabled,
}: ListRowProps): ReactElement {
  const isValueInline = useWindowDimensions().fontScale <= MAX_INLINE_VALUE_FONT_SCALE;
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.titles}>
        <Text color={titleColor}>{title}</Text>
        {value && !isValueInline && <Text color="secondaryText">{value}</Text>}
        {subtitle && (
          <Text variant="subtitle" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {value && isValueInline && (
        <Text color="secondaryText" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {accessory && <View>{accessory}</View>}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  titles: { flex: 1, paddingVertical: 9 },
  value: { maxWidth: '48%' },
});
