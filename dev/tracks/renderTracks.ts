/**
 * `npm run tracks`: renders scores/ to assets/tracks/. Needs FluidSynth, SoX and the MuseScore
 * General soundfont (Debian: fluidsynth, sox, musescore-general-soundfont; or set SOUNDFONT_PATH).
 */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { format } from 'prettier';

import type { Genre } from '@/src/training/quizOptions';
import { TRACK_SAMPLE_RATE } from '@/src/training/sound/equalizer';

import { TRACK_DIRECTORY } from './decodeTrack';
import {
  applyKWeighting,
  measureBandLevelsDb,
  measureLoudnessLufs,
  measurePeakDb,
  type Channels,
} from './measurements';
import { mixScore } from './mixdown';
import type { Score } from './Score';
import { acoustic } from './scores/acoustic';
import { jazz } from './scores/jazz';
import { pop } from './scores/pop';
import { rock } from './scores/rock';

const SCORES: Record<Genre, Score> = { pop, rock, jazz, acoustic };

function writeFlac(channels: Channels, fileName: string): void {
  const interleaved = Float32Array.from(
    { length: 2 * channels[0]!.length },
    (_, index) => channels[index % 2]![index >> 1]!,
  );
  const inputOptions = ['--type=f32', `--rate=${TRACK_SAMPLE_RATE}`, '--channels=2', '-'];
  // -R seeds the dither, so that an unchanged score gives an identical file.
  execFileSync('sox', ['-R', ...inputOptions, '--bits=16', path.join(TRACK_DIRECTORY, fileName)], {
    input: interleaved,
  });
}

async function renderTracks(): Promise<void> {
  const weightedLevelsDb: Record<string, number[]> = {};
  for (const [genre, score] of Object.entries(SCORES)) {
    const mix = mixScore(score);
    writeFlac(mix, `${genre}.flac`);
    weightedLevelsDb[genre] = measureBandLevelsDb(mix.map(applyKWeighting)).map((levelDb) =>
      Number(levelDb.toFixed(1)),
    );
    const loudness = measureLoudnessLufs(mix).toFixed(1);
    console.log(`${genre}: ${loudness} LUFS, peak ${measurePeakDb(mix).toFixed(1)} dBFS`);
  }
  writeFileSync(
    path.join(TRACK_DIRECTORY, 'weightedLevelsDb.json'),
    await format(JSON.stringify(weightedLevelsDb), { parser: 'json', printWidth: 100 }),
  );
}

void renderTracks();
