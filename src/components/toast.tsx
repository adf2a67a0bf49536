import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { MAX_CONTENT_WIDTH, radii, spacing } from '@/src/theme/metrics';
import type { Tone } from '@/src/theme/palettes';
import { createThemedStyles } from '@/src/theme/usePalette';

import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';

const BASE_DURATION_MS = 2000;
const READING_TIME_PER_CHARACTER_MS = 60;

export function showToast(message: string, tone: Tone = 'accent'): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone },
    visibilityTime: BASE_DURATION_MS + message.length * READING_TIME_PER_CHARACTER_MS,
  });
}

function ToastCard({ text1, props }: ToastConfigParams<{ tone: Tone }>): ReactElement {
  const styles = useStyles();
  return (
    // It covers the header's buttons, so a tap dismisses it.
    <Pressable role="alert" onPress={() => Toast.hide()} style={styles.card}>
      <Icon name={TONE_ICONS[props.tone]} color={props.tone} />
      <Text variant="message" weight="medium" style={styles.message}>
        {text1}
      </Text>
    </Pressable>
  );
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      topOffset={insets.top + spacing.sm}
      config={{ message: (params: ToastConfigParams<{ tone: Tone }>) => <ToastCard {...params} /> }}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: palette.grid,
    backgroundColor: palette.card,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1 },
}));
