import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/src/theme/metrics';

import { HeaderButton } from './HeaderButton';
import { Text } from './Text';

export type ScreenHeaderProps = {
  title: string;
  /** `tab`: large title and the Settings gear. `back` and `close`: centred title and that button. */
  kind: 'tab' | 'back' | 'close';
  /** HeaderButtons for the right side. */
  actions?: ReactNode;
};

/** Goes back, or to the first tab when a link opened this screen directly. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function SettingsButton(): ReactElement {
  return (
    <HeaderButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
  );
}

export function ScreenHeader({ title, kind, actions }: ScreenHeaderProps): ReactElement {
  if (kind === 'tab') {
    return (
      <View style={styles.header}>
        <Text role="heading" variant="largeTitle" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {actions}
        <SettingsButton />
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <HeaderButton icon={kind} label={kind === 'back' ? 'Back' : 'Close'} onPress={leaveScreen} />
      <Text role="heading" variant="headline" isCentered numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm, minWidth: MIN_TOUCH_SIZE },
});
