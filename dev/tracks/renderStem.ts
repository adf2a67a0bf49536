import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { RandomSource } from '@/src/dsp/random';
import { TRACK_SAMPLE_RATE } from '@/src/training/sound/equalizer';

import type { Channels } from './measurements';
import { createMidiFile, getLoopDurationSec, LEAD_IN_SEC } from './midiFile';
import type { Part, Score } from './Score';

/** Where Debian's musescore-general-soundfont installs it. */
const DEFAULT_SOUNDFONT_PATH = '/usr/share/sounds/sf3/MuseScore_General_Full.sf3';
const FLUIDSYNTH_SETTINGS = {
  'audio.file.format': 'float',
  'audio.file.type': 'raw',
  'synth.sample-rate': TRACK_SAMPLE_RATE,
  'synth.dynamic-sample-loading': 1,
  'synth.chorus.active': 0,
  'synth.reverb.room-size': 0.55,
  'synth.reverb.damp': 0.3,
  'synth.reverb.width': 1,
  'synth.reverb.level': 0.7,
};

/** Returns interleaved stereo samples. */
function runFluidSynth(midiFile: Buffer): Float32Array {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'howlscout-stem-'));
  const midiPath = path.join(temporaryDirectory, 'stem.mid');
  const audioPath = path.join(temporaryDirectory, 'stem.raw');
  try {
    writeFileSync(midiPath, midiFile);
    execFileSync('fluidsynth', [
      '-niq',
      ...Object.entries(FLUIDSYNTH_SETTINGS).flatMap(([name, value]) => ['-o', `${name}=${value}`]),
      `--fast-render=${audioPath}`,
      process.env.SOUNDFONT_PATH ?? DEFAULT_SOUNDFONT_PATH,
      midiPath,
    ]);
    return new Float32Array(Uint8Array.from(readFileSync(audioPath)).buffer);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

/** Renders `part` as a seamless loop: what sounds past either end is added to the other end. */
export function renderStem(score: Score, part: Part, random: RandomSource): Channels {
  const interleaved = runFluidSynth(createMidiFile(score, part, random));
  const loopFrameCount = Math.round(getLoopDurationSec(score) * TRACK_SAMPLE_RATE);
  const frameOffset = loopFrameCount - LEAD_IN_SEC * TRACK_SAMPLE_RATE;
  return [0, 1].map((channelIndex) => {
    const loop = new Float32Array(loopFrameCount);
    for (let frame = 0; 2 * frame < interleaved.length; frame++) {
      loop[(frame + frameOffset) % loopFrameCount]! += interleaved[2 * frame + channelIndex]!;
    }
    return loop;
  });
}
