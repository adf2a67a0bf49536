import { PLOT_POINT_COUNT } from '@/src/audio-ui/SpectrumTrace';

import { getMapColor, type RgbColor } from './colorMap';
import { Waterfall, WATERFALL_ROW_COUNT } from './Waterfall';

const LOUD_ROW = new Float32Array(PLOT_POINT_COUNT).fill(6);
const QUIET_ROW = new Float32Array(PLOT_POINT_COUNT).fill(-160);
const LOUD_PIXEL = [...getMapColor(1), 255];
const QUIET_PIXEL = [...getMapColor(0), 255];

function getFirstPixel(waterfall: Waterfall, rowIndex: number): number[] {
  const offset = 4 * PLOT_POINT_COUNT * rowIndex;
  return [...waterfall.getPixels().subarray(offset, offset + 4)];
}

/** CIE L*, a different model from the one that the map is built in. */
function getLightness(color: RgbColor): number {
  const [red, green, blue] = color.map((value) => (value / 255) ** 2.2);
  return 116 * Math.cbrt(0.2126 * red! + 0.7152 * green! + 0.0722 * blue!) - 16;
}

test('the newest row is on top, and rows not yet written are transparent', () => {
  const waterfall = new Waterfall();
  waterfall.addRow(QUIET_ROW);
  waterfall.addRow(LOUD_ROW);

  expect([0, 1, 2].map((rowIndex) => getFirstPixel(waterfall, rowIndex))).toEqual([
    LOUD_PIXEL,
    QUIET_PIXEL,
    [0, 0, 0, 0],
  ]);
});

test('a row moves down by one with each new row, also after the ring has wrapped', () => {
  const waterfall = new Waterfall();
  for (let index = 0; index < 100; index++) waterfall.addRow(QUIET_ROW);
  waterfall.addRow(LOUD_ROW);

  for (let rowIndex = 1; rowIndex < WATERFALL_ROW_COUNT; rowIndex++) {
    waterfall.addRow(QUIET_ROW);
    expect(getFirstPixel(waterfall, rowIndex)).toEqual(LOUD_PIXEL);
    expect(getFirstPixel(waterfall, rowIndex - 1)).toEqual(QUIET_PIXEL);
  }
});

test('equal steps along the colour map are equal steps in lightness, within 20%', () => {
  const stepCount = 8;
  const lightnesses = Array.from({ length: stepCount + 1 }, (_, index) =>
    getLightness(getMapColor(index / stepCount)),
  );
  const meanStep = (lightnesses[stepCount]! - lightnesses[0]!) / stepCount;

  expect(meanStep).toBeGreaterThan(10);
  for (let index = 0; index < stepCount; index++) {
    const step = lightnesses[index + 1]! - lightnesses[index]!;
    expect(Math.abs(step / meanStep - 1)).toBeLessThan(0.2);
  }
});
