import { getCurrentTimestamp } from '../domain/timestamp';
import type { RecoveryCopy } from '../domain/transfer/backup';
import { RECOVERY_KEY_PREFIX } from './keys';
import { type KeyValueStorage, readItems } from './KeyValueStorage';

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

export async function addRecoveryCopies(
  storage: KeyValueStorage,
  copies: readonly RecoveryCopy[],
): Promise<void> {
  for (const { name, value } of copies) {
    await storage.setItem(RECOVERY_KEY_PREFIX + name, value);
  }
}

export async function removeRecoveryCopies(
  storage: KeyValueStorage,
  copies: readonly RecoveryCopy[],
): Promise<void> {
  for (const { name } of copies) {
    await storage.removeItem(RECOVERY_KEY_PREFIX + name);
  }
}
