import { z } from 'zod';

import { THIRD_OCTAVE_CENTERS_HZ } from '@/src/dsp/thirdOctaves';
import { memoizeByServices } from '@/src/services/memoizeByServices';
import { RecordStore } from '@/src/storage/RecordStore';

/** There is one profile, so recording again replaces it in a single write. */
export const VOICE_PROFILE_ID = 'current';

const voiceProfileSchema = z.object({
  id: z.literal(VOICE_PROFILE_ID),
  createdAt: z.iso.datetime(),
  /** Level in dB of each third-octave band. */
  spectrum: z.array(z.number()).length(THIRD_OCTAVE_CENTERS_HZ.length),
});

export type VoiceProfile = z.infer<typeof voiceProfileSchema>;

export const getVoiceProfileStore = memoizeByServices(
  ({ keyValueStore }) => new RecordStore(keyValueStore, 'voiceProfile', voiceProfileSchema),
);
