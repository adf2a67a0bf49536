export type Complex = { real: number; imaginary: number };

export function addComplex(first: Complex, second: Complex): Complex {
  return { real: first.real + second.real, imaginary: first.imaginary + second.imaginary };
}

export function multiplyComplex(first: Complex, second: Complex): Complex {
  return {
    real: first.real * second.real - first.imaginary * second.imaginary,
    imaginary: first.real * second.imaginary + first.imaginary * second.real,
  };
}

export function divideComplex(numerator: Complex, denominator: Complex): Complex {
  const squaredMagnitude = denominator.real ** 2 + denominator.imaginary ** 2;
  return multiplyComplex(numerator, {
    real: denominator.real / squaredMagnitude,
    imaginary: -denominator.imaginary / squaredMagnitude,
  });
}

export const UNITY: Complex = { real: 1, imaginary: 0 };

/** Response of `gain * z^-delaySamples` at `omega` radians per sample. */
export function getDelayResponse(gain: number, delaySamples: number, omega: number): Complex {
  const phase = -omega * delaySamples;
  return { real: gain * Math.cos(phase), imaginary: gain * Math.sin(phase) };
}
