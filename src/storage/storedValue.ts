import { z } from 'zod/v3';

/** Settings and the cache have had no other version. */
const FIRST_VERSION = 1;

const envelopeSchema = z.object({
  version: z.number().int().min(FIRST_VERSION),
  data: z.unknown(),
});

type DecodedValue = { isNewerVersion: boolean; version: number; data: unknown };

export function encodeValue(data: unknown, version = FIRST_VERSION): string {
  return JSON.stringify({ version, data });
}

/** `data` is undefined when `value` is corrupt or above `currentVersion`. */
export function decodeValue(
  value: string,
  currentVersion = FIRST_VERSION,
): DecodedValue {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(value));
    const isNewerVersion = version > currentVersion;
    return { isNewerVersion, version, data: isNewerVersion ? undefined : data };
  } catch {
    return { isNewerVersion: false, version: currentVersion, data: undefined };
  }
}

/** A later release wrote the key, so this release must not replace it. */
export class NewerFormatError extends Error {
  constructor(key: string) {
    super(`Key ${key} has a format version that this release cannot read`);
    this.name = 'NewerFormatError';
  }
}
