import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatBandFrequency, formatFaderLabel } from '@/src/audio-ui/formatFrequency';
import { Text } from '@/src/components/Text';
import { AXIS_TICKS_HZ } from '@/src/dsp/logFrequencyAxis';
import { spacing } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/usePalette';

import { getPercentCorrect, type BandAccuracy } from './bandAccuracy';

const BAR_HEIGHT = 72;
/** Tells a band that was always missed from one that was never asked. */
const MIN_FILL_HEIGHT = 3;
const LABEL_WIDTH = 44;
/** With more bands than this, percentages do not fit above the bars. */
const MAX_LABELED_BAND_COUNT = 8;

type AccuracyChartProps = { accuracies: readonly BandAccuracy[]; weakestHz: number | undefined };

function describeAccuracy({ bandHz, correctCount, askedCount }: BandAccuracy): string {
  const result = askedCount > 0 ? `${correctCount} of ${askedCount} correct` : 'not asked yet';
  return `${formatBandFrequency(bandHz)}, ${result}`;
}

export function AccuracyChart({ accuracies, weakestHz }: AccuracyChartProps): ReactElement {
  const styles = useStyles();
  const isDense = accuracies.length > MAX_LABELED_BAND_COUNT;

  return (
    <View style={[styles.chart, isDense && styles.denseChart]}>
      {accuracies.map((accuracy, index) => {
        const { bandHz, askedCount } = accuracy;
        const percent = askedCount > 0 ? getPercentCorrect(accuracy) : null;
        // 125 Hz is next to both 63 and 250 Hz, and three labels do not fit there.
        const hasLabel = !isDense || (AXIS_TICKS_HZ.includes(bandHz) && index !== 1);
        return (
          <View
            key={bandHz}
            accessible
            role="img"
            aria-label={describeAccuracy(accuracy)}
            style={styles.column}
          >
            {!isDense && (
              <Text variant="label" isCentered allowFontScaling={false} style={styles.label}>
                {percent === null ? '–' : `${percent}%`}
              </Text>
            )}
            <View style={[styles.bar, isDense && styles.denseBar]}>
              {percent !== null && (
                <View
                  style={[
                    bandHz === weakestHz ? styles.weakestFill : styles.fill,
                    { height: Math.max(MIN_FILL_HEIGHT, (BAR_HEIGHT * percent) / 100) },
                  ]}
                />
              )}
            </View>
            {hasLabel && (
              <Text
                variant="caption"
                color="secondaryText"
                isCentered
                allowFontScaling={false}
                style={styles.label}
              >
                {formatFaderLabel(bandHz)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chart: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  denseChart: { gap: spacing.xs, paddingTop: spacing.lg },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  label: { width: LABEL_WIDTH, maxWidth: LABEL_WIDTH },
  bar: {
    alignSelf: 'stretch',
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: palette.field,
  },
  denseBar: { borderRadius: 3 },
  fill: { backgroundColor: palette.accentFill },
  weakestFill: { backgroundColor: palette.orange },
}));
