import { Circle, Group, Line } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';

type FeedbackLinesProps = {
  markersHz: readonly number[];
  plotWidth: number;
  length: number;
  color: string;
};

const HEAD_RADIUS = 4;

/** Skia elements: a solid line that hangs from the top of the plot at each marker. */
export function FeedbackLines({
  markersHz,
  plotWidth,
  length,
  color,
}: FeedbackLinesProps): ReactElement[] {
  return markersHz.map((frequencyHz) => {
    const x = plotWidth * convertHzToAxisPosition(frequencyHz);
    return (
      <Group key={frequencyHz}>
        <Line p1={{ x, y: HEAD_RADIUS }} p2={{ x, y: length }} color={color} strokeWidth={2} />
        <Circle cx={x} cy={HEAD_RADIUS} r={HEAD_RADIUS} color={color} />
      </Group>
    );
  });
}
