import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordingHost } from '@/src/recording/RecordingHost';
import { AppShell } from '@/src/shell/AppShell';

export { ErrorScreen as ErrorBoundary } from '@/src/shell/ErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
      <RecordingHost />
    </AppShell>
  );
}
