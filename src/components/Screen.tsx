import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_GUTTER, spacing } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/usePalette';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { HasTabBarContext } from './TabBar';

type ScreenProps = ScreenHeaderProps & {
  children: ReactNode;
  /** Stays at the bottom while the content scrolls; holds the primary action. */
  footer?: ReactNode;
  /** Set to false when the content scrolls by itself, as a FlashList does. */
  isScrollable?: boolean;
};

/** Leaves room under a focused field for its character count or error. */
const KEYBOARD_CLEARANCE = 64;

export function Screen({
  children,
  footer,
  isScrollable = true,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = use(HasTabBarContext) ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      <View style={styles.column}>
        <ScreenHeader {...headerProps} />
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.scrollContent]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.column, styles.fixedContent]}>{children}</View>
      )}
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_GUTTER,
  },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md },
  fixedContent: { flex: 1, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    // Fades the content that scrolls under the footer.
    boxShadow: `0 -8px 8px -2px ${palette.page}`,
  },
}));
