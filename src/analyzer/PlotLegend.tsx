import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/src/components/Text';
import { spacing } from '@/src/theme/metrics';
import type { ColorRole } from '@/src/theme/palettes';
import { usePalette } from '@/src/theme/usePalette';

import { getMapColor } from './colorMap';
import type { PlotMode } from './usePlotDrawing';

const SWATCH_WIDTH = 14;
const SCALE_STEP_COUNT = 24;
const SCALE_COLORS = Array.from(
  { length: SCALE_STEP_COUNT },
  (_, index) => `rgb(${getMapColor(index / (SCALE_STEP_COUNT - 1)).join(', ')})`,
);

function LegendText({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4} isCentered>
      {children}
    </Text>
  );
}

type LineKeyProps = { label: string; color: ColorRole; isDashed?: boolean };

function LineKey({ label, color, isDashed }: LineKeyProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.key}>
      <Svg width={SWATCH_WIDTH} height={2}>
        <Line
          x2={SWATCH_WIDTH}
          y1={1}
          y2={1}
          stroke={palette[color]}
          strokeWidth={2}
          strokeDasharray={isDashed ? '5 4' : undefined}
        />
      </Svg>
      <LegendText>{label}</LegendText>
    </View>
  );
}

function ColorScaleKey(): ReactElement {
  return (
    <View style={styles.key}>
      <LegendText>Quiet</LegendText>
      <View style={styles.colorScale}>
        {SCALE_COLORS.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.colorStep, { backgroundColor }]} />
        ))}
      </View>
      <LegendText>Loud</LegendText>
    </View>
  );
}

export function PlotLegend({ mode }: { mode: PlotMode }): ReactElement {
  return (
    <View style={styles.legend}>
      <View style={styles.keys}>
        {mode === 'spectrum' ? (
          <>
            <LineKey label="Now" color="green" />
            <LineKey label="Peak" color="text" />
            <LineKey label="Strong band" color="orange" isDashed />
          </>
        ) : (
          <ColorScaleKey />
        )}
        <LineKey label="Feedback" color="red" />
      </View>
      <LegendText>dB is uncalibrated. Not a sound level meter.</LegendText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 6, paddingHorizontal: spacing.md, paddingTop: 2, paddingBottom: 10 },
  keys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  key: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  colorScale: { flexDirection: 'row', borderRadius: spacing.xs, overflow: 'hidden' },
  colorStep: { width: 4, height: 8 },
});
