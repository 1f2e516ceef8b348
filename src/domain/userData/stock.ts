import { z } from 'zod/v3';

import { MAX_QUANTITY, MIN_REFILL_QUANTITY } from '../../constants/userData';
import { type BeerSummary, beerSummarySchema } from '../catalog/beer';
import { timestampSchema } from '../schemas';

const customDetailsSchema = beerSummarySchema.pick({
  breweryName: true,
  style: true,
  abv: true,
  ibu: true,
  srm: true,
});

export const stockEntrySchema = z
  .object({
    beerId: z.string().min(1),
    beerName: z.string().min(1),
    imageUrl: z.string().nullable(),
    status: z.enum(['on_tap', 'empty']),
    quantity: z.number().int().min(0).max(MAX_QUANTITY),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    /** Present only for a custom beer, which exists nowhere else. */
    customDetails: customDetailsSchema.optional(),
  })
  .refine(entry => entry.status === getStockStatus(entry.quantity));

export type StockEntry = z.infer<typeof stockEntrySchema>;
export type StockStatus = 'on_tap' | 'empty';
export type CustomDetails = z.infer<typeof customDetailsSchema>;

function getStockStatus(quantity: number): StockStatus {
  return quantity > 0 ? 'on_tap' : 'empty';
}

export function createStockEntry(
  beer: Pick<BeerSummary, 'id' | 'name' | 'imageUrl'>,
  timestamp: string,
): StockEntry {
  return {
    beerId: beer.id,
    beerName: beer.name,
    imageUrl: beer.imageUrl,
    status: 'on_tap',
    quantity: 1,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** The only place that changes `quantity`, so `status` always agrees. */
export function setEntryQuantity(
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

export function decrementEntry(
  entry: StockEntry,
  updatedAt: string,
): StockEntry {
  return entry.quantity === 0
    ? entry
    : setEntryQuantity(entry, entry.quantity - 1, updatedAt);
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

/** Returns null unless `text` is a whole number from 1 to 99. */
export function parseQuantity(text: string): number | null {
  const quantity = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return isRefillQuantity(quantity) ? quantity : null;
}

/** What the entry alone says about its beer. */
export function getEntrySummary(entry: StockEntry): BeerSummary {
  return {
    id: entry.beerId,
    name: entry.beerName,
    imageUrl: entry.imageUrl,
    breweryId: null,
    breweryName: null,
    style: null,
    abv: null,
    ibu: null,
    srm: null,
    ...entry.customDetails,
  };
}
