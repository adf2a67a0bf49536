import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useOutputRoute } from '@/src/audio/useOutputRoute';
import { useIsFull } from '@/src/billing/EntitlementStore';
import { FullVersionBenefits } from '@/src/billing/FullVersionBenefits';
import { PurchaseControls } from '@/src/billing/PurchaseControls';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { Pills } from '@/src/components/Pills';
import { Screen } from '@/src/components/Screen';
import { Section } from '@/src/components/Section';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactElement {
  const isFull = useIsFull();
  const route = useOutputRoute();
  const [appearance, setAppearance] = useUserSetting('appearance');

  return (
    <Screen kind="back" title="Settings">
      {isFull ? (
        <GroupedList title="Your version">
          <ListRow
            icon="checkCircle"
            iconColor="success"
            title="Full version"
            subtitle="Everything is unlocked, also offline."
          />
        </GroupedList>
      ) : (
        <Section title="Full version" footnote="One purchase. No subscription and no account.">
          <FullVersionBenefits />
        </Section>
      )}
      <PurchaseControls />

      <Section title="Appearance">
        <Pills
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
      </Section>

      <GroupedList title="Sound" footnote="With headphones, the Advanced quiz adds 63 and 125 Hz.">
        <ListRow
          icon="headphones"
          title="Headphones"
          subtitle={route.isHeadphones ? 'Connected' : 'Not connected'}
        />
      </GroupedList>

      <GroupedList>
        <ListRow icon="info" title="About Howlscout" onPress={() => router.navigate('/about')} />
      </GroupedList>
    </Screen>
  );
}
