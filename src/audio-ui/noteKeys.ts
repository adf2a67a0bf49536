import { getNote, SEMITONES_PER_OCTAVE } from '@/src/dsp/notes';
import { OCTAVE_RANGE } from '@/src/storage/userSettings';

export const NOTE_LETTERS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'] as const;
export type NoteLetter = (typeof NOTE_LETTERS)[number];

/** A note as it is spelled, so that D lowered is D♭ and stays on the D button. */
export type NoteKey = { letter: NoteLetter; accidental: '' | '♭' | '♯'; octave: number };

const LETTER_SEMITONES: Record<NoteLetter, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTAL_SEMITONES = { '': 0, '♭': -1, '♯': 1 };

export function getMidiNote({ letter, accidental, octave }: NoteKey): number {
  return (
    (octave + 1) * SEMITONES_PER_OCTAVE +
    LETTER_SEMITONES[letter] +
    ACCIDENTAL_SEMITONES[accidental]
  );
}

/** The note a semitone from `key`, or null outside OCTAVE_RANGE. */
export function stepSemitone(key: NoteKey, direction: -1 | 1): NoteKey | null {
  const { name, octave } = getNote(getMidiNote(key) + direction);
  if (octave < OCTAVE_RANGE.minimum || octave > OCTAVE_RANGE.maximum) return null;
  const naturalLetter = NOTE_LETTERS.find((letter) => letter === name);
  if (naturalLetter) return { letter: naturalLetter, accidental: '', octave };
  // An accidental's neighbours are naturals, so `key` is one here.
  return { letter: key.letter, accidental: direction > 0 ? '♯' : '♭', octave };
}
