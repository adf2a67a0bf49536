export const BAR_PITCH = 3.5;
export const BAR_WIDTH = 2;

/**
 * An SVG path of vertical bars around the middle of `height`, the first in slot `firstSlotIndex`.
 * Heights follow the square root of the amplitude, so that a quiet take still shows its shape.
 */
export function createWaveformPath(
  amplitudes: readonly number[],
  firstSlotIndex: number,
  height: number,
): string {
  return amplitudes
    .map((amplitude, index) => {
      const barHeight = Math.max(1, Math.sqrt(Math.min(1, amplitude)) * (height - BAR_WIDTH));
      const x = (firstSlotIndex + index + 0.5) * BAR_PITCH;
      return `M${x} ${((height - barHeight) / 2).toFixed(1)}v${barHeight.toFixed(1)}`;
    })
    .join('');
}
