/** Range of every frequency axis in the app. */
export const AXIS_MIN_HZ = 50;
export const AXIS_MAX_HZ = 18000;
export const AXIS_TICKS_HZ: readonly number[] = [63, 125, 250, 500, 1000, 2000, 4000, 8000, 16000];

/** Position of `frequencyHz` on the axis: 0 at AXIS_MIN_HZ, 1 at AXIS_MAX_HZ. */
export function convertHzToAxisPosition(frequencyHz: number): number {
  'worklet';
  return Math.log(frequencyHz / AXIS_MIN_HZ) / Math.log(AXIS_MAX_HZ / AXIS_MIN_HZ);
}

export function convertAxisPositionToHz(position: number): number {
  'worklet';
  return AXIS_MIN_HZ * (AXIS_MAX_HZ / AXIS_MIN_HZ) ** position;
}
