import { formatBandFrequency, formatFaderLabel, formatWholeHz } from './formatFrequency';

test('fader labels abbreviate thousands', () => {
  expect([31.5, 630, 1000, 3150].map(formatFaderLabel)).toEqual(['31.5', '630', '1k', '3.15k']);
});

test('band frequencies switch to kHz at 1000 Hz', () => {
  expect([800, 1000, 12500].map(formatBandFrequency)).toEqual(['800 Hz', '1 kHz', '12.5 kHz']);
});

test('measured frequencies are rounded before thousands are grouped', () => {
  expect([641.2, 999.6, 12490].map(formatWholeHz)).toEqual(['641', '1,000', '12,490']);
});
