import { darkPalette, lightPalette } from './palettes';

const TONES = ['accent', 'danger', 'warning', 'success'];
const TEXT_ON_SURFACE = [
  ...['text', 'secondaryText', ...TONES].flatMap((text) =>
    ['page', 'card', 'field'].map((surface) => [text, surface]),
  ),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
  ]),
  ['onFill', 'accentFill'],
  ...['red', 'yellow', 'green'].map((surface) => ['onSignal', surface]),
];

// WCAG 2 relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  test.each(TEXT_ON_SURFACE)('%s on %s has a contrast of 4.5:1', (text, surface) => {
    expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
