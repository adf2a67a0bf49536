import { z } from 'zod';

import { formatBandFrequency, formatFaderLabel } from '@/src/audio-ui/formatFrequency';
import { findNearestThirdOctaveHz } from '@/src/dsp/thirdOctaves';

export const bandSchema = z.object({
  centerHz: z.number().positive(),
  label: z.enum(['boomy', 'low', 'muddy', 'boxy', 'harsh', 'sibilant', 'airy']),
  score: z.number().min(0).max(1),
});

export type Band = z.infer<typeof bandSchema>;

/** Highest first. Each lower edge is inclusive. */
const LABEL_RANGES: readonly { lowerHz: number; label: Band['label'] }[] = [
  { lowerHz: 8000, label: 'airy' },
  { lowerHz: 5000, label: 'sibilant' },
  { lowerHz: 2000, label: 'harsh' },
  { lowerHz: 500, label: 'boxy' },
  { lowerHz: 200, label: 'muddy' },
  { lowerHz: 150, label: 'low' },
];

export function getBandLabel(frequencyHz: number): Band['label'] {
  return LABEL_RANGES.find(({ lowerHz }) => frequencyHz >= lowerHz)?.label ?? 'boomy';
}

/** "2.5 kHz" for 2490 Hz. */
export function formatNominalFrequency(frequencyHz: number): string {
  return formatBandFrequency(findNearestThirdOctaveHz(frequencyHz));
}

/** "2.5k" for 2490 Hz. */
export function formatNearestFader(frequencyHz: number): string {
  return formatFaderLabel(findNearestThirdOctaveHz(frequencyHz));
}

/** "about 2.5 kHz (harsh)". */
export function formatBandTitle({ centerHz, label }: Band): string {
  return `about ${formatNominalFrequency(centerHz)} (${label})`;
}

/** "2.5 kHz, 630 Hz". Bands that share a fader appear once. */
export function formatBandSummary(bands: readonly Band[]): string {
  const frequencies = new Set(bands.map(({ centerHz }) => formatNominalFrequency(centerHz)));
  return bands.length === 0 ? 'No band appeared' : [...frequencies].join(', ');
}
