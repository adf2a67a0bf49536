import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '@/src/theme/palettes';
import {
  fontFamilies,
  textStyles,
  type FontWeight,
  type TextVariant,
} from '@/src/theme/typography';
import { usePalette } from '@/src/theme/usePalette';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Equal-width digits, for numbers that change in place. */
  isTabular?: boolean;
};

/** System text size scales text up to twice its size, but not past this many points. */
const MAX_SCALED_FONT_SIZE = 40;

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isTabular,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const palette = usePalette();
  const variantStyle = textStyles[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(
        1,
        Math.min(2, MAX_SCALED_FONT_SIZE / variantStyle.fontSize!),
      )}
      {...nativeProps}
      style={[
        variantStyle,
        { color: palette[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
