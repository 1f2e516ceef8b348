import type { Page } from '@playwright/test';

import {
  type BeerNoteChanges,
  changeBeerNote,
} from '../../src/domain/userData/beerNote';
import {
  createStockEntry,
  setEntryQuantity,
  type StockEntry,
} from '../../src/domain/userData/stock';
import { NOTE_KEY_PREFIX, STOCK_KEY } from '../../src/storage/keys';
import { encodeValue } from '../../src/storage/storedValue';
import { getSampleBeer, TIMESTAMP } from './beers';

/** Encoded values by storage key. */
export type StoredData = Record<string, string>;

/** My stock shows the entries in the order of `quantitiesByName`. */
export function buildStock(
  quantitiesByName: Record<string, number>,
  otherEntries: Partial<StockEntry>[] = [],
): StoredData {
  const entries = Object.entries(quantitiesByName).map(([name, quantity]) => {
    const entry = createStockEntry(getSampleBeer(name), TIMESTAMP);
    return setEntryQuantity(entry, quantity, TIMESTAMP);
  });
  return { [STOCK_KEY]: encodeValue([...entries.reverse(), ...otherEntries]) };
}

export function buildNote(name: string, changes: BeerNoteChanges): StoredData {
  const beer = getSampleBeer(name);
  const note = changeBeerNote(undefined, beer, changes, TIMESTAMP);
  return { [NOTE_KEY_PREFIX + beer.id]: encodeValue([note]) };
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
