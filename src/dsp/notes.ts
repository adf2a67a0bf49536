export const STANDARD_PITCH_HZ = 440;
export const SEMITONES_PER_OCTAVE = 12;
const A4_MIDI_NOTE = 69;
const PITCH_CLASS_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];

export type Note = { midiNote: number; name: string; octave: number };

export function getNote(midiNote: number): Note {
  'worklet';
  const octaveIndex = Math.floor(midiNote / SEMITONES_PER_OCTAVE);
  const name = PITCH_CLASS_NAMES[midiNote - octaveIndex * SEMITONES_PER_OCTAVE]!;
  return { midiNote, name, octave: octaveIndex - 1 };
}

/** Equal-tempered frequency of `midiNote` when A4 is `referencePitchHz`. */
export function getNoteFrequencyHz(midiNote: number, referencePitchHz: number): number {
  return referencePitchHz * 2 ** ((midiNote - A4_MIDI_NOTE) / SEMITONES_PER_OCTAVE);
}

/** The nearest note, and the offset from it in cents (negative is flat). */
export function findNearestNote(
  frequencyHz: number,
  referencePitchHz: number,
): Note & { cents: number } {
  'worklet';
  const fractionalNote =
    A4_MIDI_NOTE + SEMITONES_PER_OCTAVE * Math.log2(frequencyHz / referencePitchHz);
  const midiNote = Math.round(fractionalNote);
  return { ...getNote(midiNote), cents: 100 * (fractionalNote - midiNote) };
}
