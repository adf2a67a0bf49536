import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { createContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/usePalette';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type TabDefinition = { routeName: string; label: string; icon: IconName };

/** True below the tab navigator, whose bar already covers the bottom safe area. */
export const HasTabBarContext = createContext(false);

type TabBarProps = BottomTabBarProps & { tabs: readonly TabDefinition[] };

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName)!;
    // The tab's stack listens for this event and returns to its first screen when already selected.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== state.routes[state.index]) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'accent' : 'secondaryText';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(routeName)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={icon} size={24} color={color} />
              <Text variant="caption" weight="medium" color={color} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    backgroundColor: palette.page,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.hairline,
    paddingTop: 6,
    paddingHorizontal: spacing.sm,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tab: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 12,
  },
  selectedTab: { backgroundColor: palette.accentTint },
}));
