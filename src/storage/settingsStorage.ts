import {
  DEFAULT_SETTINGS,
  type Settings,
  settingsSchema,
} from '../domain/settings';
import { SETTINGS_KEY } from './keys';
import type { KeyValueStorage } from './KeyValueStorage';
import { decodeValue, encodeValue, NewerFormatError } from './storedValue';

export async function readSettings(
  storage: KeyValueStorage,
): Promise<Settings> {
  const value = await storage.getItem(SETTINGS_KEY);
  if (value === null) return DEFAULT_SETTINGS;
  const { isNewerVersion, data } = decodeValue(value);
  if (isNewerVersion) throw new NewerFormatError(SETTINGS_KEY);
  return settingsSchema.catch(DEFAULT_SETTINGS).parse(data);
}

/** Reads first, so that settings that cannot be read are never replaced. */
export async function writeSettings(
  storage: KeyValueStorage,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = { ...(await readSettings(storage)), ...changes };
  await storage.setItem(SETTINGS_KEY, encodeValue(settings));
}
