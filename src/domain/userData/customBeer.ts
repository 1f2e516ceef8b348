import { nanoid } from 'nanoid/non-secure';

import type { BeerSummary } from '../catalog/beer';

const CUSTOM_ID_PREFIX = 'custom:';

/** The fields of a beer that the user enters. */
export type CustomBeer = Omit<BeerSummary, 'id' | 'imageUrl' | 'breweryId'>;

export function createCustomBeerId(): string {
  return CUSTOM_ID_PREFIX + nanoid();
}

export function isCustomBeerId(beerId: string): boolean {
  return beerId.startsWith(CUSTOM_ID_PREFIX);
}

export function createCustomSummary(id: string, beer: CustomBeer): BeerSummary {
  return { ...beer, id, imageUrl: null, breweryId: null };
}
