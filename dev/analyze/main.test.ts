import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { createStageCheck } from '@/dev/testing/checkRecordings';
import { createSine } from '@/dev/testing/signals';

import { readRecording } from './recording';

const directory = mkdtempSync(path.join(tmpdir(), 'howlscout-analyze-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeWav(name: string, channels: Float32Array[], sampleRate = 48000, bitDepth = '16') {
  const wavFile = new WaveFile();
  wavFile.fromScratch(channels.length, sampleRate, '32f', channels);
  wavFile.toBitDepth(bitDepth);
  const filePath = path.join(directory, name);
  writeFileSync(filePath, wavFile.toBuffer());
  return filePath;
}

function runAnalyze(...commandArguments: string[]) {
  const nodeArguments = ['--import', 'tsx', path.join(__dirname, 'main.ts'), ...commandArguments];
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}

describe('analyze', () => {
  it('prints the result of a check as JSON', () => {
    const { samples, sampleRate, feedbackHz } = createStageCheck(
      { gainDb: 0.5 },
      { sampleRate: 16000 },
    );
    const file = writeWav('howl.wav', [samples], sampleRate);
    expect(JSON.parse(runAnalyze('check', file).stdout)).toEqual({
      file,
      status: 'measured',
      bands: expect.arrayContaining([{ centerHz: expect.closeTo(feedbackHz, 0), score: 1 }]),
      peakLampScore: 1,
      humDetected: false,
      hissDetected: false,
    });
  });

  it('names each bad file on one line and still analyzes the rest', () => {
    const textFile = path.join(directory, 'text.wav');
    writeFileSync(textFile, 'not audio');
    const shortFile = writeWav('short.wav', [createSine({ frequencyHz: 1000, durationSec: 0.5 })]);
    const toneFile = writeWav('tone.wav', [createSine({ frequencyHz: 1000, durationSec: 2 })]);
    const { status, stdout, stderr } = runAnalyze('live', textFile, shortFile, toneFile);
    expect(stderr.trim().split('\n')).toEqual([
      expect.stringContaining(`${textFile}: `),
      `${shortFile}: too short: 0.50 s, at least 1 s required`,
    ]);
    expect(JSON.parse(stdout).markers).toHaveLength(1);
    expect(status).toBe(1);
  });

  it('prints its usage for an unknown suite', () => {
    expect(runAnalyze('spectrum', 'a.wav')).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('usage:'),
    });
  });
});

describe('readRecording', () => {
  it.each(['8', '16', '24', '32f'])('scales the first channel of a %s-bit file', (bitDepth) => {
    const channels = [Float32Array.of(0.5, -0.25), Float32Array.of(0, 0)];
    const { samples, sampleRate } = readRecording(
      writeWav('stereo.wav', channels, 44100, bitDepth),
    );
    expect([...samples]).toEqual([expect.closeTo(0.5, 1), expect.closeTo(-0.25, 1)]);
    expect(sampleRate).toBe(44100);
  });
});
