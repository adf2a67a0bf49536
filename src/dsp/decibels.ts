/** Level reported for digital silence, so that no level is -Infinity. */
export const SILENCE_DB = -160;

export function convertDbToAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function convertDbToPower(levelDb: number): number {
  return 10 ** (levelDb / 10);
}

export function convertAmplitudeToDb(amplitude: number): number {
  return Math.max(SILENCE_DB, 20 * Math.log10(amplitude));
}

export function convertPowerToDb(power: number): number {
  return Math.max(SILENCE_DB, 10 * Math.log10(power));
}
