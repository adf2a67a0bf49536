import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/Text';
import { clamp } from '@/src/dsp/clamp';
import { convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';
import { spacing } from '@/src/theme/metrics';
import type { ColorRole } from '@/src/theme/palettes';
import { createThemedStyles } from '@/src/theme/usePalette';

export const LABEL_HEIGHT = 16;

type FrequencyLabelProps = {
  text: string;
  color: ColorRole;
  frequencyHz: number;
  plotWidth: number;
  top: number;
  /** Room for `text`. The label moves off its frequency to keep this much inside the plot. */
  width: number;
};

/** Names a vertical line. */
export function FrequencyLabel({
  text,
  color,
  frequencyHz,
  plotWidth,
  top,
  width,
}: FrequencyLabelProps): ReactElement {
  const styles = useStyles();
  const centeredLeft = plotWidth * convertHzToAxisPosition(frequencyHz) - width / 2;
  const left = clamp(centeredLeft, 0, plotWidth - width);
  return (
    <View style={[styles.frequencyLabel, { left, top, width }]}>
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        allowFontScaling={false}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

/** A horizontal grid line with its value at the left edge. */
export function ScaleMark({ text, y }: { text: string; y: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.scaleMark, { top: y - LABEL_HEIGHT }]}>
      <View style={styles.scaleLine} />
      <Text variant="caption" color="secondaryText" allowFontScaling={false} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frequencyLabel: { position: 'absolute', alignItems: 'center' },
  scaleMark: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    alignItems: 'flex-start',
    paddingLeft: spacing.xs,
  },
  scaleLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: palette.text,
    opacity: 0.09,
  },
  // The surface behind the text keeps it legible over a line or a bright spectrogram.
  text: {
    paddingHorizontal: 3,
    borderRadius: spacing.xs,
    overflow: 'hidden',
    backgroundColor: palette.card,
  },
}));
