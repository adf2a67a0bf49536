import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/src/components/Text';
import { useElementSize } from '@/src/components/useElementSize';
import { AXIS_TICKS_HZ, convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';
import { createThemedStyles } from '@/src/theme/usePalette';

import { formatFaderLabel } from './formatFrequency';

export type PlotSize = { width: number; height: number };

type FrequencyChartProps = {
  /** Describes the content for screen readers. */
  label: string;
  /** Draws over the grid. x is `width * convertHzToAxisPosition(frequencyHz)`. */
  renderPlot: (size: PlotSize) => ReactNode;
  /** Must give the chart a height. */
  style: StyleProp<ViewStyle>;
};

const TICK_LABEL_WIDTH = 28;

/** The logarithmic frequency grid and its labels, shared by every chart. */
export function FrequencyChart({ label, renderPlot, style }: FrequencyChartProps): ReactElement {
  const styles = useStyles();
  const { width, height, onLayout } = useElementSize();
  const ticks = AXIS_TICKS_HZ.map((hz) => ({ hz, x: width * convertHzToAxisPosition(hz) }));
  return (
    <View accessible role="img" aria-label={label} style={style}>
      <View onLayout={onLayout} style={styles.plot}>
        {ticks.map(({ hz, x }) => (
          <View key={hz} style={[styles.gridLine, { left: x }]} />
        ))}
        {width > 0 && <View style={StyleSheet.absoluteFill}>{renderPlot({ width, height })}</View>}
      </View>
      <View style={styles.axis}>
        {ticks.map(({ hz, x }) => (
          <Text
            key={hz}
            variant="caption"
            color="secondaryText"
            isCentered
            allowFontScaling={false}
            style={[
              styles.tickLabel,
              { left: Math.min(x - TICK_LABEL_WIDTH / 2, width - TICK_LABEL_WIDTH) },
            ]}
          >
            {formatFaderLabel(hz)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  plot: { flex: 1 },
  gridLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: palette.grid },
  axis: { height: 24 },
  tickLabel: { position: 'absolute', top: 4, width: TICK_LABEL_WIDTH },
}));
