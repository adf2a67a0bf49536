import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** The stack of one tab. Each Screen draws its own header. */
export function ScreenStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
