import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/src/theme/metrics';
import type { Tone } from '@/src/theme/palettes';
import { usePalette } from '@/src/theme/usePalette';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { Text } from './Text';

type BadgeProps = { label: string; tone: Tone; icon?: IconName };

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text variant="footnote" weight="semibold" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});
