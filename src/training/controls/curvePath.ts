import { convertAxisPositionToHz, convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';

import { getResponseDb, type EqBand } from '../sound/equalizer';

const POINT_SPACING = 2;

export type CurveScale = { width: number; baselineY: number; pointsPerDb: number };

/** SVG path of the filter's response across the frequency axis. */
export function createCurvePath(
  band: EqBand,
  { width, baselineY, pointsPerDb }: CurveScale,
): string {
  const segmentCount = Math.ceil(width / POINT_SPACING);
  const positions = Array.from({ length: segmentCount + 1 }, (_, index) => index / segmentCount);
  // A narrow peak would otherwise fall between two points and be drawn too low.
  const peakPosition = convertHzToAxisPosition(band.centerHz);
  positions[Math.round(peakPosition * segmentCount)] = peakPosition;
  const points = positions.map((position) => {
    const y = baselineY - pointsPerDb * getResponseDb(band, convertAxisPositionToHz(position));
    return `${(width * position).toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}
