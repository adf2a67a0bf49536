import { z } from 'zod';

const MAX_NAME_LENGTH = 60;

/** A typed name, such as a venue's or a take's. Issue messages are written for the user. */
export const nameSchema = z
  .string()
  .overwrite((name) => name.normalize('NFC').replace(/\s+/g, ' ').trim())
  .refine((name) => /[^\p{Cf}\s]/u.test(name), 'Enter a name.')
  .refine(
    (name) => Array.from(name).length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );
