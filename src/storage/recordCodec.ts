import type { ZodType } from 'zod';

/** Version of every stored record's format; see docs/storage.md before changing a schema. */
export const SCHEMA_VERSION = 1;

/** Throws when `data` does not match `schema`, so that nothing unreadable is ever written. */
export function encodeRecord<Data>(schema: ZodType<Data>, data: Data): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data: schema.parse(data) });
}

/** Returns null when `json` is absent, malformed, of another version or not valid for `schema`. */
export function decodeRecord<Data>(schema: ZodType<Data>, json: string | null): Data | null {
  if (json === null) return null;
  try {
    const { schemaVersion, data } = JSON.parse(json) as { schemaVersion: unknown; data: unknown };
    return schemaVersion === SCHEMA_VERSION ? schema.parse(data) : null;
  } catch {
    return null;
  }
}
