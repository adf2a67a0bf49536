import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { use, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { ColorSchemeContext, usePalette } from '@/src/theme/usePalette';

/** Liquid Glass where the system has it, an opaque card elsewhere. */
export function GlassSurface({ style, ...viewProps }: ViewProps): ReactElement {
  const palette = usePalette();
  return (
    <GlassView
      {...viewProps}
      colorScheme={use(ColorSchemeContext)}
      style={[!isLiquidGlassAvailable() && { backgroundColor: palette.card }, style]}
    />
  );
}
