import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorRole } from '@/src/theme/palettes';
import { usePalette } from '@/src/theme/usePalette';

import { ICON_PATHS, ICON_SYMBOLS, type IconName } from './iconSymbols';

type IconProps = { name: IconName; size?: number; color?: ColorRole };
type GlyphProps<Name> = { name: Name; size: number; tint: string };

function isDrawnIcon(name: IconName): name is keyof typeof ICON_PATHS {
  return name in ICON_PATHS;
}

function DrawnGlyph({ name, size, tint }: GlyphProps<keyof typeof ICON_PATHS>): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={ICON_PATHS[name]} fill={tint} stroke={tint} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
}

function SymbolGlyph({ name, size, tint }: GlyphProps<keyof typeof ICON_SYMBOLS>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [sfSymbol, materialSymbol] = ICON_SYMBOLS[name];
  return (
    <SymbolView
      name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
      // Android draws the symbol as text, which the system text size would push out of its box.
      size={Platform.OS === 'android' ? size / fontScale : size}
      style={{ width: size, height: size }}
      tintColor={tint}
    />
  );
}

/** Decorative: the control that holds an icon carries the accessibility label. */
export function Icon({ name, size = 22, color = 'accent' }: IconProps): ReactElement {
  const tint = usePalette()[color];
  return (
    <View aria-hidden>
      {isDrawnIcon(name) ? (
        <DrawnGlyph name={name} size={size} tint={tint} />
      ) : (
        <SymbolGlyph name={name} size={size} tint={tint} />
      )}
    </View>
  );
}
