import { getMidiNote, stepSemitone, type NoteKey } from './noteKeys';

function parseKey(name: string): NoteKey {
  const [, letter, accidental, octave] = /^([A-G])([♭♯]?)(\d)$/.exec(name)!;
  return { letter, accidental, octave: Number(octave) } as NoteKey;
}

test.each([
  ['C4', 60],
  ['A4', 69],
  ['D♭4', 61],
  ['F♯1', 30],
])('%s is MIDI note %d', (name, midiNote) => {
  expect(getMidiNote(parseKey(name))).toBe(midiNote);
});

test.each([
  ['C4', 1, 'C♯4'],
  ['D4', -1, 'D♭4'],
  ['D♭4', -1, 'C4'],
  ['D♭4', 1, 'D4'],
  ['E4', 1, 'F4'],
  ['B4', 1, 'C5'],
  ['C4', -1, 'B3'],
] as const)('%s stepped by %d is %s', (name, direction, expectedName) => {
  expect(stepSemitone(parseKey(name), direction)).toEqual(parseKey(expectedName));
});

test('there is no step below C1 or above B7', () => {
  expect(stepSemitone(parseKey('C1'), -1)).toBeNull();
  expect(stepSemitone(parseKey('B7'), 1)).toBeNull();
});
