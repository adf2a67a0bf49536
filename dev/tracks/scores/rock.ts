/** Hard rock in E minor: power chords on E, E, G, A, C, D, E, B under a pentatonic lead. */
import { parseDrums, parseNotes, playVoicings, repeatBars } from '../notation';
import type { Score } from '../Score';

const POWER_CHORDS = [
  'E2 B2 E3',
  'E2 B2 E3',
  'G2 D3 G3',
  'A2 E3 A3',
  'C3 G3 C4',
  'D3 A3 D4',
  'E2 B2 E3',
  'B2 F#3 B3',
];
const ORGAN_VOICINGS = [
  'B3 E4 G4',
  'B3 E4 G4',
  'B3 D4 G4',
  'A3 E4 A4',
  'C4 E4 G4',
  'D4 F#4 A4',
  'B3 E4 G4',
  'B3 F#4 B4',
];
const LEAD_BARS = [
  'r:.5 B4:.5 D5:.5 >E5:1.5 D5:.5 B4:.5',
  '>A4:.5 B4:.5 G4:.5 >E4:2 r:.5',
  'r:.5 B4:.5 D5:.5 >G5:1.5 E5:.5 D5:.5',
  '>E5:3 r:.5 D5:.5',
  '>E5:1 G5:.5 >E5:1 D5:.5 E5:.5 G5:.5',
  '>A5:1.5 F#5:1 E5:.5 D5:1',
  '>E5:1.5 D5:.25 B4:.25 A4:.5 G4:.5 A4:1',
  '>B4:3 r:1',
];
const BASS_BARS = [
  '>E1:.5 E1:.5 E2:.5 >E1:.5 E1:.5 E2:.5 >D2:.5 B1:.5',
  '>E1:.5 E1:.5 E2:.5 >E1:.5 E1:.5 E1:.5 >E1:.5 F#1:.5',
  '>G1:.5 G1:.5 G1:.5 >G1:.5 G1:.5 G1:.5 >D2:.5 G1:.5',
  '>A1:.5 A1:.5 A1:.5 >A1:.5 A1:.5 A1:.5 >A1:.5 B1:.5',
  '>C2:.5 C2:.5 C2:.5 >C2:.5 C2:.5 C2:.5 >G1:.5 C2:.5',
  '>D2:.5 D2:.5 D2:.5 >D2:.5 D2:.5 D2:.5 >A1:.5 D2:.5',
  '>E2:.5 E2:.5 E2:.5 >E2:.5 E2:.5 E2:.5 >D2:.5 A1:.5',
  '>B1:.5 B1:.5 B1:.5 >B1:.5 B1:.5 B1:.5 >A1:.5 G1:.5',
];
const POWER_KIT = 16;

export const rock: Score = {
  bpm: 122,
  barCount: 8,
  swingRatio: 0.5,
  timingDeviationMs: 11,
  parts: [
    {
      name: 'lead guitar',
      program: 29,
      levelDb: 0,
      pan: 0.1,
      reverbSend: 0.45,
      notes: parseNotes(LEAD_BARS, { velocity: 100, gate: 0.97 }),
    },
    {
      name: 'left rhythm guitar',
      program: 30,
      levelDb: -2.5,
      pan: -0.8,
      reverbSend: 0.2,
      notes: playVoicings(POWER_CHORDS, 'D..D..Dd', { velocity: 98, gate: 0.95 }),
    },
    {
      name: 'right rhythm guitar',
      program: 29,
      levelDb: -3,
      pan: 0.8,
      reverbSend: 0.2,
      notes: playVoicings(POWER_CHORDS, 'DddDddDd', { velocity: 92, gate: 0.75 }),
    },
    {
      name: 'rock organ',
      program: 18,
      levelDb: -9,
      pan: -0.2,
      reverbSend: 0.4,
      notes: playVoicings(ORGAN_VOICINGS, 'd', { velocity: 90, gate: 0.97 }),
    },
    {
      name: 'picked bass',
      program: 34,
      levelDb: -1,
      reverbSend: 0,
      notes: parseNotes(BASS_BARS, { velocity: 96, gate: 0.88 }),
    },
    {
      name: 'kick',
      program: POWER_KIT,
      isPercussion: true,
      levelDb: -5,
      reverbSend: 0.05,
      notes: parseDrums({ kick: repeatBars(['X..xX...', 'X..xXx..'], 4) }),
    },
    {
      name: 'snare and toms',
      program: POWER_KIT,
      isPercussion: true,
      levelDb: -3.5,
      reverbSend: 0.35,
      notes: parseDrums({
        snare: [
          ...repeatBars(['.X.X'], 3),
          '....X..o....X.xx',
          ...repeatBars(['.X.X'], 3),
          '....X...Xx......',
        ],
        highTom: [...repeatBars([''], 7), '..........Xx....'],
        lowTom: [...repeatBars([''], 7), '............Xx..'],
        floorTom: [...repeatBars([''], 7), '..............XX'],
      }),
    },
    {
      name: 'cymbals',
      program: POWER_KIT,
      isPercussion: true,
      levelDb: -4,
      reverbSend: 0.15,
      notes: parseDrums({
        closedHiHat: [...repeatBars(['XxXxXxX.'], 4), ...repeatBars(['.x.x.x.x'], 4)],
        openHiHat: [...repeatBars(['.......x'], 4), ...repeatBars(['xxxx'], 3), 'xx..'],
        crash: ['X', '', '', '', 'X'],
        secondCrash: ['', '', 'x', '', '', '', 'x'],
      }),
    },
  ],
};
