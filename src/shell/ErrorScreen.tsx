import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { usePalette } from '@/src/theme/usePalette';

import { AppTheme } from './AppTheme';

/** Replaces the whole app after a render error. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(hideSplashScreen, []);
  return (
    <AppTheme>
      <ErrorMessage onRetry={() => void retry()} />
    </AppTheme>
  );
}

function ErrorMessage({ onRetry }: { onRetry: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <View style={{ flex: 1, backgroundColor: palette.page }}>
      <EmptyState
        icon="error"
        title="Something went wrong"
        message="Your saved results and takes are still on this phone, and a running take keeps recording."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}
