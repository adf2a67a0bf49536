import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatFaderLabel } from '@/src/audio-ui/formatFrequency';
import { Card } from '@/src/components/Card';
import { Text } from '@/src/components/Text';
import { spacing } from '@/src/theme/metrics';
import { createThemedStyles, usePalette } from '@/src/theme/usePalette';

import { getFaders } from './faders';
import type { Band } from '../bands/band';
import { getRatingStyle } from '../bands/ratingStyles';

const TRACK_HEIGHT = 84;
const KNOB_HEIGHT = 14;
const CUT_OFFSET = 20;
const LABEL_WIDTH = 40;

/** A 31-band graphic equalizer with the faders of `bands` pulled down. */
export function FaderGraphic({ bands }: { bands: readonly Band[] }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const faders = getFaders(bands);
  const cutLabels = faders
    .filter(({ score }) => score !== null)
    .map(({ centerHz }) => formatFaderLabel(centerHz));

  return (
    <Card
      accessible
      role="img"
      aria-label={`Graphic equalizer. Faders to cut: ${cutLabels.join(', ') || 'none'}`}
      style={styles.card}
    >
      {faders.map(({ centerHz, score, isLabelled }) => {
        const rating = score === null ? null : getRatingStyle(score);
        return (
          <View key={centerHz} style={styles.fader}>
            <View style={styles.track} />
            <View
              style={[
                styles.knob,
                rating && { backgroundColor: palette[rating.lampColor], marginTop: CUT_OFFSET },
              ]}
            />
            {isLabelled && (
              <View style={styles.label}>
                <Text
                  variant="caption"
                  color={rating?.tone ?? 'secondaryText'}
                  weight={rating ? 'bold' : 'regular'}
                  allowFontScaling={false}
                >
                  {formatFaderLabel(centerHz)}
                </Text>
              </View>
            )}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { flexDirection: 'row', padding: spacing.md, paddingTop: spacing.lg, paddingBottom: 30 },
  fader: { flex: 1, alignItems: 'center' },
  track: { width: 2, height: TRACK_HEIGHT, borderRadius: 1, backgroundColor: palette.grid },
  knob: {
    position: 'absolute',
    top: (TRACK_HEIGHT - KNOB_HEIGHT - CUT_OFFSET / 2) / 2,
    width: '76%',
    height: KNOB_HEIGHT,
    borderRadius: 3,
    backgroundColor: palette.track,
  },
  label: { position: 'absolute', top: TRACK_HEIGHT + 6, width: LABEL_WIDTH, alignItems: 'center' },
}));
