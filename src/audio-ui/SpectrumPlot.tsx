import { Canvas, Circle } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';
import type { ColorRole } from '@/src/theme/palettes';
import { usePalette } from '@/src/theme/usePalette';

import { FrequencyChart, type PlotSize } from './FrequencyChart';
import { SpectrumLine } from './SpectrumLine';
import { convertDbToY, PLOT_POINT_COUNT } from './SpectrumTrace';

type SpectrumPlotProps = {
  /** Describes the content for screen readers. */
  label: string;
  levelsDb: DerivedValue<Float32Array>;
  /** A dot that rides above the line. */
  dot?: { frequencyHz: number; color: ColorRole } | null;
  /** Skia elements, drawn over the line. React context, such as the palette, does not reach them. */
  children?: (size: PlotSize) => ReactNode;
  /** Views, such as labels, laid over the canvas. */
  renderOverlay?: (size: PlotSize) => ReactNode;
  /** Must give the plot a height. */
  style: StyleProp<ViewStyle>;
};

type PeakDotProps = Pick<SpectrumPlotProps, 'levelsDb'> & {
  frequencyHz: number;
  color: string;
  size: PlotSize;
};

const DOT_RADIUS = 4;
const DOT_OFFSET = 8;

function PeakDot({ levelsDb, frequencyHz, color, size }: PeakDotProps): ReactElement {
  const position = convertHzToAxisPosition(frequencyHz);
  const lowerIndex = Math.floor(position * (PLOT_POINT_COUNT - 1));
  const y = useDerivedValue(() => {
    const peakDb = Math.max(...levelsDb.get().subarray(lowerIndex, lowerIndex + 2));
    return Math.max(DOT_OFFSET, convertDbToY(peakDb, size.height) - DOT_OFFSET);
  });
  return <Circle cx={position * size.width} cy={y} r={DOT_RADIUS} color={color} />;
}

/**
 * The live spectrum: a green line over a soft fill, redrawn on the UI thread.
 *
 * @example
 * const { levelsDb, showSpectrum } = useLiveSpectrum();
 * useListening({
 *   onSamples: (samples) => {
 *     analyzer.push(samples);
 *     showSpectrum(analyzer.spectrum);
 *   },
 * });
 * <Card>
 *   <SpectrumPlot
 *     label="Live spectrum"
 *     levelsDb={levelsDb}
 *     dot={{ frequencyHz: 2490, color: 'yellow' }}
 *     style={{ height: 146 }}
 *   />
 * </Card>
 */
export function SpectrumPlot({
  label,
  levelsDb,
  dot,
  children,
  renderOverlay,
  style,
}: SpectrumPlotProps): ReactElement {
  const palette = usePalette();
  const renderPlot = (size: PlotSize): ReactElement => (
    <>
      <Canvas style={styles.canvas}>
        <SpectrumLine
          levelsDb={levelsDb}
          size={size}
          color={palette.green}
          strokeWidth={1.5}
          isFilled
        />
        {dot && (
          <PeakDot
            levelsDb={levelsDb}
            frequencyHz={dot.frequencyHz}
            color={palette[dot.color]}
            size={size}
          />
        )}
        {children?.(size)}
      </Canvas>
      {renderOverlay?.(size)}
    </>
  );
  return <FrequencyChart label={label} renderPlot={renderPlot} style={style} />;
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
