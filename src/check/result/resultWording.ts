import type { IconName } from '@/src/components/iconSymbols';

import type { Measurement } from './checkResult';
import { formatNearestFader, type Band } from '../bands/band';
import type { VoiceIssue } from '../voice/voiceIssues';

export const NO_BAND_TITLE = 'No band appeared at this level';
export const SHOW_LEVEL_REMINDER = 'Return to show level when you are done.';

export type Observation = { icon: IconName; title: string; advice?: string };

const VOICE_ISSUE_WORDING: Record<VoiceIssue['kind'], { adjective: string; advice: string }> = {
  boomy: { adjective: 'boomy', advice: 'Too much at 63–125 Hz. Try the low cut.' },
  muddy: { adjective: 'muddy', advice: 'Too much at 200–500 Hz. Cut a little there.' },
  harsh: { adjective: 'harsh', advice: 'Too much at 2–5 kHz. Cut a little there.' },
  sibilance: { adjective: 'sibilant', advice: 'Sibilance at 5–8 kHz. Cut a little there.' },
};
const SEVERITY_ADVERBS: Record<VoiceIssue['severity'], string> = {
  1: 'slightly',
  2: 'clearly',
  3: 'very',
};

function describeVoiceIssue({ kind, severity }: VoiceIssue): Observation {
  const { adjective, advice } = VOICE_ISSUE_WORDING[kind];
  return { icon: 'voice', title: `Voice is ${SEVERITY_ADVERBS[severity]} ${adjective}`, advice };
}

/** Hum, hiss and voice tone in words. */
export function getObservations(measurement: Measurement): Observation[] {
  const { humHz, hissDetected, isVoiceCompared, voiceIssues } = measurement;
  const observations: Observation[] = [];
  if (humHz !== null) {
    const advice = 'Check cables, DI boxes and power.';
    observations.push({ icon: 'hum', title: `Mains hum at ${humHz} Hz`, advice });
  }
  if (hissDetected) {
    const advice = 'Mute unused channels and check the gains.';
    observations.push({ icon: 'hiss', title: 'Hiss above 6 kHz', advice });
  }
  if (observations.length === 0) {
    observations.push({ icon: 'checkCircle', title: 'No hum or hiss heard' });
  }
  if (isVoiceCompared && voiceIssues.length === 0) {
    observations.push({ icon: 'voice', title: 'Voice sounds as registered' });
  }
  return [...observations, ...voiceIssues.map(describeVoiceIssue)];
}

/** Level and placement come before the equalizer, because they leave the sound unchanged. */
export function getNextSteps([topBand]: readonly Band[]): string[] {
  if (!topBand) {
    return [
      'Raise the monitor a little, then check again',
      'Check again if a mic or monitor moves',
    ];
  }
  return [
    'Lower the monitor a little',
    'Move the monitor or the mic',
    `Cut ${formatNearestFader(topBand.centerHz)} by 3 dB, then check again`,
  ];
}
