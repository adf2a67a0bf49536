import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlotSize } from '@/src/audio-ui/FrequencyChart';
import { convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';
import { createThemedStyles } from '@/src/theme/usePalette';

import { TONE_BANDS_HZ } from './toneBands';

type BandBarsProps = PlotSize & {
  /** From 0 to 1. A band at 0 is drawn as a grey stub. */
  getBandLevel: (centerHz: number) => number;
};

/** Share of a band's width that its bar fills. */
const BAR_FILL = 0.62;
const STUB_HEIGHT = 6;

/** One bar per third-octave band, placed on the app's frequency axis. */
export function BandBars({ width, height, getBandLevel }: BandBarsProps): ReactElement {
  const styles = useStyles();
  const barWidth = (BAR_FILL * width) / TONE_BANDS_HZ.length;
  return (
    <View style={{ width, height }}>
      {TONE_BANDS_HZ.map((centerHz) => {
        const level = getBandLevel(centerHz);
        const frame = {
          left: width * convertHzToAxisPosition(centerHz) - barWidth / 2,
          width: barWidth,
          height: STUB_HEIGHT + level * (height - STUB_HEIGHT),
        };
        return <View key={centerHz} style={[styles.bar, level > 0 && styles.litBar, frame]} />;
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { position: 'absolute', bottom: 0, borderRadius: 3, backgroundColor: palette.track },
  litBar: { backgroundColor: palette.accent },
}));
