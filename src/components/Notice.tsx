import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/src/theme/metrics';
import type { Tone } from '@/src/theme/palettes';
import { usePalette } from '@/src/theme/usePalette';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = { message: string; tone?: Tone; icon?: IconName };

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'info',
  danger: 'error',
  warning: 'warning',
  success: 'checkCircle',
};

/** An inline banner that stays for as long as its cause does. */
export function Notice({
  message,
  tone = 'accent',
  icon = TONE_ICONS[tone],
}: NoticeProps): ReactElement {
  const palette = usePalette();
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: palette[`${tone}Tint`] }]}>
      <Icon name={icon} size={20} color={tone} />
      <Text variant="subtitle" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
});
