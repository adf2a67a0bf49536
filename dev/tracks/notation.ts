/** Text notations for scores. Each function takes one string per bar. */
import { SEMITONES_PER_OCTAVE } from '@/src/dsp/notes';

import { BEATS_PER_BAR, DRUM_KEYS, type NoteEvent } from './Score';

const LETTER_SEMITONES: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTAL_SEMITONES: Record<string, number> = { '': 0, '#': 1, b: -1 };
const STEP_VELOCITIES: Record<string, number> = { X: 112, x: 88, o: 58 };
const ACCENT_VELOCITY = 14;
const STRING_DELAY_BEATS = 0.012;
const UPSTROKE_STRING_COUNT = 4;

/** "C4" is 60; "F#3" and "Bb2" carry accidentals. */
export function parsePitch(pitch: string): number {
  const match = /^([A-G])([#b]?)(\d)$/.exec(pitch);
  if (!match) throw new Error(`pitch "${pitch}" is not a letter, an accidental and an octave.`);
  const semitone = LETTER_SEMITONES[match[1]!]! + ACCIDENTAL_SEMITONES[match[2]!]!;
  return SEMITONES_PER_OCTAVE * (Number(match[3]) + 1) + semitone;
}

export function repeatBars(bars: string[], repeatCount: number): string[] {
  return Array.from({ length: repeatCount }, () => bars).flat();
}

export function transposeNotes(notes: NoteEvent[], semitones: number): NoteEvent[] {
  return notes.map((note) => ({ ...note, key: note.key + semitones }));
}

/** `gate` is the fraction of its written length for which a note sounds. */
type Articulation = { velocity: number; gate: number };

/** Tokens are `PITCH:BEATS`. "C4+E4:1" is a chord, "r:1" a rest and ">C4:1" an accent. */
export function parseNotes(bars: string[], { velocity, gate }: Articulation): NoteEvent[] {
  return bars.flatMap((bar, barIndex) => {
    const notes: NoteEvent[] = [];
    let elapsedBeats = 0;
    for (const token of bar.split(' ')) {
      const [pitches, beats] = token.replace('>', '').split(':') as [string, string];
      for (const pitch of pitches === 'r' ? [] : pitches.split('+')) {
        notes.push({
          key: parsePitch(pitch),
          startBeat: barIndex * BEATS_PER_BAR + elapsedBeats,
          durationBeats: gate * Number(beats),
          velocity: velocity + (token.startsWith('>') ? ACCENT_VELOCITY : 0),
        });
      }
      elapsedBeats += Number(beats);
    }
    if (elapsedBeats !== BEATS_PER_BAR) {
      throw new Error(`bar "${bar}" has ${elapsedBeats} beats; expected ${BEATS_PER_BAR}.`);
    }
    return notes;
  });
}

type Step = { symbol: string; startBeat: number; durationBeats: number };

/** Splits a bar into one equal step per character. "." extends the step before it. */
function parseSteps(pattern: string, barIndex: number): Step[] {
  const stepBeats = BEATS_PER_BAR / pattern.length;
  return [...pattern.matchAll(/[^.]\.*/g)].map(({ 0: characters, index }) => ({
    symbol: characters[0]!,
    startBeat: barIndex * BEATS_PER_BAR + index * stepBeats,
    durationBeats: characters.length * stepBeats,
  }));
}

/** "X" is an accent, "x" a normal hit and "o" a ghost note. An empty string is a silent bar. */
export function parseDrums(barsByDrum: {
  [Drum in keyof typeof DRUM_KEYS]?: string[];
}): NoteEvent[] {
  return Object.entries(barsByDrum).flatMap(([drum, bars]) =>
    bars.flatMap(parseSteps).map(({ symbol, ...timing }) => ({
      ...timing,
      key: DRUM_KEYS[drum as keyof typeof DRUM_KEYS],
      velocity: STEP_VELOCITIES[symbol]!,
    })),
  );
}

/**
 * Plays each bar's voicing ("G2 B2 D3", lowest first) to `pattern`: "D" is an accented downstroke,
 * "d" a light one, "u" an upstroke over the top strings, and a digit picks that note alone.
 */
export function playVoicings(
  voicings: string[],
  pattern: string,
  { velocity, gate }: Articulation,
): NoteEvent[] {
  return voicings.flatMap((voicing, barIndex) => {
    const keys = voicing.split(' ').map(parsePitch);
    return parseSteps(pattern, barIndex).flatMap(({ symbol, startBeat, durationBeats }) =>
      selectStrings(keys, symbol).map((key, stringIndex) => ({
        key,
        startBeat: startBeat + stringIndex * STRING_DELAY_BEATS,
        durationBeats: gate * durationBeats,
        velocity: velocity + (symbol === 'D' ? ACCENT_VELOCITY : 0),
      })),
    );
  });
}

function selectStrings(keys: number[], symbol: string): number[] {
  if (symbol === 'u') return keys.slice(-UPSTROKE_STRING_COUNT).reverse();
  return /\d/.test(symbol) ? [keys[Number(symbol)]!] : keys;
}
