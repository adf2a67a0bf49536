import { clamp } from '@/src/dsp/clamp';

export type RgbColor = [red: number, green: number, blue: number];

const LIGHTNESS_RANGE = { start: 0.2, end: 0.94 };
/** Violet through teal to yellow. It avoids red, which means feedback. */
const HUE_RANGE_DEGREES = { start: 295, end: 105 };

function interpolate({ start, end }: { start: number; end: number }, position: number): number {
  return start + position * (end - start);
}

function encodeSrgb(linearValue: number): number {
  const value = clamp(linearValue, 0, 1);
  return Math.round(
    255 * (value <= 0.0031308 ? 12.92 * value : 1.055 * value ** (1 / 2.4) - 0.055),
  );
}

/** The matrices are those of the Oklab definition (Ottosson, 2020). */
function convertOklabToRgb(lightness: number, a: number, b: number): RgbColor {
  const long = (lightness + 0.3963377774 * a + 0.2158037573 * b) ** 3;
  const medium = (lightness - 0.1055613458 * a - 0.0638541728 * b) ** 3;
  const short = (lightness - 0.0894841775 * a - 1.291485548 * b) ** 3;
  return [
    encodeSrgb(4.0767416621 * long - 3.3077115913 * medium + 0.2309699292 * short),
    encodeSrgb(-1.2684380046 * long + 2.6097574011 * medium - 0.3413193965 * short),
    encodeSrgb(-0.0041960863 * long - 0.7034186147 * medium + 1.707614701 * short),
  ];
}

/**
 * The spectrogram's colour at `position`, 0 (quiet) to 1 (loud). Perceived lightness rises
 * linearly, so equal steps in dB look equal, also without colour vision.
 */
export function getMapColor(position: number): RgbColor {
  const hueRadians = (Math.PI / 180) * interpolate(HUE_RANGE_DEGREES, position);
  // About as saturated as sRGB allows along this path.
  const chroma = 0.05 + 0.03 * position + 0.11 * position ** 2;
  return convertOklabToRgb(
    interpolate(LIGHTNESS_RANGE, position),
    chroma * Math.cos(hueRadians),
    chroma * Math.sin(hueRadians),
  );
}
