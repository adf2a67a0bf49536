import { PitchDetector } from 'pitchy';

import { convertPowerToDb } from '@/src/dsp/decibels';

import { getCentsDistance } from './cents';
import { findFundamentalPeriod, MAX_NOTE_RESIDUAL } from './fundamentalPeriod';

export type Pitch = {
  frequencyHz: number;
  /** True when nearly all the power repeats at a multiple of `frequencyHz`. */
  hasWeakFundamental: boolean;
};

/** `pitch` is null when the frame holds no clear one. */
export type PitchEstimate = { pitch: Pitch | null; levelDb: number };

/** The Tuner's 30 Hz to 2.2 kHz, with room for an instrument that is out of tune. */
const MIN_PITCH_HZ = 29;
const MAX_PITCH_HZ = 2270;
/** RMS. Anything quieter is the room, where a fan or a refrigerator has a clear pitch too. */
const MIN_LEVEL_DB = -66;

/** Mains hum lies 35 cents or more from every note at A4 = 440 Hz, and is quieter than playing. */
const HUM_FREQUENCIES_HZ = [50, 60, 100, 120];
const HUM_TOLERANCE_CENTS = 10;
const MAX_HUM_LEVEL_DB = -42;

/** pitchy is most of the Tuner's cost, so it searches every second sample of the filtered frame. */
const DECIMATION_FACTOR = 2;

/** Finds the fundamental of one frame: pitchy's estimate, checked for its octave and refined. */
export class PitchEstimator {
  private readonly decimatedFrame: Float64Array;
  private readonly detector: PitchDetector<Float64Array>;

  constructor(
    frameSize: number,
    private readonly sampleRate: number,
  ) {
    this.decimatedFrame = new Float64Array(frameSize / DECIMATION_FACTOR);
    this.detector = PitchDetector.forFloat64Array(this.decimatedFrame.length);
  }

  estimatePitch(frame: Float64Array): PitchEstimate {
    const levelDb = measureLevelDb(frame);
    const pitch = levelDb < MIN_LEVEL_DB ? null : this.findPitch(frame);
    return { pitch: pitch && !isMainsHum(pitch.frequencyHz, levelDb) ? pitch : null, levelDb };
  }

  private findPitch(frame: Float64Array): Pitch | null {
    const { decimatedFrame, detector, sampleRate } = this;
    for (let index = 0, end = decimatedFrame.length; index < end; index++) {
      decimatedFrame[index] = frame[DECIMATION_FACTOR * index]!;
    }
    const [detectedHz, clarity] = detector.findPitch(
      decimatedFrame,
      sampleRate / DECIMATION_FACTOR,
    );
    if (1 - clarity > MAX_NOTE_RESIDUAL || detectedHz < MIN_PITCH_HZ) return null;
    const { period, isExtended } = findFundamentalPeriod(
      frame,
      sampleRate / detectedHz,
      sampleRate / MIN_PITCH_HZ,
    );
    const frequencyHz = sampleRate / period;
    return frequencyHz <= MAX_PITCH_HZ ? { frequencyHz, hasWeakFundamental: isExtended } : null;
  }
}

function isMainsHum(pitchHz: number, levelDb: number): boolean {
  return (
    levelDb < MAX_HUM_LEVEL_DB &&
    HUM_FREQUENCIES_HZ.some((humHz) => getCentsDistance(pitchHz, humHz) < HUM_TOLERANCE_CENTS)
  );
}

function measureLevelDb(frame: Float64Array): number {
  let squareSum = 0;
  for (let index = 0, end = frame.length; index < end; index++) {
    squareSum += frame[index]! * frame[index]!;
  }
  return convertPowerToDb(squareSum / frame.length);
}
