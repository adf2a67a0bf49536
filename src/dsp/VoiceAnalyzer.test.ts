import { runCheck } from '@/dev/analyze/analyzeCheck';
import { createDryCheck, delaySignal } from '@/dev/testing/checkRecordings';
import {
  amplifySignal,
  createRoomNoiseSignal,
  createSilence,
  createSpeech,
  createWhiteNoise,
  TEST_SAMPLE_RATE,
} from '@/dev/testing/signals';

import { AMBIENT_DURATION_SEC } from './CheckAnalyzer';
import { VoiceAnalyzer } from './VoiceAnalyzer';

function measureVoice(samples: Float32Array): number[] | null {
  const analyzer = new VoiceAnalyzer(TEST_SAMPLE_RATE);
  analyzer.push(samples);
  return analyzer.getVoiceSpectrumDb();
}

describe('VoiceAnalyzer', () => {
  const durationSec = 10;

  it('gives 31 finite levels for speech', () => {
    expect(measureVoice(createSpeech({ durationSec }))!.filter(Number.isFinite)).toHaveLength(31);
  });

  it.each([
    ['silence', () => createSilence({ durationSec })],
    ['steady noise', () => createRoomNoiseSignal({ durationSec })],
    ['steady noise that switches on', () => delaySignal(createWhiteNoise({ durationSec }), 1)],
  ])('gives null for %s', (_, createSamples) => {
    expect(measureVoice(createSamples())).toBeNull();
  });

  it('follows the input level in every band', () => {
    const speech = createSpeech({ durationSec });
    const expectedDb = measureVoice(speech)!.map((levelDb) => expect.closeTo(levelDb - 12, 1));
    expect(measureVoice(amplifySignal(speech, -12))).toEqual(expectedDb);
  });

  it('agrees with a Monitor check of the same speech', () => {
    const recording = createDryCheck();
    const ambientFrameCount = Math.floor((AMBIENT_DURATION_SEC * TEST_SAMPLE_RATE) / 2048) - 1;
    const levelsDb = measureVoice(recording.samples.subarray(ambientFrameCount * 2048))!;
    expect(runCheck(recording)).toMatchObject({
      voiceSpectrumDb: levelsDb.map((levelDb) => expect.closeTo(levelDb, 0)),
    });
  });
});
