import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/src/theme/metrics';
import { textStyles } from '@/src/theme/typography';
import { createThemedStyles, usePalette } from '@/src/theme/usePalette';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type TextFieldProps = TextInputProps & { label: string; error?: string | null };

/** `label` is for screen readers; a Section or dialog title shows it. */
export function TextField({ label, error, style, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  useAnnouncement(error ?? null);
  return (
    <View style={styles.container}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.secondaryText}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {error && (
        <Text role="alert" variant="footnote" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { gap: 6 },
  input: {
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: palette.field,
    color: palette.text,
  },
  multiline: {
    minHeight: 96,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: palette.card,
    textAlignVertical: 'top',
  },
}));
