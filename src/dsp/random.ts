/** Returns a value in [0, 1), like Math.random. */
export type RandomSource = () => number;

/** Park-Miller generator, for noise that is the same on every run. `seed` is a positive integer. */
export function createSeededRandom(seed: number): RandomSource {
  const modulus = 2 ** 31 - 1;
  const multiplier = 48271;
  // Two initial steps decorrelate the first outputs of small consecutive seeds.
  let state = (((seed * multiplier) % modulus) * multiplier) % modulus;
  return () => {
    state = (state * multiplier) % modulus;
    return state / modulus;
  };
}
