import { createResult } from '@/dev/testing/checkRecords';

import { checkResultSchema, createMeasurement, type MeasuredAnalysis } from './checkResult';
import type { VoiceProfile } from '../voice/voiceProfileStore';

const FLAT_SPECTRUM_DB = Array<number>(31).fill(-50);
const PROFILE: VoiceProfile = { id: 'current', createdAt: '', spectrum: FLAT_SPECTRUM_DB };
const MUDDY_BAND_INDEXES = [10, 11, 12, 13, 14];
const MUDDY_ANALYSIS: MeasuredAnalysis = {
  status: 'measured',
  bands: [],
  peakLampScore: 0,
  ambientDbfs: -60,
  humHz: 60,
  hissDetected: false,
  voiceSpectrumDb: FLAT_SPECTRUM_DB.map((levelDb, index) =>
    MUDDY_BAND_INDEXES.includes(index) ? levelDb + 7 : levelDb,
  ),
};

test('a measurement holds the hum’s mains frequency', () => {
  expect(createMeasurement('id', MUDDY_ANALYSIS, undefined)).toMatchObject({
    humDetected: true,
    humHz: 60,
  });
});

test('with a profile, a measurement holds the voice issues', () => {
  expect(createMeasurement('id', MUDDY_ANALYSIS, PROFILE).voiceIssues).toEqual([
    { kind: 'muddy', severity: 2 },
  ]);
});

test.each([
  ['a profile', MUDDY_ANALYSIS, undefined],
  ['a voice spectrum', { ...MUDDY_ANALYSIS, voiceSpectrumDb: null }, PROFILE],
])('without %s, the voice is not compared', (_missing, analysis, profile) => {
  expect(createMeasurement('id', analysis, profile)).toMatchObject({
    isVoiceCompared: false,
    voiceIssues: [],
  });
});

test.each([
  [500, true],
  [501, false],
])('a note of %d emoji is valid: %s', (length, isValid) => {
  const result = createResult(1, { note: '🎤'.repeat(length) });
  expect(checkResultSchema.safeParse(result).success).toBe(isValid);
});
