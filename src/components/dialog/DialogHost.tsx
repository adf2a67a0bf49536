import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { radii, spacing } from '@/src/theme/metrics';
import { FADE_DURATION_MS } from '@/src/theme/motion';
import { createThemedStyles } from '@/src/theme/usePalette';

import { GlassSurface } from '../GlassSurface';

type OpenDialog = {
  id: number;
  content: ReactElement;
  dismiss: () => void;
  isDismissedByScrim: boolean;
};

const useOpenDialog = create<OpenDialog | null>(() => null);
let nextDialogId = 0;

/** Shows one dialog. Resolves with what it passes to `close`, or with null when dismissed. */
export function openDialog<Result>(
  renderContent: (close: (result: Result | null) => void) => ReactElement,
  { isDismissedByScrim = true } = {},
): Promise<Result | null> {
  useOpenDialog.getState()?.dismiss();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = nextDialogId++;
    const close = (result: Result | null): void => {
      if (useOpenDialog.getState()?.id === id) useOpenDialog.setState(null, true);
      resolve(result);
    };
    const dismiss = (): void => close(null);
    useOpenDialog.setState(
      { id, content: renderContent(close), dismiss, isDismissedByScrim },
      true,
    );
  });
}

/**
 * Draws the open dialog over `children`. It is a view and not a native Modal, because iOS drops a
 * modal that is presented while another one is closing, as a menu followed by a confirmation does.
 */
export function DialogHost({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dialog = useOpenDialog();

  useEffect(() => () => useOpenDialog.getState()?.dismiss(), []);
  useEffect(() => {
    if (!dialog || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dialog.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [dialog]);

  return (
    <View style={styles.fill}>
      {/* Not collapsable, or hiding it would move the navigator to another native parent. */}
      <View collapsable={false} aria-hidden={dialog !== null} style={styles.fill}>
        {children}
      </View>
      {dialog && (
        <View style={StyleSheet.absoluteFill} onAccessibilityEscape={dialog.dismiss}>
          <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.scrim}>
            <Pressable
              aria-hidden
              onPress={dialog.isDismissedByScrim ? dialog.dismiss : undefined}
              style={styles.fill}
            />
          </Animated.View>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.center, { marginTop: insets.top, marginBottom: insets.bottom }]}
          >
            <GlassSurface key={dialog.id} role="dialog" aria-modal style={styles.card}>
              <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
                {dialog.content}
              </ScrollView>
            </GlassSurface>
          </KeyboardAvoidingView>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  card: {
    width: '88%',
    maxWidth: 340,
    flexShrink: 1,
    marginVertical: spacing.xl,
    borderRadius: radii.dialog,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
    overflow: 'hidden',
  },
}));
