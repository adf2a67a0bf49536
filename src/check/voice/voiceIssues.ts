import { z } from 'zod';

import { THIRD_OCTAVE_CENTERS_HZ } from '@/src/dsp/thirdOctaves';

export const voiceIssueSchema = z.object({
  kind: z.enum(['boomy', 'muddy', 'harsh', 'sibilance']),
  severity: z.literal([1, 2, 3]),
});

export type VoiceIssue = z.infer<typeof voiceIssueSchema>;

/** Centres of the first and last third-octave band. */
type BandRange = { lowerHz: number; upperHz: number };

/** The 5 kHz band straddles harsh (2–5 kHz) and sibilance (5–8 kHz), so it counts for neither. */
const ISSUE_RANGES: Record<VoiceIssue['kind'], BandRange> = {
  boomy: { lowerHz: 63, upperHz: 125 },
  muddy: { lowerHz: 200, upperHz: 500 },
  harsh: { lowerHz: 2000, upperHz: 4000 },
  sibilance: { lowerHz: 6300, upperHz: 8000 },
};
const SPEECH_RANGE: BandRange = { lowerHz: 63, upperHz: 8000 };
/** A band further below the profile's loudest holds room noise, which says nothing of the PA. */
const VOICE_DYNAMIC_RANGE_DB = 35;
const EXCESS_DB_PER_SEVERITY = 3;
const SEVERITIES_DESCENDING = [3, 2, 1] as const;
/** Keeps floating-point error from moving an exact threshold to the severity below. */
const THRESHOLD_TOLERANCE_DB = 1e-6;

/** Level in `spectrumDb` minus level in `profileDb`, for each band of `range` that holds voice. */
function getDifferencesDb(
  spectrumDb: readonly number[],
  profileDb: readonly number[],
  { lowerHz, upperHz }: BandRange,
): number[] {
  const floorDb = Math.max(...profileDb) - VOICE_DYNAMIC_RANGE_DB;
  return THIRD_OCTAVE_CENTERS_HZ.flatMap((centerHz, index) => {
    const isCompared = centerHz >= lowerHz && centerHz <= upperHz && profileDb[index]! >= floorDb;
    return isCompared ? [spectrumDb[index]! - profileDb[index]!] : [];
  });
}

/** Ranges in which `spectrumDb` exceeds `profileDb`, whatever their overall levels. */
export function findVoiceIssues(
  spectrumDb: readonly number[],
  profileDb: readonly number[],
): VoiceIssue[] {
  const sortedDifferencesDb = getDifferencesDb(spectrumDb, profileDb, SPEECH_RANGE).sort(
    (first, second) => first - second,
  );
  // The median, because a boost in one range would move the mean.
  const levelOffsetDb = sortedDifferencesDb[Math.floor((sortedDifferencesDb.length - 1) / 2)]!;

  return voiceIssueSchema.shape.kind.options.flatMap((kind) => {
    const differencesDb = getDifferencesDb(spectrumDb, profileDb, ISSUE_RANGES[kind]);
    if (differencesDb.length === 0) return [];
    const meanDb = differencesDb.reduce((sum, value) => sum + value) / differencesDb.length;
    const excessDb = meanDb - levelOffsetDb + THRESHOLD_TOLERANCE_DB;
    const severity = SEVERITIES_DESCENDING.find(
      (candidate) => excessDb >= candidate * EXCESS_DB_PER_SEVERITY,
    );
    return severity ? [{ kind, severity }] : [];
  });
}
