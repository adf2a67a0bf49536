import type { RandomSource } from '@/src/dsp/random';

import { Biquad } from './Biquad';

type Range = readonly [minimum: number, maximum: number];

const SYLLABLE_DURATION_SEC: Range = [0.12, 0.3];
const PAUSE_DURATION_SEC: Range = [0.15, 0.5];
const PAUSE_PROBABILITY = 0.4;
const FRICATIVE_PROBABILITY = 0.2;
const PITCH_HZ: Range = [95, 190];
const FORMANT_QUALITY = 4;
const FORMANTS: readonly { rangeHz: Range; gain: number }[] = [
  { rangeHz: [250, 850], gain: 8 },
  { rangeHz: [900, 2200], gain: 8 },
  { rangeHz: [2200, 3800], gain: 7 },
];
const FRICATIVE_CENTER_HZ: Range = [3500, 7000];
const FRICATIVE_GAIN = 2;
const BREATH_NOISE_GAIN = 0.3;

/** Source-filter speech at about unit RMS: syllables with gliding pitch, fricatives and pauses. */
export class SyntheticVoice {
  private readonly formantFilters: Biquad[];
  private readonly fricativeFilter: Biquad;
  private segmentKind: 'vowel' | 'fricative' | 'pause' = 'pause';
  private segmentLength = 0;
  private segmentIndex = 0;
  private startPitchHz = 0;
  private endPitchHz = 0;
  private glottalPhase = 0;

  constructor(
    private readonly sampleRate: number,
    private readonly random: RandomSource,
  ) {
    this.formantFilters = FORMANTS.map(() => new Biquad(sampleRate));
    this.fricativeFilter = new Biquad(sampleRate);
  }

  /** The syllable in progress is finished after `isSpeaking` turns false, to avoid a click. */
  renderSample(isSpeaking: boolean): number {
    if (this.segmentIndex >= this.segmentLength) {
      if (!isSpeaking) return 0;
      this.startSegment();
    }
    const progress = this.segmentIndex++ / this.segmentLength;
    if (this.segmentKind === 'pause') return 0;
    const envelope = Math.min(1, 6 * progress, 4 * (1 - progress));
    const noise = 2 * this.random() - 1;
    return this.segmentKind === 'fricative'
      ? envelope * FRICATIVE_GAIN * this.fricativeFilter.filterSample(noise)
      : envelope * this.renderVowelSample(progress, noise);
  }

  private renderVowelSample(progress: number, noise: number): number {
    const pitchHz = this.startPitchHz + progress * (this.endPitchHz - this.startPitchHz);
    this.glottalPhase = (this.glottalPhase + pitchHz / this.sampleRate) % 1;
    const excitation = 2 * this.glottalPhase - 1 + BREATH_NOISE_GAIN * noise;
    let output = 0;
    for (let index = 0; index < FORMANTS.length; index++) {
      output += FORMANTS[index]!.gain * this.formantFilters[index]!.filterSample(excitation);
    }
    return output;
  }

  private startSegment(): void {
    const isPause = this.segmentKind !== 'pause' && this.random() < PAUSE_PROBABILITY;
    const syllableKind = this.random() < FRICATIVE_PROBABILITY ? 'fricative' : 'vowel';
    const durationSec = this.pickInRange(isPause ? PAUSE_DURATION_SEC : SYLLABLE_DURATION_SEC);
    this.segmentKind = isPause ? 'pause' : syllableKind;
    this.segmentLength = Math.round(durationSec * this.sampleRate);
    this.segmentIndex = 0;
    this.startPitchHz = this.pickInRange(PITCH_HZ);
    this.endPitchHz = this.pickInRange(PITCH_HZ);
    this.fricativeFilter.setBandPass(this.pickInRange(FRICATIVE_CENTER_HZ), 1);
    FORMANTS.forEach(({ rangeHz }, index) =>
      this.formantFilters[index]!.setBandPass(this.pickInRange(rangeHz), FORMANT_QUALITY),
    );
  }

  private pickInRange([minimum, maximum]: Range): number {
    return minimum + this.random() * (maximum - minimum);
  }
}
