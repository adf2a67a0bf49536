export type Periodicity = {
  /** In samples, with a fraction. */
  lag: number;
  /** Share of the frame's power that does not repeat after `lag`: 0 for a perfect repeat. */
  residual: number;
};

/** One minus the normalized square difference function of McLeod and Wyvill (2005). */
function computeResidual(frame: Float64Array, lag: number): number {
  let productSum = 0;
  let squareSum = 0;
  for (let index = lag, end = frame.length; index < end; index++) {
    const earlier = frame[index - lag]!;
    const later = frame[index]!;
    productSum += earlier * later;
    squareSum += earlier * earlier + later * later;
  }
  return 1 - (2 * productSum) / squareSum;
}

/** The best repeat within `radius` samples of `approximateLag`: a parabola through three lags. */
export function measurePeriodicity(
  frame: Float64Array,
  approximateLag: number,
  radius: number,
): Periodicity {
  const lag = Math.round(approximateLag);
  const before = computeResidual(frame, lag - radius);
  const center = computeResidual(frame, lag);
  const after = computeResidual(frame, lag + radius);
  const offset = (before - after) / (2 * (before - 2 * center + after));
  const isMinimumNearby = before + after > 2 * center && Math.abs(offset) <= 1;
  if (!isMinimumNearby) return { lag: approximateLag, residual: center };
  return { lag: lag + offset * radius, residual: center - (offset * (before - after)) / 4 };
}
