import { BANDS_HZ, getAudibleBandsHz } from './bands';
import { describeBand, describeDistance } from './bandText';

test('Advanced has 21 bands with headphones', () => {
  expect(getAudibleBandsHz('advanced', true)).toHaveLength(21);
});

test('Advanced starts at 250 Hz without headphones', () => {
  expect(getAudibleBandsHz('advanced', false)).toEqual(BANDS_HZ.advanced.slice(2));
  expect(BANDS_HZ.advanced.slice(0, 3)).toEqual([63, 125, 250]);
});

test('no two Beginner bands or changes share a description', () => {
  const descriptions = BANDS_HZ.beginner.flatMap((bandHz) =>
    [undefined, 6, -6].map((gainDb) => describeBand(bandHz, gainDb)),
  );
  expect(new Set(descriptions).size).toBe(18);
});

test.each([
  [1000, 2000, 'One octave up from your answer.'],
  [3150, 2500, 'A third of an octave down from your answer.'],
  [400, 630, 'Two thirds of an octave up from your answer.'],
  [500, 1250, '1⅓ octaves up from your answer.'],
  [16000, 63, '8 octaves down from your answer.'],
])('answering %i Hz for %i Hz reads "%s"', (answerHz, bandHz, expectedText) => {
  expect(describeDistance(answerHz, bandHz)).toBe(expectedText);
});
