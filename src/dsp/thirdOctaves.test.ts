import { findNearestThirdOctaveHz } from './thirdOctaves';

test.each([
  [2490, 2500],
  [641, 630],
  [1117, 1000],
  [1119, 1250],
  [5, 20],
  [23000, 20000],
])('%d Hz is nearest to the %d Hz band on a logarithmic scale', (frequencyHz, expectedHz) => {
  expect(findNearestThirdOctaveHz(frequencyHz)).toBe(expectedHz);
});
