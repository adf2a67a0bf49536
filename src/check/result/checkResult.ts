import { z } from 'zod';

import type { CheckAnalysis } from '@/src/dsp/CheckAnalyzer';

import { bandSchema, getBandLabel } from '../bands/band';
import { findVoiceIssues, voiceIssueSchema } from '../voice/voiceIssues';
import type { VoiceProfile } from '../voice/voiceProfileStore';

export const MAX_NOTE_LENGTH = 500;

/** In code points, so that an emoji counts as one character. */
export function getNoteLength(text: string): number {
  return Array.from(text).length;
}

export function isNoteWithinLimit(text: string): boolean {
  // The first comparison spares nearly every stored note the code point count.
  return text.length <= MAX_NOTE_LENGTH || getNoteLength(text) <= MAX_NOTE_LENGTH;
}

const noteSchema = z.string().refine(isNoteWithinLimit);

export const checkResultSchema = z.object({
  id: z.string(),
  sequenceNumber: z.int().positive(),
  venueId: z.string(),
  createdAt: z.iso.datetime(),
  ambientDbfs: z.number(),
  /** Highest score first. */
  bands: z.array(bandSchema),
  noBandFound: z.boolean(),
  humDetected: z.boolean(),
  humHz: z.literal([50, 60]).nullable(),
  hissDetected: z.boolean(),
  /** False without a voice profile, or when the check yielded no usable voice spectrum. */
  isVoiceCompared: z.boolean(),
  voiceIssues: z.array(voiceIssueSchema),
  micMode: z.enum(['mono', 'stereo']),
  note: noteSchema,
  changes: noteSchema,
});

export type CheckResult = z.infer<typeof checkResultSchema>;
export type ResultNotes = Pick<CheckResult, 'note' | 'changes'>;
/** What a run yields, before the user adds a venue and notes. */
export type Measurement = Omit<CheckResult, 'sequenceNumber' | 'venueId' | keyof ResultNotes>;
export type MeasuredAnalysis = Extract<CheckAnalysis, { status: 'measured' }>;

export function createMeasurement(
  id: string,
  { bands, ambientDbfs, humHz, hissDetected, voiceSpectrumDb }: MeasuredAnalysis,
  voiceProfile: VoiceProfile | undefined,
): Measurement {
  const isVoiceCompared = voiceProfile !== undefined && voiceSpectrumDb !== null;
  return {
    id,
    createdAt: new Date().toISOString(),
    ambientDbfs,
    bands: bands.map(({ centerHz, score }) => ({ centerHz, score, label: getBandLabel(centerHz) })),
    noBandFound: bands.length === 0,
    humDetected: humHz !== null,
    humHz,
    hissDetected,
    isVoiceCompared,
    voiceIssues: isVoiceCompared ? findVoiceIssues(voiceSpectrumDb, voiceProfile.spectrum) : [],
    micMode: 'mono',
  };
}
