import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { UpgradeSheetHost } from '@/src/billing/UpgradeSheet';
import { DialogHost } from '@/src/components/dialog/DialogHost';
import { showToast, ToastHost } from '@/src/components/toast';
import { useServices } from '@/src/services/ServicesContext';
import { getUserSettingsStore } from '@/src/storage/UserSettingsStore';

import { AppTheme } from './AppTheme';
import { useLaunch } from './useLaunch';

/** The providers and app-wide overlays around every screen. */
export function AppShell({ children }: PropsWithChildren): ReactElement | null {
  const { isReady } = useLaunch();
  const hasUnsavedSettings = useStore(getUserSettingsStore(useServices()).hasUnsavedChanges);

  useEffect(() => {
    if (hasUnsavedSettings) showToast('Could not save your settings. Is the phone full?', 'danger');
  }, [hasUnsavedSettings]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppTheme>
          <DialogHost>{children}</DialogHost>
          <UpgradeSheetHost />
          <ToastHost />
        </AppTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
