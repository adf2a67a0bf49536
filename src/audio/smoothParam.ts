import type { AudioParam } from 'react-native-audio-api';

/** Moves the parameter toward `targetValue` from `timeSec`, which must not precede the last call's. */
export type SetSmoothedValue = (targetValue: number, timeSec: number) => void;

/** Sets `param` to `initialValue` and returns a setter whose changes glide and never click. */
export function smoothParam(
  param: AudioParam,
  initialValue: number,
  timeConstantSec: number,
): SetSmoothedValue {
  let glide = { startTimeSec: 0, startValue: initialValue, targetValue: initialValue };
  param.value = initialValue;

  return (targetValue, timeSec) => {
    const remainingFraction = Math.exp(-(timeSec - glide.startTimeSec) / timeConstantSec);
    const startValue =
      glide.targetValue + (glide.startValue - glide.targetValue) * remainingFraction;
    // Engines disagree on where a glide that follows another begins, so its start is explicit.
    param.setValueAtTime(startValue, timeSec);
    param.setTargetAtTime(targetValue, timeSec, timeConstantSec);
    glide = { startTimeSec: timeSec, startValue, targetValue };
  };
}
