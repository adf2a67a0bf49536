import { parseDrums, parseNotes, parsePitch, playVoicings } from './notation';
import { DRUM_KEYS } from './Score';

const ARTICULATION = { velocity: 80, gate: 1 };

test.each([
  ['C4', 60],
  ['F#3', 54],
  ['Bb1', 34],
])('%s is MIDI note %i', (pitch, expectedKey) => {
  expect(parsePitch(pitch)).toBe(expectedKey);
});

test('a chord after a rest starts together, counted from the first bar', () => {
  expect(parseNotes(['r:4', 'r:1 C4+E4:3'], ARTICULATION)).toMatchObject([
    { key: 60, startBeat: 5, durationBeats: 3 },
    { key: 64, startBeat: 5, durationBeats: 3 },
  ]);
});

test('a bar of the wrong length is rejected', () => {
  expect(() => parseNotes(['C4:3'], ARTICULATION)).toThrow('has 3 beats');
});

test('a drum pattern divides its bar evenly', () => {
  expect(parseDrums({ snare: ['', '.X.o'] })).toMatchObject([
    { key: DRUM_KEYS.snare, startBeat: 5, velocity: 112 },
    { key: DRUM_KEYS.snare, startBeat: 7, velocity: 58 },
  ]);
});

test('an upstroke plays the strings from the top', () => {
  const keys = playVoicings(['C4 E4 G4'], 'u', ARTICULATION).map(({ key }) => key);
  expect(keys).toEqual([67, 64, 60]);
});
