import { formatFaderLabel } from '@/src/audio-ui/formatFrequency';
import { findNearestNote } from '@/src/dsp/notes';
import { findNearestThirdOctaveHz } from '@/src/dsp/thirdOctaves';

/** "D♯7". */
export function formatNearestNote(frequencyHz: number, referencePitchHz: number): string {
  'worklet';
  const { name, octave } = findNearestNote(frequencyHz, referencePitchHz);
  return `${name}${octave}`;
}

/** "D♯7 · fader 2.5k". */
export function formatNoteAndFader(frequencyHz: number, referencePitchHz: number): string {
  const faderLabel = formatFaderLabel(findNearestThirdOctaveHz(frequencyHz));
  return `${formatNearestNote(frequencyHz, referencePitchHz)} · fader ${faderLabel}`;
}
