import * as fc from 'fast-check';

import { MemoryFileStore } from '@/dev/fakes/MemoryFileStore';

import { encodePcm16, viewAsSamples } from './pcm16';
import { FRAMES_PER_PEAK, readWaveform } from './peaksFile';
import { encodeWavHeader, MAX_DATA_BYTE_COUNT } from './wavFormat';
import { WavWriter } from './WavWriter';

const MONO = { channels: 1, sampleRate: 48000 } as const;
/** Three spans with the peaks 100, 200 and 300; the last one is incomplete. */
const signal = new Int16Array(2.5 * FRAMES_PER_PEAK);
signal[0] = 100;
signal[2 * FRAMES_PER_PEAK - 1] = -200;
signal[2 * FRAMES_PER_PEAK] = 300;

function writeSignal(blockFrameCount: number): MemoryFileStore {
  const fileStore = new MemoryFileStore();
  const writer = new WavWriter(fileStore, 'take/a.wav', MONO);
  for (let start = 0; start < signal.length; start += blockFrameCount) {
    writer.append(signal.subarray(start, start + blockFrameCount));
  }
  return fileStore;
}

test('samples round to the nearest step', () => {
  const samples = Float32Array.of(0.4, 0.6, -0.4, -0.6).map((steps) => steps / 32768);
  expect(encodePcm16([samples], 4)).toEqual(Int16Array.of(0, 1, 0, -1));
});

test('samples beyond full scale clamp and do not wrap', () => {
  expect(encodePcm16([Float32Array.of(1, 1.5, -1, -1.5)], 4)).toEqual(
    Int16Array.of(32767, 32767, -32768, -32768),
  );
});

test('the largest part fits the header’s 32-bit size', () => {
  const header = Buffer.from(encodeWavHeader(MONO, MAX_DATA_BYTE_COUNT / 2));
  expect(header.readUInt32LE(4)).toBe(MAX_DATA_BYTE_COUNT + 36);
});

test('peaks do not depend on the block size', () => {
  const property = fc.property(fc.integer({ min: 1, max: signal.length }), (blockFrameCount) => {
    const peaks = viewAsSamples(writeSignal(blockFrameCount).readFile('take/peaks.bin'));
    expect(peaks).toEqual(Int16Array.of(100, 200, 300));
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [1, [200]],
  [6, [100, 100, 200, 200, 300, 300]],
])('a waveform of %i bars spans the whole take', (barCount, expectedPeaks) => {
  const bars = readWaveform(writeSignal(1000), 'take/a.wav', barCount);
  expect(bars.map((amplitude) => amplitude * 32768)).toEqual(expectedPeaks);
});

test('a missing peaks file gives a flat waveform', () => {
  expect(readWaveform(new MemoryFileStore(), 'take/a.wav', 2)).toEqual([0, 0]);
});
