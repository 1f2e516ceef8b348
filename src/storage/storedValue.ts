import { z } from 'zod/v3';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.number().int().min(1),
  data: z.unknown(),
});

type DecodedValue = { isNewerVersion: boolean; data: unknown };

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** `data` is undefined when `value` is corrupt or has a newer format. */
export function decodeValue(value: string): DecodedValue {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(value));
    const isNewerVersion = version > FORMAT_VERSION;
    return { isNewerVersion, data: isNewerVersion ? undefined : data };
  } catch {
    return { isNewerVersion: false, data: undefined };
  }
}

/** A later release wrote the key, so this release must not replace it. */
export class NewerFormatError extends Error {
  constructor(key: string) {
    super(`Key ${key} has a format version above ${FORMAT_VERSION}`);
    this.name = 'NewerFormatError';
  }
}
