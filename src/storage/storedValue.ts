/** Settings and the cache have had no other version. */
const FIRST_VERSION = 1;

type DecodedValue = { isNewerVersion: boolean; version: number; data: unknown };

export function encodeValue(data: unknown, version = FIRST_VERSION): string {
  return JSON.stringify({ version, data });
}

/** Unvalidated: a schema here would run once for each of 10,000 notes. */
function parseEnvelope(value: string): { version: number; data?: unknown } {
  try {
    return JSON.parse(value) ?? { version: NaN };
  } catch {
    return { version: NaN };
  }
}

/** `data` is undefined when `value` is corrupt or above `currentVersion`. */
export function decodeValue(
  value: string,
  currentVersion = FIRST_VERSION,
): DecodedValue {
  const { version, data } = parseEnvelope(value);
  if (!Number.isInteger(version) || version < FIRST_VERSION) {
    return { isNewerVersion: false, version: currentVersion, data: undefined };
  }
  const isNewerVersion = version > currentVersion;
  return { isNewerVersion, version, data: isNewerVersion ? undefined : data };
}

/** A later release wrote the key, so this release must not replace it. */
export class NewerFormatError extends Error {
  constructor(key: string) {
    super(`Key ${key} has a format version that this release cannot read`);
    this.name = 'NewerFormatError';
  }
}
