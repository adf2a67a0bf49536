import { Canvas, Image } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FrequencyChart, type PlotSize } from '@/src/audio-ui/FrequencyChart';
import { usePalette } from '@/src/theme/usePalette';

import { FeedbackLines } from './FeedbackLines';
import { ScaleMark } from './PlotLabels';
import type { PlotViewProps } from './SpectrumView';
import { WATERFALL_ROW_COUNT } from './Waterfall';

const TIME_MARKS_SEC = [2, 4, 6, 8];
/** A full-length line would hide the trace that it marks. */
const FEEDBACK_LINE_LENGTH = 24;

export function SpectrogramView({
  label,
  drawing,
  status,
  renderOverlay,
  style,
}: PlotViewProps): ReactElement {
  const palette = usePalette();
  const { markersHz, framesPerSecond } = status;

  function renderPlot(size: PlotSize): ReactElement {
    const pointsPerSec = (size.height * framesPerSecond) / WATERFALL_ROW_COUNT;
    return (
      <>
        <Canvas style={styles.canvas}>
          <Image image={drawing.waterfallImage} fit="fill" x={0} y={0} {...size} />
          <FeedbackLines
            markersHz={markersHz}
            plotWidth={size.width}
            length={FEEDBACK_LINE_LENGTH}
            color={palette.red}
          />
        </Canvas>
        {pointsPerSec > 0 &&
          TIME_MARKS_SEC.map((ageSec) => (
            <ScaleMark key={ageSec} text={`${ageSec} s ago`} y={ageSec * pointsPerSec} />
          ))}
        {renderOverlay(size)}
      </>
    );
  }

  return <FrequencyChart label={label} renderPlot={renderPlot} style={style} />;
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
