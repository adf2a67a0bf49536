/** Dance pop in A minor: Am, F, C, G twice, over four on the floor. */
import { parseDrums, parseNotes, playVoicings, repeatBars, transposeNotes } from '../notation';
import type { Score } from '../Score';

const HOOK_BAR = 'r:.5 >E5:.5 E5:.5 D5:.5 C5:.75 D5:.75 >E5:.5';
const MELODY = parseNotes(
  [
    HOOK_BAR,
    '>C5:1.5 A4:1.5 r:.5 G4:.5',
    'G4:.5 >E5:.5 E5:.5 D5:.5 C5:.75 D5:.75 >E5:.5',
    '>D5:3 r:1',
    HOOK_BAR,
    '>A5:1 G5:.5 F5:1 E5:.5 C5:1',
    'E5:.75 >G5:.75 E5:.5 D5:.5 C5:1 D5:.5',
    '>D5:1.5 B4:1.5 r:1',
  ],
  { velocity: 88, gate: 0.9 },
);
const BASS_BARS = [
  '>A1:.75 A1:.75 A2:.5 r:.5 A1:.5 A2:.5 G1:.5',
  '>F1:.75 F1:.75 F2:.5 r:.5 F1:.5 A1:.5 B1:.5',
  '>C2:.75 C2:.75 C3:.5 r:.5 C2:.5 C3:.5 C2:.5',
  '>G1:.75 G1:.75 G2:.5 r:.5 G1:.5 D2:.5 B1:.5',
];
const PIANO_VOICINGS = ['A2 A3 C4 E4', 'F2 A3 C4 F4', 'C3 G3 C4 E4', 'G2 G3 B3 D4'];
const GUITAR_VOICINGS = ['A4 C5 E5', 'A4 C5 F5', 'G4 C5 E5', 'G4 B4 D5'];
const STRING_VOICINGS = ['E4 A4 C6', 'F4 A4 C6', 'E4 G4 C6', 'D4 G4 B5'];

export const pop: Score = {
  bpm: 112,
  barCount: 8,
  swingRatio: 0.5,
  timingDeviationMs: 7,
  parts: [
    { name: 'saw lead', program: 81, levelDb: 0, reverbSend: 0.45, notes: MELODY },
    {
      name: 'glockenspiel',
      program: 9,
      levelDb: -13,
      pan: 0.3,
      reverbSend: 0.5,
      notes: transposeNotes(MELODY, 12),
    },
    {
      name: 'bright piano',
      program: 1,
      levelDb: -2,
      pan: -0.25,
      reverbSend: 0.3,
      notes: playVoicings(repeatBars(PIANO_VOICINGS, 2), 'D..d..d.D..d..d.', {
        velocity: 86,
        gate: 0.9,
      }),
    },
    {
      name: 'clean guitar',
      program: 27,
      levelDb: -8,
      pan: 0.7,
      reverbSend: 0.3,
      notes: playVoicings(repeatBars(GUITAR_VOICINGS, 2), '..duD.du..duD.du', {
        velocity: 84,
        gate: 0.4,
      }),
    },
    {
      name: 'strings',
      program: 48,
      levelDb: -8,
      pan: -0.3,
      reverbSend: 0.6,
      notes: playVoicings(repeatBars(STRING_VOICINGS, 2), 'd', { velocity: 88, gate: 1 }),
    },
    {
      name: 'fingered bass',
      program: 33,
      levelDb: -1,
      reverbSend: 0,
      notes: parseNotes(repeatBars(BASS_BARS, 2), { velocity: 96, gate: 0.85 }),
    },
    {
      name: 'kick',
      program: 0,
      isPercussion: true,
      levelDb: -5,
      reverbSend: 0,
      notes: parseDrums({ kick: repeatBars(['XXXX'], 8) }),
    },
    {
      name: 'snare and claps',
      program: 0,
      isPercussion: true,
      levelDb: -5,
      reverbSend: 0.35,
      notes: parseDrums({
        snare: [...repeatBars(['.X.X'], 7), '....X.....o.XoxX'],
        clap: repeatBars(['.x.x'], 8),
      }),
    },
    {
      name: 'cymbals',
      program: 0,
      isPercussion: true,
      levelDb: -7,
      reverbSend: 0.15,
      notes: parseDrums({
        closedHiHat: repeatBars(['xoXoxoXoxoXoxoXo', 'xoXoxoXoxoXoxo..'], 4),
        openHiHat: repeatBars(['', '.......x'], 4),
        shaker: repeatBars(['xoxxxoxxxoxxxoxx'], 8),
        crash: ['x', '', '', '', 'x'],
      }),
    },
  ],
};
