import { findNearestNote, getNoteFrequencyHz } from './notes';

test.each([
  [440, 'A', 4],
  [246.94, 'B', 3],
  [261.63, 'C', 4],
  [2490, 'D♯', 7],
])('%d Hz is %s%d', (frequencyHz, name, octave) => {
  expect(findNearestNote(frequencyHz, 440)).toMatchObject({ name, octave });
});

test('a flat pitch has a negative cent offset', () => {
  expect(findNearestNote(109.2, 440).cents).toBeCloseTo(-12.64, 1);
});

test('note frequencies follow the reference pitch', () => {
  expect(getNoteFrequencyHz(57, 415)).toBeCloseTo(207.5);
});
