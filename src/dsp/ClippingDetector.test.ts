import { ClippingDetector } from './ClippingDetector';

describe('ClippingDetector', () => {
  it.each([0.999, -0.999, 1])('reports three consecutive samples at %d', (sample) => {
    expect(new ClippingDetector().push(Float32Array.of(0, sample, sample, sample, 0))).toBe(true);
  });

  it('ignores runs of two samples', () => {
    expect(new ClippingDetector().push(Float32Array.of(1, 1, 0, 1, 1))).toBe(false);
  });

  it('ignores a flat top below full scale', () => {
    expect(new ClippingDetector().push(new Float32Array(10).fill(0.998))).toBe(false);
  });

  it('counts a run across blocks', () => {
    const detector = new ClippingDetector();
    detector.push(Float32Array.of(0, 1, 1));
    expect(detector.push(Float32Array.of(1, 0))).toBe(true);
  });

  it('clears with the next clean block', () => {
    const detector = new ClippingDetector();
    detector.push(Float32Array.of(1, 1, 1));
    expect(detector.push(Float32Array.of(0.5))).toBe(false);
  });
});
