/** 16-bit samples. Typed arrays are little-endian on every phone, as WAV is. */
import { BYTES_PER_SAMPLE, FULL_SCALE } from './wavFormat';

/** Interleaves the first `frameCount` frames, rounding each sample and clamping at full scale. */
export function encodePcm16(channels: readonly Float32Array[], frameCount: number): Int16Array {
  const channelCount = channels.length;
  const fullScale = FULL_SCALE;
  const maximum = FULL_SCALE - 1;
  const output = new Int16Array(frameCount * channelCount);
  for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
    const samples = channels[channelIndex]!;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const scaled = samples[frameIndex]! * fullScale;
      const clamped = scaled > maximum ? maximum : scaled < -fullScale ? -fullScale : scaled;
      // Storing truncates toward zero. Math.round would be a call per sample on Hermes.
      output[frameIndex * channelCount + channelIndex] = clamped + (clamped < 0 ? -0.5 : 0.5);
    }
  }
  return output;
}

/** Multiplies in place and rounds. `gain` must keep every sample under full scale. */
export function applyGain(samples: Int16Array, gain: number): void {
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) {
    const scaled = samples[index]! * gain;
    samples[index] = scaled + (scaled < 0 ? -0.5 : 0.5);
  }
}

export function viewAsBytes(samples: Int16Array): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}

export function viewAsSamples(bytes: Uint8Array): Int16Array {
  return new Int16Array(
    bytes.buffer,
    bytes.byteOffset,
    Math.floor(bytes.length / BYTES_PER_SAMPLE),
  );
}
