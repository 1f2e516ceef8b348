import { z } from 'zod/v3';

import { MAX_QUANTITY, MIN_REFILL_QUANTITY } from '../../constants/userData';
import type { CalendarDate } from '../calendarDate';
import type { BeerSummary } from '../catalog/beer';
import { calendarDateSchema, timestampSchema, urlSchema } from '../schemas';
import {
  beerDetailsSchema,
  copyBeerDetails,
  storedTextSchema,
} from './beerCopy';

export const stockEntrySchema = z.object({
  beerId: storedTextSchema,
  beerName: storedTextSchema,
  imageUrl: urlSchema.nullable(),
  /** A copy, so that the entry is whole without the cache and the note. */
  details: beerDetailsSchema,
  status: z.enum(['on_tap', 'empty']),
  quantity: z.number().int().min(0).max(MAX_QUANTITY),
  location: storedTextSchema.nullable(),
  drinkByDate: calendarDateSchema.nullable(),
  lastConsumedDate: calendarDateSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type StockEntry = z.infer<typeof stockEntrySchema>;
export type StockStatus = 'on_tap' | 'empty';
export type CellarFields = Pick<StockEntry, 'location' | 'drinkByDate'>;
export type StockFields = CellarFields & Pick<StockEntry, 'quantity'>;

function getStockStatus(quantity: number): StockStatus {
  return quantity > 0 ? 'on_tap' : 'empty';
}

export function isConsistentEntry({ status, quantity }: StockEntry): boolean {
  return status === getStockStatus(quantity);
}

export function createStockEntry(
  beer: BeerSummary,
  timestamp: string,
  {
    quantity = 1,
    location = null,
    drinkByDate = null,
  }: Partial<StockFields> = {},
): StockEntry {
  return {
    beerId: beer.id,
    beerName: beer.name,
    imageUrl: beer.imageUrl,
    details: copyBeerDetails(beer),
    status: getStockStatus(quantity),
    quantity,
    location,
    drinkByDate,
    lastConsumedDate: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** The only transition that changes `quantity`, so `status` always agrees. */
function setEntryQuantity(
  entry: StockEntry,
  quantity: number,
  updatedAt: string,
): StockEntry {
  return { ...entry, quantity, status: getStockStatus(quantity), updatedAt };
}

export function markEntryEmpty(
  entry: StockEntry,
  updatedAt: string,
): StockEntry {
  return entry.quantity === 0 ? entry : setEntryQuantity(entry, 0, updatedAt);
}

export function incrementEntry(
  entry: StockEntry,
  updatedAt: string,
): StockEntry {
  return entry.quantity === MAX_QUANTITY
    ? entry
    : setEntryQuantity(entry, entry.quantity + 1, updatedAt);
}

export function decrementEntry(
  entry: StockEntry,
  lastConsumedDate: CalendarDate,
  updatedAt: string,
): StockEntry {
  if (entry.quantity === 0) return entry;
  const consumedEntry = { ...entry, lastConsumedDate };
  return setEntryQuantity(consumedEntry, entry.quantity - 1, updatedAt);
}

function isRefillQuantity(quantity: number): boolean {
  return (
    Number.isInteger(quantity) &&
    quantity >= MIN_REFILL_QUANTITY &&
    quantity <= MAX_QUANTITY
  );
}

export function refillEntry(
  entry: StockEntry,
  quantity: number,
  updatedAt: string,
): StockEntry {
  if (!isRefillQuantity(quantity)) {
    throw new RangeError(
      `quantity must be an integer from ${MIN_REFILL_QUANTITY} to ${MAX_QUANTITY}, received ${quantity}`,
    );
  }
  return setEntryQuantity(entry, quantity, updatedAt);
}

/**
 * Adds `fields.quantity`. While the entry has older bottles, their location and
 * date take precedence. An empty entry's date is obsolete, and is replaced.
 */
export function addEntryPurchase(
  entry: StockEntry,
  fields: StockFields,
  updatedAt: string,
): StockEntry {
  const preferred = entry.quantity > 0 ? entry : fields;
  return {
    ...refillEntry(entry, entry.quantity + fields.quantity, updatedAt),
    location: preferred.location ?? fields.location ?? entry.location,
    drinkByDate: preferred.drinkByDate ?? fields.drinkByDate,
  };
}

/** Undoes a quantity change. Other fields keep their current values. */
export function restoreEntryQuantity(
  entry: StockEntry,
  { quantity, lastConsumedDate }: StockEntry,
  updatedAt: string,
): StockEntry {
  return setEntryQuantity({ ...entry, lastConsumedDate }, quantity, updatedAt);
}

export function setEntryCellarFields(
  entry: StockEntry,
  { location, drinkByDate }: CellarFields,
  updatedAt: string,
): StockEntry {
  return location === entry.location && drinkByDate === entry.drinkByDate
    ? entry
    : { ...entry, location, drinkByDate, updatedAt };
}

export function setEntryBeer(
  entry: StockEntry,
  beer: BeerSummary,
  updatedAt: string,
): StockEntry {
  const details = copyBeerDetails(beer);
  return { ...entry, beerName: beer.name, details, updatedAt };
}

/** The entry's own copy of its beer, which the catalog may have superseded. */
export function getEntrySummary(entry: StockEntry): BeerSummary {
  const { beerId, beerName, imageUrl, details } = entry;
  return { id: beerId, name: beerName, imageUrl, ...details };
}
