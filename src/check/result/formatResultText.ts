import dayjs from 'dayjs';

import { formatWholeHz } from '@/src/audio-ui/formatFrequency';

import type { Measurement, ResultNotes } from './checkResult';
import { getNextSteps, getObservations, NO_BAND_TITLE, SHOW_LEVEL_REMINDER } from './resultWording';
import { formatBandTitle, formatNearestFader, type Band } from '../bands/band';
import { getRatingStyle } from '../bands/ratingStyles';

function formatBandLine(band: Band): string {
  const { centerHz, score } = band;
  const details = `${formatWholeHz(centerHz)} Hz, fader ${formatNearestFader(centerHz)}`;
  return `${getRatingStyle(score).label}: ${formatBandTitle(band)}, ${details}`;
}

/** The whole result as plain text. Its date is absolute, since it may be read on another day. */
export function formatResultText(result: Measurement & ResultNotes, venueName?: string): string {
  const { bands, note, changes } = result;
  const steps = getNextSteps(bands).map((step, index) => `${index + 1}. ${step}`);
  const paragraphs = [
    [
      venueName ? `Monitor check at ${venueName}` : 'Monitor check',
      dayjs(result.createdAt).format('D MMM YYYY [at] HH:mm'),
    ],
    bands.length > 0 ? bands.map(formatBandLine) : [NO_BAND_TITLE],
    getObservations(result).map(({ title, advice }) => (advice ? `${title}. ${advice}` : title)),
    ['What to do next:', ...steps, SHOW_LEVEL_REMINDER],
    note.trim() ? ['Note:', note] : [],
    changes.trim() ? ['What was changed:', changes] : [],
    ['Measured with Howlscout'],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
