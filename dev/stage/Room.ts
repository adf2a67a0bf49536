import { convertDbToAmplitude } from '@/src/dsp/decibels';
import type { RandomSource } from '@/src/dsp/random';

import { addComplex, type Complex, divideComplex, getDelayResponse, UNITY } from './complex';

/** Flight time over 2.7 m, from the monitor to the microphone. */
const DIRECT_DELAY_SEC = 0.008;
const REVERBERATION_TIME_SEC = 0.6;
const REFLECTION_COUNT = 4;
const MIN_REFLECTION_DELAY_SEC = 0.025;
const MAX_REFLECTION_DELAY_SEC = 0.06;

/** One path that repeats every `delaySamples`, weaker by `feedbackGain` each time. */
class CombFilter {
  private readonly delayLine: Float32Array;
  private index = 0;

  constructor(
    private readonly delaySamples: number,
    private readonly outputGain: number,
    private readonly feedbackGain: number,
  ) {
    this.delayLine = new Float32Array(delaySamples);
  }

  filterSample(input: number): number {
    const delayed = this.delayLine[this.index]!;
    this.delayLine[this.index] = input + this.feedbackGain * delayed;
    this.index = (this.index + 1) % this.delaySamples;
    return this.outputGain * delayed;
  }

  getResponse(omega: number): Complex {
    return divideComplex(
      getDelayResponse(this.outputGain, this.delaySamples, omega),
      addComplex(UNITY, getDelayResponse(-this.feedbackGain, this.delaySamples, omega)),
    );
  }
}

/** An acoustic path: the direct sound plus Schroeder reverberation with random delays. */
export class Room {
  private readonly paths: CombFilter[];

  constructor(sampleRate: number, reflectionGain: number, random: RandomSource) {
    const reflections = Array.from({ length: REFLECTION_COUNT }, () => {
      const delaySec =
        MIN_REFLECTION_DELAY_SEC + random() * (MAX_REFLECTION_DELAY_SEC - MIN_REFLECTION_DELAY_SEC);
      const feedbackGain = convertDbToAmplitude((-60 * delaySec) / REVERBERATION_TIME_SEC);
      return new CombFilter(Math.round(delaySec * sampleRate), reflectionGain, feedbackGain);
    });
    this.paths = [new CombFilter(Math.round(DIRECT_DELAY_SEC * sampleRate), 1, 0), ...reflections];
  }

  filterSample(input: number): number {
    let output = 0;
    for (let index = 0; index < this.paths.length; index++) {
      output += this.paths[index]!.filterSample(input);
    }
    return output;
  }

  /** Frequency response at `omega` radians per sample. */
  getResponse(omega: number): Complex {
    return this.paths.map((path) => path.getResponse(omega)).reduce(addComplex);
  }
}
