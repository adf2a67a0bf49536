/** A graphic equalizer's fader legend: "630", "2.5k", "3.15k". */
export function formatFaderLabel(centerHz: number): string {
  return centerHz < 1000 ? String(centerHz) : `${centerHz / 1000}k`;
}

/** A nominal band centre with its unit: "630 Hz", "2.5 kHz". */
export function formatBandFrequency(centerHz: number): string {
  return centerHz < 1000 ? `${centerHz} Hz` : `${centerHz / 1000} kHz`;
}

/** A measured frequency to the nearest hertz, without the unit: "2,490". */
export function formatWholeHz(frequencyHz: number): string {
  'worklet';
  return String(Math.round(frequencyHz)).replace(/\B(?=(\d{3})+$)/g, ',');
}
