/**
 * A swung twelve-bar blues in F:
 * F7 | Bb7 | F7 | Cm7 F7 | Bb7 | Bdim7 | F7 | D7 | Gm7 | C7 | F7 D7 | Gm7 C7.
 */
import { parseDrums, parseNotes, repeatBars } from '../notation';
import type { Score } from '../Score';

// Rootless piano voicings; the bass has the roots.
const F13 = 'Eb3+A3+D4+G4+C5';
const B_FLAT_13 = 'D3+Ab3+C4+G4+C5';
const C_MINOR_9 = 'Eb3+Bb3+D4+G4';
const B_DIMINISHED = 'D3+Ab3+B3+F4+B4';
const D7_FLAT_9 = 'F#3+C4+Eb4+A4';
const G_MINOR_9 = 'F3+Bb3+D4+A4';
const C13 = 'E3+Bb3+D4+A4';

const PIANO_BARS = [
  `>${F13}:1.5 ${F13}:.5 r:2`,
  `r:.5 ${B_FLAT_13}:1 r:.5 >${B_FLAT_13}:1.5 r:.5`,
  `>${F13}:1.5 ${F13}:.5 r:1 ${F13}:1`,
  `${C_MINOR_9}:1.5 r:1 >${F13}:1.5`,
  `>${B_FLAT_13}:1.5 ${B_FLAT_13}:.5 r:2`,
  `r:.5 ${B_DIMINISHED}:1 r:.5 >${B_DIMINISHED}:1.5 r:.5`,
  `>${F13}:1.5 ${F13}:1.5 r:1`,
  `${D7_FLAT_9}:1.5 r:1 >${D7_FLAT_9}:1.5`,
  `>${G_MINOR_9}:1.5 ${G_MINOR_9}:.5 r:2`,
  `r:.5 ${C13}:1 r:.5 >${C13}:1.5 r:.5`,
  `${F13}:1.5 >${D7_FLAT_9}:2 r:.5`,
  `${G_MINOR_9}:1.5 >${C13}:2 r:.5`,
];
const SAXOPHONE_BARS = [
  'r:.5 C4:.5 D4:.5 >F4:.5 Ab4:.5 >A4:1 F4:.5',
  '>Ab4:1 G4:.5 >F4:1.5 r:1',
  'r:.5 C4:.5 D4:.5 >F4:.5 Ab4:.5 >A4:.5 C5:.5 >D5:.5',
  '>C5:1 Bb4:.5 G4:.5 A4:.5 >Eb4:1 r:.5',
  'r:.5 D4:.5 F4:.5 >G4:.5 Ab4:.5 >C5:1 Bb4:.5',
  '>Ab4:1 F4:.5 >D4:1.5 r:1',
  'r:.5 C4:.5 F4:.5 >A4:.5 C5:1 A4:.5 Bb4:.5',
  '>C5:.5 Eb5:.5 D5:.5 >C5:.5 A4:.5 >F#4:1 A4:.5',
  '>Bb4:1.5 A4:.5 G4:.5 >F4:.5 D4:.5 F4:.5',
  '>E4:.5 G4:.5 Bb4:.5 >A4:1.5 G4:.5 Ab4:.5',
  '>A4:.5 F4:2 r:1.5',
  'r:1 D4:.5 >F4:.5 E4:.5 >C4:1 r:.5',
];
const WALKING_BASS_BARS = [
  'F1:1 >A1:1 C2:1 >B1:1',
  'Bb1:1 >D2:1 F2:1 >E2:1',
  'F2:1 >Eb2:1 D2:1 >Db2:1',
  'C2:1 >G1:1 F1:1 >A1:1',
  'Bb1:1 >D2:1 F2:1 >Bb2:1',
  'B2:1 >Ab2:1 F2:1 >E2:1',
  'F2:1 >C2:1 A1:1 >Eb2:1',
  'D2:1 >F#2:1 A2:1 >Ab2:1',
  'G2:1 >D2:1 Bb1:1 >B1:1',
  'C2:1 >E2:1 G2:1 >E2:1',
  'F2:1 >Eb2:1 D2:1 >A1:1',
  'G1:1 >Bb1:1 C2:1 >C2:.5 G1:.5',
];
const JAZZ_KIT = 32;

export const jazz: Score = {
  bpm: 138,
  barCount: 12,
  swingRatio: 0.65,
  timingDeviationMs: 14,
  parts: [
    {
      name: 'alto saxophone',
      program: 65,
      levelDb: 0,
      pan: 0.2,
      reverbSend: 0.4,
      notes: parseNotes(SAXOPHONE_BARS, { velocity: 90, gate: 0.95 }),
    },
    {
      name: 'piano',
      program: 0,
      levelDb: -3,
      pan: -0.4,
      reverbSend: 0.35,
      notes: parseNotes(PIANO_BARS, { velocity: 80, gate: 0.9 }),
    },
    {
      name: 'upright bass',
      program: 32,
      levelDb: -1.5,
      reverbSend: 0.08,
      notes: parseNotes(WALKING_BASS_BARS, { velocity: 94, gate: 0.95 }),
    },
    {
      name: 'kick and snare',
      program: JAZZ_KIT,
      isPercussion: true,
      levelDb: -11,
      reverbSend: 0.25,
      notes: parseDrums({
        kick: repeatBars(['oooo', 'oooo', 'oooo', 'o.o.o..x'], 3),
        snare: repeatBars(['...o....', '.o....x.', '.....o..', '...x.ox.'], 3),
        sideStick: repeatBars(['...x', '', '...x', ''], 3),
      }),
    },
    {
      name: 'cymbals',
      program: JAZZ_KIT,
      isPercussion: true,
      levelDb: -5,
      reverbSend: 0.2,
      notes: parseDrums({
        ride: repeatBars(['x.Xxx.Xx', 'x.Xxx.Xx', 'x.X.x.Xx', 'x.XxxxXx'], 3),
        pedalHiHat: repeatBars(['.X.X'], 12),
        crash: ['o'],
      }),
    },
  ],
};
