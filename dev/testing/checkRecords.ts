/** Stored records of the Check tab for tests, screenshots and benchmarks. */
import { getBandLabel, type Band } from '@/src/check/bands/band';
import type { CheckResult } from '@/src/check/result/checkResult';
import type { Venue } from '@/src/check/venues/VenueStore';

const RINGING_BAND_SCORE = 0.55;

export const CELLAR: Venue = {
  id: 'cellar',
  name: 'The Cellar',
  createdAt: '2026-01-01T12:00:00.000Z',
};
export const TOWN_HALL: Venue = { ...CELLAR, id: 'town-hall', name: 'Town Hall' };

export function createBand(centerHz: number, score = RINGING_BAND_SCORE): Band {
  return { centerHz, score, label: getBandLabel(centerHz) };
}

/** A result at CELLAR, dated `sequenceNumber` days into 2026. */
export function createResult(
  sequenceNumber: number,
  overrides: Partial<CheckResult> = {},
): CheckResult {
  const bands = overrides.bands ?? [createBand(2490, 0.9), createBand(641)];
  return {
    id: `result-${sequenceNumber}`,
    sequenceNumber,
    venueId: CELLAR.id,
    createdAt: new Date(2026, 0, sequenceNumber, 19, 42).toISOString(),
    ambientDbfs: -62,
    bands,
    noBandFound: bands.length === 0,
    humDetected: Boolean(overrides.humHz),
    humHz: null,
    hissDetected: false,
    isVoiceCompared: false,
    voiceIssues: [],
    micMode: 'mono',
    note: '',
    changes: '',
    ...overrides,
  };
}

/** The data of each storage key after these were saved, with the first venue selected. */
export function getCheckRecordsByKey(
  venues: readonly Venue[],
  results: readonly CheckResult[],
): Record<string, unknown> {
  return Object.fromEntries<unknown>([
    ['settings', { lastVenueId: venues[0]?.id }],
    ...venues.map((venue) => [`venue/${venue.id}`, venue] as const),
    ...results.map((result) => [`result/${result.id}`, result] as const),
  ]);
}
