import { getCurrentTimestamp } from '../domain/timestamp';
import { RECOVERY_KEY_PREFIX } from './keys';
import { type KeyValueStorage, readItems } from './KeyValueStorage';

/** `name` is the copy's storage key without the recovery prefix. */
export type RecoveryCopy = { name: string; value: string };

function createCopyName(sourceKey: string): string {
  return `${getCurrentTimestamp()}:${sourceKey}`;
}

export function writeRecoveryCopy(
  storage: KeyValueStorage,
  sourceKey: string,
  value: string,
): Promise<void> {
  return storage.setItem(
    RECOVERY_KEY_PREFIX + createCopyName(sourceKey),
    value,
  );
}

/** The stored copies, then `uncopiedValues` (by source key) as copies. */
export async function readRecoveryCopies(
  storage: KeyValueStorage,
  uncopiedValues: readonly ReadonlyMap<string, string>[],
): Promise<RecoveryCopy[]> {
  // Listed first, so that a value that is copied during the read is included.
  const unstoredCopies = uncopiedValues
    .flatMap(values => [...values])
    .map(([key, value]) => ({ name: createCopyName(key), value }));
  const storedCopies = [...(await readItems(storage, RECOVERY_KEY_PREFIX))].map(
    ([key, value]) => ({ name: key.slice(RECOVERY_KEY_PREFIX.length), value }),
  );
  return [...storedCopies, ...unstoredCopies];
}
