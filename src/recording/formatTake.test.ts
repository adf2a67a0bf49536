import { formatByteCount, formatDuration, formatRemainingTime } from './formatTake';

test.each([
  [7.9, '0:07'],
  [300, '5:00'],
  [3605, '1:00:05'],
])('%d s reads %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  [59, 'phone almost full'],
  [119, 'room for 1 minute'],
  [7199, 'room for 119 minutes'],
  [10_799, 'room for 2 hours'],
])('room for %i s reads "%s"', (remainingSec, expectedText) => {
  expect(formatRemainingTime(remainingSec)).toBe(expectedText);
});

test.each([
  [192_044, '0.2 MB'],
  [57_600_044, '58 MB'],
  [2_073_600_044, '2.1 GB'],
])('%i bytes read %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
