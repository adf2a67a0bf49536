import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { FrequencyChart, type PlotSize } from '@/src/audio-ui/FrequencyChart';
import { Text } from '@/src/components/Text';
import { clamp } from '@/src/dsp/clamp';
import { convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';
import { usePalette } from '@/src/theme/usePalette';

import { createCurvePath } from './curvePath';
import { EQ_CHANGE_DB, type EqBand } from '../sound/equalizer';

type CurveProps = {
  /** The filled curve; null draws a flat line. */
  band: EqBand | null;
  /** A dashed curve with the same gain as `band`, if both are given. */
  dashedBand?: EqBand;
  /** Stands at the curve's peak, or in the centre when there is no curve. */
  caption: string;
};

const CAPTION_WIDTH = 64;
const CAPTION_HEIGHT = 24;
const CENTER_CAPTION_HEIGHT = 42;
const BASELINE_MARGIN = 10;
const FILL_OPACITY = 0.18;

function CurvePlot({
  band,
  dashedBand,
  caption,
  width,
  height,
}: CurveProps & PlotSize): ReactElement {
  const palette = usePalette();
  const shownBand = band ?? dashedBand;
  const isCut = shownBand !== undefined && shownBand.gainDb < 0;
  const baselineY = isCut ? BASELINE_MARGIN : height - BASELINE_MARGIN;
  const pointsPerDb = (height - BASELINE_MARGIN - CAPTION_HEIGHT) / EQ_CHANGE_DB;
  const scale = { width, baselineY, pointsPerDb };
  const path = band && createCurvePath(band, scale);
  const peakX = shownBand && width * convertHzToAxisPosition(shownBand.centerHz);

  return (
    <>
      <Svg width={width} height={height}>
        {dashedBand && (
          <Path
            d={createCurvePath(dashedBand, scale)}
            fill="none"
            stroke={palette.secondaryText}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
        )}
        {path ? (
          <>
            <Path d={`${path}V${baselineY}H0Z`} fill={palette.accent} fillOpacity={FILL_OPACITY} />
            <Path d={path} fill="none" stroke={palette.accent} strokeWidth={2} />
          </>
        ) : (
          <Line x2={width} y1={baselineY} y2={baselineY} stroke={palette.accent} strokeWidth={2} />
        )}
      </Svg>
      {peakX === undefined ? (
        <Text
          variant="timer"
          color="secondaryText"
          isCentered
          allowFontScaling={false}
          style={[styles.centerCaption, { top: (baselineY - CENTER_CAPTION_HEIGHT) / 2 }]}
        >
          {caption}
        </Text>
      ) : (
        <Text
          variant="footnote"
          weight="semibold"
          color={band ? 'text' : 'secondaryText'}
          isCentered
          allowFontScaling={false}
          style={[
            styles.peakCaption,
            isCut ? { bottom: 0 } : { top: 0 },
            { left: clamp(peakX - CAPTION_WIDTH / 2, 0, width - CAPTION_WIDTH) },
          ]}
        >
          {caption}
        </Text>
      )}
    </>
  );
}

/** Fills the height of its parent. `label` describes the curve for screen readers. */
export function EqCurve({ label, ...curveProps }: CurveProps & { label: string }): ReactElement {
  return (
    <FrequencyChart
      label={label}
      style={styles.chart}
      renderPlot={(size) => <CurvePlot {...curveProps} {...size} />}
    />
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, height: 80 },
  centerCaption: { position: 'absolute', left: 0, right: 0 },
  peakCaption: { position: 'absolute', width: CAPTION_WIDTH, lineHeight: CAPTION_HEIGHT },
});
