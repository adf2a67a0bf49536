import { TapTempo } from './TapTempo';

function tapAt(timesMs: number[]): number | null {
  const tapTempo = new TapTempo();
  return timesMs.map((timeMs) => tapTempo.addTap(timeMs)).at(-1)!;
}

test('one tap gives no tempo', () => {
  expect(tapAt([1000])).toBeNull();
});

test('uneven taps are averaged', () => {
  expect(tapAt([0, 480, 1010, 1470, 2000])).toBe(120);
});

test('a clearly different interval starts a new tempo', () => {
  expect(tapAt([0, 1000, 2000, 3000, 3400])).toBe(150);
});

test('a long pause starts a new series', () => {
  expect(tapAt([0, 500, 1000, 6000])).toBeNull();
});

test.each([
  { intervalMs: 0, expectedBpm: 300 },
  { intervalMs: 100, expectedBpm: 300 },
  { intervalMs: 2300, expectedBpm: 30 },
])('taps $intervalMs ms apart are limited to $expectedBpm BPM', ({ intervalMs, expectedBpm }) => {
  expect(tapAt([0, intervalMs])).toBe(expectedBpm);
});
