import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { HasTabBarContext, TabBar, type TabDefinition } from '@/src/components/TabBar';
import { TakeBar } from '@/src/recording/live/TakeBar';

const TABS: readonly TabDefinition[] = [
  { routeName: '(check)', label: 'Check', icon: 'microphone' },
  { routeName: 'analyze', label: 'Analyze', icon: 'analyze' },
  { routeName: 'record', label: 'Record', icon: 'record' },
  { routeName: 'train', label: 'Train', icon: 'train' },
  { routeName: 'tools', label: 'Tools', icon: 'tools' },
];

export default function TabsLayout(): ReactElement {
  return (
    <HasTabBarContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <>
            <TakeBar />
            <TabBar {...props} tabs={TABS} />
          </>
        )}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
