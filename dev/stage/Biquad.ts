import { addComplex, type Complex, divideComplex, getDelayResponse, UNITY } from './complex';

/** Second-order filter with the designs of Bristow-Johnson's Audio EQ Cookbook. Starts flat. */
export class Biquad {
  private b0 = 1;
  private b1 = 0;
  private b2 = 0;
  private a1 = 0;
  private a2 = 0;
  private firstState = 0;
  private secondState = 0;

  constructor(private readonly sampleRate: number) {}

  setPeaking(centerHz: number, quality: number, gainDb: number): this {
    const { cosine, alpha } = this.getDesignTerms(centerHz, quality);
    const amplitude = 10 ** (gainDb / 40);
    const a0 = 1 + alpha / amplitude;
    this.b0 = (1 + alpha * amplitude) / a0;
    this.b1 = this.a1 = (-2 * cosine) / a0;
    this.b2 = (1 - alpha * amplitude) / a0;
    this.a2 = (1 - alpha / amplitude) / a0;
    return this;
  }

  /** Unity gain at `centerHz`. */
  setBandPass(centerHz: number, quality: number): this {
    const { cosine, alpha } = this.getDesignTerms(centerHz, quality);
    const a0 = 1 + alpha;
    this.b0 = alpha / a0;
    this.b1 = 0;
    this.b2 = -alpha / a0;
    this.a1 = (-2 * cosine) / a0;
    this.a2 = (1 - alpha) / a0;
    return this;
  }

  filterSample(input: number): number {
    const output = this.b0 * input + this.firstState;
    this.firstState = this.b1 * input - this.a1 * output + this.secondState;
    this.secondState = this.b2 * input - this.a2 * output;
    return output;
  }

  /** Frequency response at `omega` radians per sample. */
  getResponse(omega: number): Complex {
    const sumDelayedTerms = (first: number, second: number): Complex =>
      addComplex(getDelayResponse(first, 1, omega), getDelayResponse(second, 2, omega));
    return divideComplex(
      addComplex({ real: this.b0, imaginary: 0 }, sumDelayedTerms(this.b1, this.b2)),
      addComplex(UNITY, sumDelayedTerms(this.a1, this.a2)),
    );
  }

  private getDesignTerms(centerHz: number, quality: number): { cosine: number; alpha: number } {
    const omega = (2 * Math.PI * centerHz) / this.sampleRate;
    return { cosine: Math.cos(omega), alpha: Math.sin(omega) / (2 * quality) };
  }
}
