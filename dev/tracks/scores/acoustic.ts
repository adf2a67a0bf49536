/** Folk in G major: G, D/F#, Em, C, G, C, Am7, D, in open guitar voicings. */
import { parseDrums, parseNotes, playVoicings, repeatBars } from '../notation';
import type { Score } from '../Score';

const G_MAJOR = 'G2 B2 D3 G3 D4 G4';
const C_ADD_9 = 'C3 E3 G3 D4 G4';
const STRUMMED_VOICINGS = [
  G_MAJOR,
  'F#2 A2 D3 A3 D4 F#4',
  'E2 B2 E3 G3 B3 E4',
  C_ADD_9,
  G_MAJOR,
  C_ADD_9,
  'A2 E3 G3 C4 E4',
  'D3 A3 D4 F#4',
];
const PICKED_VOICINGS = [
  'G3 D4 G4 B4',
  'F#3 D4 F#4 A4',
  'G3 E4 G4 B4',
  'G3 E4 G4 C5',
  'G3 D4 G4 B4',
  'G3 E4 G4 C5',
  'A3 E4 G4 C5',
  'A3 D4 F#4 A4',
];
const FIDDLE_BARS = [
  '>B4:1.5 A4:.25 B4:.25 >D5:1.5 B4:.5',
  '>A4:1.5 B4:.25 A4:.25 F#4:1 D4:1',
  'E4:.5 G4:.5 >B4:1 >E5:1.5 D5:.5',
  '>E5:.5 D5:.5 C5:2 r:.5 D5:.5',
  '>G5:1.5 F#5:.25 E5:.25 >D5:1 B4:1',
  'C5:.5 D5:.5 >E5:1 G5:1 E5:.5 D5:.5',
  '>C5:1.5 B4:.5 A4:1 G4:1',
  '>A4:3 r:.5 A4:.5',
];
const BASS_BARS = [
  '>G1:1.5 G2:.5 >D2:1.5 G2:.5',
  '>F#2:1.5 F#2:.5 >A1:1 D2:1',
  '>E2:1.5 E2:.5 >B1:1.5 B1:.5',
  '>C2:1.5 C2:.5 >B1:1 A1:1',
  '>G1:1.5 G2:.5 >D2:1 B1:1',
  '>C2:1.5 C2:.5 >C2:1 B1:1',
  '>A1:1.5 A1:.5 >E2:1 C2:1',
  '>D2:1.5 D2:.5 >C2:1 A1:1',
];
const BRUSH_KIT = 40;

export const acoustic: Score = {
  bpm: 92,
  barCount: 8,
  swingRatio: 0.5,
  timingDeviationMs: 12,
  parts: [
    {
      name: 'fiddle',
      program: 110,
      levelDb: -1,
      pan: 0.1,
      reverbSend: 0.5,
      notes: parseNotes(FIDDLE_BARS, { velocity: 84, gate: 1 }),
    },
    {
      name: 'steel-string guitar',
      program: 25,
      levelDb: 0,
      pan: -0.45,
      reverbSend: 0.3,
      notes: playVoicings(STRUMMED_VOICINGS, 'D...D.du.ud.D.du', { velocity: 84, gate: 1 }),
    },
    {
      name: 'nylon-string guitar',
      program: 24,
      levelDb: -4,
      pan: 0.65,
      reverbSend: 0.35,
      notes: playVoicings(PICKED_VOICINGS, '02130312', { velocity: 90, gate: 1.9 }),
    },
    {
      name: 'upright bass',
      program: 32,
      levelDb: -2,
      reverbSend: 0.05,
      notes: parseNotes(BASS_BARS, { velocity: 90, gate: 0.95 }),
    },
    {
      name: 'kick and brushes',
      program: BRUSH_KIT,
      isPercussion: true,
      levelDb: -7,
      reverbSend: 0.25,
      notes: parseDrums({
        kick: repeatBars(['x..ox...'], 8),
        snare: repeatBars(['..o.X..o..o.X.oo', '..o.X..o.oo.Xoxx'], 4),
      }),
    },
    {
      name: 'shakers and hi-hat',
      program: 0,
      isPercussion: true,
      levelDb: -8.5,
      reverbSend: 0.2,
      notes: parseDrums({
        cabasa: repeatBars(['XoxoXoxoXoxoXoxx'], 8),
        closedHiHat: repeatBars(['xxxxxxxx'], 8),
        tambourine: repeatBars(['...x', '.x.x'], 4),
      }),
    },
  ],
};
