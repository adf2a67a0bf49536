import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import type { ColorRole } from '@/src/theme/palettes';
import { usePalette } from '@/src/theme/usePalette';

import { ICON_SYMBOLS, type IconName } from './iconSymbols';

type IconProps = { name: IconName; size?: number; color?: ColorRole };

/** Decorative: the control that holds an icon carries the accessibility label. */
export function Icon({ name, size = 22, color = 'accent' }: IconProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [sfSymbol, materialSymbol] = ICON_SYMBOLS[name];
  // Android draws the symbol as text, which the system text size would push out of its box.
  const glyphSize = Platform.OS === 'android' ? size / fontScale : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        size={glyphSize}
        style={{ width: size, height: size }}
        tintColor={palette[color]}
      />
    </View>
  );
}
