/** Whole Monitor check recordings: the ambient phase, the voice and the hold. */
import type { Recording } from '@/dev/analyze/recording';
import { SimulatedStage, type StageSettings } from '@/dev/stage/SimulatedStage';
import { AMBIENT_DURATION_SEC, HOLD_DURATION_SEC } from '@/src/dsp/CheckAnalyzer';

import {
  concatenateSignals,
  createRoomNoiseSignal,
  createSilence,
  createSpeech,
  mixSignals,
  TEST_SAMPLE_RATE,
} from './signals';

const VOICE_DURATION_SEC = 8;
export const HOLD_START_SEC = AMBIENT_DURATION_SEC + VOICE_DURATION_SEC;
export const CHECK_DURATION_SEC = HOLD_START_SEC + HOLD_DURATION_SEC;

export function delaySignal(signal: Float32Array, delaySec: number): Float32Array {
  return concatenateSignals(createSilence({ durationSec: delaySec }), signal);
}

/** A check without a loop: room noise at -70 dBFS and speech at -30 dBFS, plus `addedSignals`. */
export function createDryCheck(...addedSignals: Float32Array[]): Recording {
  const samples = mixSignals(
    createRoomNoiseSignal({ durationSec: CHECK_DURATION_SEC, levelDb: -70 }),
    delaySignal(
      createSpeech({ durationSec: VOICE_DURATION_SEC, levelDb: -30 }),
      AMBIENT_DURATION_SEC,
    ),
    ...addedSignals,
  );
  return { samples, sampleRate: TEST_SAMPLE_RATE };
}

/** A check on the simulated stage, with the frequency that howls first there. */
export function createStageCheck(
  settings: Partial<StageSettings>,
  { sampleRate = TEST_SAMPLE_RATE, seed }: { sampleRate?: number; seed?: number } = {},
): Recording & { feedbackHz: number } {
  const stage = new SimulatedStage(sampleRate, seed);
  const renderPhase = (durationSec: number, isSpeaking: boolean): Float32Array => {
    stage.update({ ...settings, isSpeaking });
    return stage.render(durationSec * sampleRate);
  };
  const samples = concatenateSignals(
    renderPhase(AMBIENT_DURATION_SEC, false),
    renderPhase(VOICE_DURATION_SEC, true),
    renderPhase(HOLD_DURATION_SEC, false),
  );
  return { samples, sampleRate, feedbackHz: stage.getFeedbackFrequencyHz() };
}
