import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';

// An explicit context, because the dev entry's project root does not contain app/.
const routeContext = require.context('../app', true, /\.tsx$/);

// AppShell hides the splash screen once the fonts, settings and entitlement are loaded.
void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
