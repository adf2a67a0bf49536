import { z } from 'zod';

import { STANDARD_PITCH_HZ } from '@/src/dsp/notes';

export const BPM_RANGE = { minimum: 30, maximum: 300 };
export const BEATS_PER_BAR_RANGE = { minimum: 1, maximum: 12 };
export const OCTAVE_RANGE = { minimum: 1, maximum: 7 };
export const REFERENCE_PITCH_RANGE_HZ = { minimum: 415, maximum: 466 };

const defineInteger = ({ minimum, maximum }: { minimum: number; maximum: number }): z.ZodInt =>
  z.int().min(minimum).max(maximum);
const volumeSchema = z.number().min(0).max(1);

/** A missing or invalid field falls back to its default and leaves the other fields intact. */
export const userSettingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  lastVenueId: z.string().nullable().catch(null),
  instrument: z.enum(['all', 'drums', 'bass', 'guitar', 'vocals', 'piano']).catch('all'),
  octave: defineInteger(OCTAVE_RANGE).catch(4),
  toneVolume: volumeSchema.catch(0.3),
  referencePitchHz: defineInteger(REFERENCE_PITCH_RANGE_HZ).catch(STANDARD_PITCH_HZ),
  prefersMonoRecording: z.boolean().catch(false),
  /** What the last stereo test found, and the user has been told. */
  microphoneChannels: z.enum(['untested', 'stereo', 'mono']).catch('untested'),
  quizMode: z.enum(['sine', 'ab']).catch('sine'),
  quizLevel: z.enum(['beginner', 'advanced']).catch('beginner'),
  genre: z.enum(['pop', 'rock', 'jazz', 'acoustic']).catch('pop'),
  trainingVolume: volumeSchema.catch(0.5),
  metronomeBpm: defineInteger(BPM_RANGE).catch(100),
  metronomeBeatsPerBar: defineInteger(BEATS_PER_BAR_RANGE).catch(4),
  accentOn: z.boolean().catch(true),
  metronomeVolume: volumeSchema.catch(0.6),
  speakerCheckSignal: z.enum(['sweep', 'pink-noise', 'tone']).catch('sweep'),
  speakerCheckSide: z.enum(['left', 'both', 'right']).catch('both'),
  speakerCheckToneHz: z.number().positive().catch(1000),
});

export type UserSettings = z.infer<typeof userSettingsSchema>;

export const DEFAULT_USER_SETTINGS = userSettingsSchema.parse({});
