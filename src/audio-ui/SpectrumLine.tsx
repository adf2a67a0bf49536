import { Path, Skia } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { PlotSize } from './FrequencyChart';
import { convertDbToY } from './SpectrumTrace';
import { useDisposeReplaced } from './useDisposeReplaced';

type SpectrumLineProps = {
  /** One level per plot point. */
  levelsDb: DerivedValue<Float32Array>;
  size: PlotSize;
  color: string;
  strokeWidth: number;
  isFilled?: boolean;
};

const FILL_OPACITY = 0.18;
/** The path closes this far outside the canvas, so one path serves as both line and fill. */
const OUTSIDE_MARGIN = 4;

/** A Skia element: it belongs inside a Canvas. */
export function SpectrumLine({
  levelsDb,
  size: { width, height },
  color,
  strokeWidth,
  isFilled,
}: SpectrumLineProps): ReactElement {
  const path = useDerivedValue(() => {
    const pointLevelsDb = levelsDb.get();
    const bottom = height + OUTSIDE_MARGIN;
    const points = [{ x: -OUTSIDE_MARGIN, y: bottom }];
    const lastIndex = pointLevelsDb.length - 1;
    for (let index = 0; index <= lastIndex; index++) {
      const y = convertDbToY(pointLevelsDb[index]!, height);
      if (index === 0) points.push({ x: -OUTSIDE_MARGIN, y });
      points.push({ x: (width * index) / lastIndex, y });
      if (index === lastIndex) points.push({ x: width + OUTSIDE_MARGIN, y });
    }
    points.push({ x: width + OUTSIDE_MARGIN, y: bottom });
    return Skia.Path.Polygon(points, true);
  });
  useDisposeReplaced(path);

  return (
    <>
      {isFilled && <Path path={path} color={color} opacity={FILL_OPACITY} />}
      <Path path={path} color={color} style="stroke" strokeWidth={strokeWidth} strokeJoin="bevel" />
    </>
  );
}
