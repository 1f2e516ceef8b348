import { nanoid } from 'nanoid/non-secure';

import {
  createStockEntry,
  type CustomDetails,
  refillEntry,
  type StockEntry,
} from './stock';

const CUSTOM_ID_PREFIX = 'custom:';

export type CustomBeer = CustomDetails & { name: string };

export function createCustomBeerId(): string {
  return CUSTOM_ID_PREFIX + nanoid();
}

export function isCustomBeerId(beerId: string): boolean {
  return beerId.startsWith(CUSTOM_ID_PREFIX);
}

export function editCustomEntry(
  entry: StockEntry,
  { name, ...customDetails }: CustomBeer,
  updatedAt: string,
): StockEntry {
  return { ...entry, beerName: name, customDetails, updatedAt };
}

export function createCustomEntry(
  id: string,
  beer: CustomBeer,
  quantity: number,
  timestamp: string,
): StockEntry {
  const entry = createStockEntry(
    { id, name: beer.name, imageUrl: null },
    timestamp,
  );
  const filledEntry = refillEntry(entry, quantity, timestamp);
  return editCustomEntry(filledEntry, beer, timestamp);
}
