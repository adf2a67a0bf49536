/** The largest magnitude from `start` up to, but not including, `end`. */
export function findPeak(
  samples: Float32Array | Int16Array,
  start = 0,
  end = samples.length,
): number {
  let highest = 0;
  let lowest = 0;
  for (let index = start; index < end; index++) {
    const sample = samples[index]!;
    if (sample > highest) highest = sample;
    else if (sample < lowest) lowest = sample;
  }
  return Math.max(highest, -lowest);
}
