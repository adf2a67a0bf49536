/** Performs one part of a score as a Standard MIDI File of format 0. */
import { clamp } from '@/src/dsp/clamp';
import type { RandomSource } from '@/src/dsp/random';

import { BEATS_PER_BAR, type Part, type Score } from './Score';

/** Lets the first note come early without starting before the file does. */
export const LEAD_IN_SEC = 0.5;
const REVERB_TAIL_SEC = 5;
const VELOCITY_DEVIATION = 7;

/** At the default tempo of 120 BPM this makes one tick a millisecond. */
const TICKS_PER_QUARTER_NOTE = 500;
const PERCUSSION_CHANNEL = 9;
const STATUS = { noteOff: 0x80, noteOn: 0x90, controlChange: 0xb0, programChange: 0xc0 };
const CONTROLLERS = { pan: 10, reverbSend: 91 };
const END_OF_TRACK = [0xff, 0x2f, 0];

type MidiEvent = { timeMs: number; bytes: number[] };

export function getLoopDurationSec({ barCount, bpm }: Score): number {
  return (barCount * BEATS_PER_BAR * 60) / bpm;
}

function applySwing(beat: number, swingRatio: number): number {
  const fraction = beat % 1;
  const offset = (2 * swingRatio - 1) * Math.min(fraction, 1 - fraction);
  return beat + offset;
}

function performNotes(
  score: Score,
  part: Part,
  channel: number,
  random: RandomSource,
): MidiEvent[] {
  const getTimeMs = (beat: number): number =>
    1000 * LEAD_IN_SEC + (applySwing(beat, score.swingRatio) * 60_000) / score.bpm;
  const drawDeviation = (maximum: number): number => maximum * (random() - random());
  const notes = part.notes
    .map((note) => ({
      key: note.key,
      velocity: Math.round(clamp(note.velocity + drawDeviation(VELOCITY_DEVIATION), 1, 127)),
      startMs: getTimeMs(note.startBeat) + drawDeviation(score.timingDeviationMs),
      endMs: getTimeMs(note.startBeat + note.durationBeats),
    }))
    .sort((first, second) => first.startMs - second.startMs);

  return notes.flatMap(({ key, velocity, startMs, endMs }, noteIndex) => {
    // A note-off that came after the key's next note-on would cut that note short.
    const nextStartMs = notes.slice(noteIndex + 1).find((note) => note.key === key)?.startMs;
    return [
      { timeMs: startMs, bytes: [STATUS.noteOn | channel, key, velocity] },
      { timeMs: Math.min(endMs, nextStartMs ?? endMs), bytes: [STATUS.noteOff | channel, key, 0] },
    ];
  });
}

function encodeVariableLength(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) bytes.unshift((rest & 0x7f) | 0x80);
  return bytes;
}

function encodeChunk(type: string, bytes: number[]): Buffer {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(bytes.length);
  return Buffer.concat([Buffer.from(type), length, Buffer.from(bytes)]);
}

export function createMidiFile(score: Score, part: Part, random: RandomSource): Buffer {
  const channel = part.isPercussion ? PERCUSSION_CHANNEL : 0;
  const setController = (controller: number, fraction: number): MidiEvent => ({
    timeMs: 0,
    bytes: [STATUS.controlChange | channel, controller, Math.round(127 * fraction)],
  });
  const endSec = LEAD_IN_SEC + getLoopDurationSec(score) + REVERB_TAIL_SEC;
  const events = [
    { timeMs: 0, bytes: [STATUS.programChange | channel, part.program] },
    setController(CONTROLLERS.pan, ((part.pan ?? 0) + 1) / 2),
    setController(CONTROLLERS.reverbSend, part.reverbSend),
    ...performNotes(score, part, channel, random),
    { timeMs: 1000 * endSec, bytes: END_OF_TRACK },
  ].sort((first, second) => first.timeMs - second.timeMs);

  const trackBytes = events.flatMap(({ timeMs, bytes }, eventIndex) => {
    const deltaTicks = Math.round(timeMs) - Math.round(events[eventIndex - 1]?.timeMs ?? 0);
    return [...encodeVariableLength(deltaTicks), ...bytes];
  });
  const headerBytes = [0, 0, 0, 1, TICKS_PER_QUARTER_NOTE >> 8, TICKS_PER_QUARTER_NOTE & 0xff];
  return Buffer.concat([encodeChunk('MThd', headerBytes), encodeChunk('MTrk', trackBytes)]);
}
