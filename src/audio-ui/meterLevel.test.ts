import { getNextMeterLevelDbfs } from './meterLevel';

test('the meter rises at once to a negative peak', () => {
  expect(getNextMeterLevelDbfs(-60, Float32Array.of(0.1, -0.5), 48000)).toBeCloseTo(-6.02, 1);
});

test('the meter falls 30 dB in a second of silence', () => {
  expect(getNextMeterLevelDbfs(-6, new Float32Array(48000), 48000)).toBeCloseTo(-36);
});
