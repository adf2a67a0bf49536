export const BEATS_PER_BAR = 4;

/** `key` is a MIDI note number and `velocity` runs from 1 to 127. */
export type NoteEvent = { key: number; startBeat: number; durationBeats: number; velocity: number };

export type Part = {
  name: string;
  /** General MIDI program, counted from 0. For a percussion part it selects the kit. */
  program: number;
  isPercussion?: boolean;
  /** Loudness in the mix, in LU relative to the other parts. */
  levelDb: number;
  /** -1 is left and 1 is right. */
  pan?: number;
  /** 0 to 1. */
  reverbSend: number;
  notes: NoteEvent[];
};

export type Score = {
  bpm: number;
  barCount: number;
  /** Position of the offbeat eighth note within its beat: 0.5 is straight, 0.67 a triplet feel. */
  swingRatio: number;
  /** Largest random deviation of a note from the grid. */
  timingDeviationMs: number;
  parts: Part[];
};

/** General MIDI percussion keys. */
export const DRUM_KEYS = {
  kick: 36,
  sideStick: 37,
  snare: 38,
  clap: 39,
  closedHiHat: 42,
  floorTom: 43,
  pedalHiHat: 44,
  lowTom: 45,
  openHiHat: 46,
  highTom: 48,
  crash: 49,
  ride: 51,
  tambourine: 54,
  secondCrash: 57,
  cabasa: 69,
  shaker: 82,
};
