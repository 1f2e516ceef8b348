import type { Page } from '@playwright/test';

import {
  createSampleCellar,
  createSampleHistory,
  encodeUserData,
} from '../../dev/sampleUserData';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings';
import {
  type BeerNoteChanges,
  createBeerNote,
} from '../../src/domain/userData/beerNote';
import {
  createStockEntry,
  type StockEntry,
} from '../../src/domain/userData/stock';
import { SETTINGS_KEY } from '../../src/storage/keys';
import { encodeValue } from '../../src/storage/storedValue';
import { getSampleBeer, TIMESTAMP } from './beers';

/** Encoded values by storage key. */
export type StoredData = Record<string, string>;

/** The age notice is accepted and the backup reminder is dismissed. */
export function buildSettings(changes?: Partial<Settings>): StoredData {
  const settings: Settings = {
    ...DEFAULT_SETTINGS,
    ageNoticeAccepted: true,
    backupReminderDismissedAt: new Date().toISOString(),
    ...changes,
  };
  return { [SETTINGS_KEY]: encodeValue(settings) };
}

/** My stock shows the entries in the order of `quantitiesByName`. */
export function buildStock(
  quantitiesByName: Record<string, number>,
  otherEntries: Partial<StockEntry>[] = [],
): StoredData {
  const entries = Object.entries(quantitiesByName).map(([name, quantity]) =>
    createStockEntry(getSampleBeer(name), TIMESTAMP, { quantity }),
  );
  const stock = [...entries.reverse(), ...(otherEntries as StockEntry[])];
  return encodeUserData({ stock });
}

export function buildNote(name: string, changes: BeerNoteChanges): StoredData {
  const note = createBeerNote(getSampleBeer(name), TIMESTAMP, changes);
  return encodeUserData({ notes: [note] });
}

/** A stock of `count` custom beers, some with a note. */
export function buildCellar(count: number): StoredData {
  return encodeUserData(createSampleCellar(count));
}

/** Notes on `count` tasted custom beers that are not in stock. */
export function buildHistory(count: number): StoredData {
  return encodeUserData({ notes: createSampleHistory(count) });
}

/** From the next launch, `method` throws for each key that has `keyPart`. */
export async function injectStorageFault(
  page: Page,
  method: 'getItem' | 'setItem',
  keyPart: string,
): Promise<void> {
  await page.addInitScript(
    fault => {
      Storage.prototype[fault.method] = new Proxy(
        Storage.prototype[fault.method],
        {
          apply: (target, storage, parameters) => {
            if (parameters[0].includes(fault.keyPart)) {
              throw new Error(`${fault.method} failed for ${parameters[0]}`);
            }
            return Reflect.apply(target, storage, parameters);
          },
        },
      ) as Storage['getItem'] & Storage['setItem'];
    },
    { method, keyPart },
  );
}

/** From the next launch, a read of a key that has `keyPart` stays pending. */
export async function blockStorageRead(
  page: Page,
  keyPart: string,
): Promise<void> {
  await page.addInitScript(blockedKeyPart => {
    Storage.prototype.getItem = new Proxy(Storage.prototype.getItem, {
      // AsyncStorage resolves its promise with this return value.
      apply: (target, storage, [key]) =>
        key.includes(blockedKeyPart)
          ? new Promise(() => undefined)
          : target.call(storage, key),
    });
  }, keyPart);
}
