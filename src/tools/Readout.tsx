import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/src/components/Text';
import { spacing } from '@/src/theme/metrics';
import type { ColorRole } from '@/src/theme/palettes';

type ReadoutProps = {
  value: string;
  /** A unit or an octave, drawn small after the value. */
  suffix?: string;
  /** An accidental, drawn small above the suffix. */
  superscript?: string;
  accessibilityLabel: string;
  color?: ColorRole;
  /** Uses the largest numerals where the window has room for them. */
  isLarge?: boolean;
};

const MIN_LARGE_WINDOW = { width: 360, height: 700 };

export function Readout({
  value,
  suffix,
  superscript,
  accessibilityLabel,
  color,
  isLarge,
}: ReadoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isDisplay = isLarge && width >= MIN_LARGE_WINDOW.width && height >= MIN_LARGE_WINDOW.height;
  const smallTextProps = {
    variant: isDisplay ? 'timer' : 'heading',
    weight: 'light',
    maxFontSizeMultiplier: 1.2,
  } as const;
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      <Text variant={isDisplay ? 'display' : 'readout'} color={color} isTabular>
        {value}
      </Text>
      {suffix && (
        <View>
          <Text {...smallTextProps} color="secondaryText">
            {suffix}
          </Text>
          {superscript && (
            <Text {...smallTextProps} color={color} style={styles.superscript}>
              {superscript}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: spacing.xs },
  superscript: { position: 'absolute', bottom: '130%', transform: [{ scale: 1.4 }] },
});
