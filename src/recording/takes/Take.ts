import { z } from 'zod';

import type { CountedRecord } from '@/src/storage/CountedRecordStore';
import { nameSchema } from '@/src/storage/nameSchema';

const stopReasonSchema = z.enum([
  'user',
  'free-limit',
  'low-space',
  'write-error',
  'interrupted',
  'input-changed',
  'no-signal',
  'error',
  /** The app was killed, and the next launch repaired the take. */
  'recovered',
  /** The file was full, and recording went on in another take. */
  'continued',
]);

export const takeSchema = z.object({
  id: z.uuid(),
  sequenceNumber: z.int().positive(),
  title: nameSchema,
  createdAt: z.iso.datetime(),
  durationSec: z.number().nonnegative(),
  channels: z.literal([1, 2]),
  sampleRate: z.int().positive(),
  /** Relative to the FileStore: `ID/original/NAME.wav` or `ID/normalized/NAME.wav`. */
  filePath: z.string().regex(/^[\w-]+\/(original|normalized)\/[^/]+\.wav$/),
  normalized: z.boolean(),
  /** Null until the file is complete; `durationSec` is 0 until then. */
  stopReason: stopReasonSchema.nullable(),
}) satisfies z.ZodType<CountedRecord>;

export type Take = z.infer<typeof takeSchema>;
export type StopReason = z.infer<typeof stopReasonSchema>;
