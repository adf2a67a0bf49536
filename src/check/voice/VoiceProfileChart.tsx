import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { FrequencyChart, type PlotSize } from '@/src/audio-ui/FrequencyChart';
import { Card } from '@/src/components/Card';
import { convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';
import { THIRD_OCTAVE_CENTERS_HZ } from '@/src/dsp/thirdOctaves';
import { usePalette } from '@/src/theme/usePalette';

const RANGE_DB = 60;
const MAX_BAR_HEIGHT_RATIO = 0.88;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.028;

/** One bar per third-octave band, relative to the loudest. */
export function VoiceProfileChart({ spectrumDb }: { spectrumDb: readonly number[] }): ReactElement {
  const palette = usePalette();
  const floorDb = Math.max(...spectrumDb) - RANGE_DB;

  const renderBars = ({ width, height }: PlotSize): ReactElement => (
    <Svg width={width} height={height}>
      {THIRD_OCTAVE_CENTERS_HZ.map((centerHz, index) => {
        const position = convertHzToAxisPosition(centerHz);
        if (position <= 0 || position >= 1) return null;
        const levelRatio = (spectrumDb[index]! - floorDb) / RANGE_DB;
        const barHeight = Math.max(MIN_BAR_HEIGHT, MAX_BAR_HEIGHT_RATIO * height * levelRatio);
        return (
          <Rect
            key={centerHz}
            x={width * (position - BAR_WIDTH_RATIO / 2)}
            y={height - barHeight}
            width={width * BAR_WIDTH_RATIO}
            height={barHeight}
            rx={3}
            fill={palette.accent}
          />
        );
      })}
    </Svg>
  );

  return (
    <Card>
      <FrequencyChart label="Tone of your voice" renderPlot={renderBars} style={styles.chart} />
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { height: 190 } });
