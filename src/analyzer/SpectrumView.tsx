import { DashPathEffect, Line } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatFaderLabel } from '@/src/audio-ui/formatFrequency';
import type { PlotSize } from '@/src/audio-ui/FrequencyChart';
import { SpectrumLine } from '@/src/audio-ui/SpectrumLine';
import { SpectrumPlot } from '@/src/audio-ui/SpectrumPlot';
import { convertDbToY } from '@/src/audio-ui/SpectrumTrace';
import { convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';
import { usePalette } from '@/src/theme/usePalette';

import type { AnalyzerStatus } from './AnalyzerRun';
import { FeedbackLines } from './FeedbackLines';
import { FrequencyLabel, LABEL_HEIGHT, ScaleMark } from './PlotLabels';
import type { PlotDrawing } from './usePlotDrawing';

export type PlotViewProps = {
  label: string;
  drawing: PlotDrawing;
  status: AnalyzerStatus;
  renderOverlay: (size: PlotSize) => ReactElement;
  style: StyleProp<ViewStyle>;
};

const SCALE_LEVELS_DB = [-20, -40, -60, -80];
const DASH_INTERVALS = [5, 4];
const STRONG_BAND_LABEL_WIDTH = 40;
/** Below the head of a red line, which is often in the same band. */
const STRONG_BAND_LABEL_TOP = 10;

export function SpectrumView({
  label,
  drawing,
  status,
  renderOverlay,
  style,
}: PlotViewProps): ReactElement {
  const palette = usePalette();
  const { markersHz, strongBandHz } = status;

  function renderLines(size: PlotSize): ReactElement {
    const { width, height } = size;
    const x = strongBandHz === null ? null : width * convertHzToAxisPosition(strongBandHz);
    return (
      <>
        <SpectrumLine
          levelsDb={drawing.peakLevelsDb}
          size={size}
          color={palette.text}
          strokeWidth={1}
        />
        {x !== null && (
          <Line
            p1={{ x, y: STRONG_BAND_LABEL_TOP + LABEL_HEIGHT }}
            p2={{ x, y: height }}
            color={palette.orange}
            strokeWidth={1.5}
          >
            <DashPathEffect intervals={DASH_INTERVALS} />
          </Line>
        )}
        <FeedbackLines
          markersHz={markersHz}
          plotWidth={width}
          length={height}
          color={palette.red}
        />
      </>
    );
  }

  function renderLabels(size: PlotSize): ReactElement {
    return (
      <>
        {SCALE_LEVELS_DB.map((levelDb) => (
          <ScaleMark key={levelDb} text={`−${-levelDb}`} y={convertDbToY(levelDb, size.height)} />
        ))}
        {strongBandHz !== null && (
          <FrequencyLabel
            text={formatFaderLabel(strongBandHz)}
            color="orange"
            frequencyHz={strongBandHz}
            plotWidth={size.width}
            top={STRONG_BAND_LABEL_TOP}
            width={STRONG_BAND_LABEL_WIDTH}
          />
        )}
        {renderOverlay(size)}
      </>
    );
  }

  return (
    <SpectrumPlot
      label={label}
      levelsDb={drawing.levelsDb}
      renderOverlay={renderLabels}
      style={style}
    >
      {renderLines}
    </SpectrumPlot>
  );
}
