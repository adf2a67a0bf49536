import { AXIS_MAX_HZ, AXIS_MIN_HZ } from '@/src/dsp/logFrequencyAxis';
import type { SpectrumAnalyzer } from '@/src/dsp/spectrum/SpectrumAnalyzer';
import { BAND_EDGE_RATIO, THIRD_OCTAVE_CENTERS_HZ } from '@/src/dsp/thirdOctaves';

const BAND_CENTERS_HZ = THIRD_OCTAVE_CENTERS_HZ.filter(
  (centerHz) => centerHz > AXIS_MIN_HZ && centerHz < AXIS_MAX_HZ,
);
/** Weight of each new frame in a band's average: a time constant of about one second. */
const SMOOTHING_WEIGHT = 0.04;
/** About 1 dB of hysteresis, so that the line does not jump between two equal bands. */
const TAKEOVER_POWER_RATIO = 1.25;

/** Follows the third-octave band with the most power. */
export class StrongBandTracker {
  private readonly bandPowers = new Float64Array(BAND_CENTERS_HZ.length);
  private strongIndex = 0;

  /** Null until a frame has had any power. */
  get centerHz(): number | null {
    return this.bandPowers[this.strongIndex]! > 0 ? BAND_CENTERS_HZ[this.strongIndex]! : null;
  }

  update(spectrum: Pick<SpectrumAnalyzer, 'getBandPower'>): void {
    const { bandPowers } = this;
    let maxIndex = 0;
    for (let index = 0; index < bandPowers.length; index++) {
      const centerHz = BAND_CENTERS_HZ[index]!;
      const power = spectrum.getBandPower(centerHz / BAND_EDGE_RATIO, centerHz * BAND_EDGE_RATIO);
      bandPowers[index]! += SMOOTHING_WEIGHT * (power - bandPowers[index]!);
      if (bandPowers[index]! > bandPowers[maxIndex]!) maxIndex = index;
    }
    if (bandPowers[maxIndex]! > TAKEOVER_POWER_RATIO * bandPowers[this.strongIndex]!) {
      this.strongIndex = maxIndex;
    }
  }
}
