import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { FrequencyChart, type PlotSize } from '@/src/audio-ui/FrequencyChart';
import { Card } from '@/src/components/Card';
import { Text } from '@/src/components/Text';
import { convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';
import { spacing } from '@/src/theme/metrics';
import { usePalette } from '@/src/theme/usePalette';

import type { BandComparison } from './compareBands';
import type { Band } from '../bands/band';

const CHART_HEIGHT = 132;
const CURRENT_ROW_Y = 34;
const EARLIER_ROW_Y = 76;
const DOT_RADIUS = 7;
const LABEL_HALF_HEIGHT = 7;

/** This time's bands above last time's, with a line between those that match. */
export function ComparisonChart({ both, currentOnly, earlierOnly }: BandComparison): ReactElement {
  const palette = usePalette();

  function renderPlot({ width, height }: PlotSize): ReactElement {
    const getX = ({ centerHz }: Band): number => width * convertHzToAxisPosition(centerHz);
    const renderDot = (band: Band, y: number, color: string): ReactElement => (
      <Circle key={band.centerHz} cx={getX(band)} cy={y} r={DOT_RADIUS} fill={color} />
    );
    return (
      <>
        <Svg width={width} height={height}>
          {currentOnly.map((band) => renderDot(band, CURRENT_ROW_Y, palette.yellow))}
          {earlierOnly.map((band) => renderDot(band, EARLIER_ROW_Y, palette.green))}
          {both.map(({ current, earlier }) => (
            <G key={current.centerHz}>
              <Line
                x1={getX(current)}
                y1={CURRENT_ROW_Y}
                x2={getX(earlier)}
                y2={EARLIER_ROW_Y}
                stroke={palette.red}
                strokeWidth={2}
              />
              {renderDot(current, CURRENT_ROW_Y, palette.red)}
              {renderDot(earlier, EARLIER_ROW_Y, palette.red)}
            </G>
          ))}
        </Svg>
        <RowLabel label="This time" y={CURRENT_ROW_Y} />
        <RowLabel label="Last time" y={EARLIER_ROW_Y} />
      </>
    );
  }

  return (
    <Card>
      <FrequencyChart
        label="The bands of both checks on a frequency axis, as listed below"
        renderPlot={renderPlot}
        style={styles.chart}
      />
    </Card>
  );
}

/** Sits left of 150 Hz, where no band can be. */
function RowLabel({ label, y }: { label: string; y: number }): ReactElement {
  return (
    <Text
      variant="caption"
      color="secondaryText"
      allowFontScaling={false}
      style={[styles.rowLabel, { top: y - LABEL_HALF_HEIGHT }]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  rowLabel: { position: 'absolute', left: spacing.sm },
});
