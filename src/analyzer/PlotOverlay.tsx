import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SoundingNote } from '@/src/audio-ui/useNoteTone';
import { convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';
import { createThemedStyles } from '@/src/theme/usePalette';

import { DragCursor } from './DragCursor';
import type { InstrumentZone } from './instruments';
import { InstrumentShading } from './InstrumentShading';
import { FrequencyLabel, LABEL_HEIGHT } from './PlotLabels';

type PlotOverlayProps = {
  plotWidth: number;
  zones: readonly InstrumentZone[];
  ownTone: SoundingNote | null;
};

const OWN_TONE_LABEL_WIDTH = 92;
/** Below the strong band's label. */
const OWN_TONE_LABEL_TOP = 26;

/** What the spectrum and the spectrogram both carry: instrument range, own tone and cursor. */
export function PlotOverlay({ plotWidth, zones, ownTone }: PlotOverlayProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <InstrumentShading zones={zones} plotWidth={plotWidth} />
      {ownTone && (
        <>
          <View
            style={[
              styles.ownToneLine,
              { left: plotWidth * convertHzToAxisPosition(ownTone.frequencyHz) },
            ]}
          />
          <FrequencyLabel
            text={`Your tone ${ownTone.name}`}
            color="accent"
            frequencyHz={ownTone.frequencyHz}
            plotWidth={plotWidth}
            top={OWN_TONE_LABEL_TOP}
            width={OWN_TONE_LABEL_WIDTH}
          />
        </>
      )}
      <DragCursor plotWidth={plotWidth} />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  ownToneLine: {
    position: 'absolute',
    top: OWN_TONE_LABEL_TOP + LABEL_HEIGHT,
    bottom: 0,
    width: 1,
    backgroundColor: palette.accent,
  },
}));
