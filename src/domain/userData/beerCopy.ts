import { z } from 'zod/v3';

import { MAX_NAME_LENGTH } from '../../constants/userData';
import { type BeerSummary, NUMBER_FIELD_SCHEMAS } from '../catalog/beer';
import { urlSchema } from '../schemas';

/** A code point takes up to two UTF-16 units, which is what zod counts. */
export const storedTextSchema = z
  .string()
  .min(1)
  .max(2 * MAX_NAME_LENGTH);

/** What a stock entry copies of its beer, besides id, name and image. */
export const beerDetailsSchema = z.object({
  breweryId: storedTextSchema.nullable(),
  breweryName: storedTextSchema.nullable(),
  style: storedTextSchema.nullable(),
  abv: NUMBER_FIELD_SCHEMAS.abv.nullable(),
  ibu: NUMBER_FIELD_SCHEMAS.ibu.nullable(),
  srm: NUMBER_FIELD_SCHEMAS.srm.nullable(),
  vintage: NUMBER_FIELD_SCHEMAS.year.nullable(),
});

/** Unlike the provider's records, a stored copy is never repaired or cut. */
export const beerCopySchema = beerDetailsSchema.extend({
  id: storedTextSchema,
  name: storedTextSchema,
  imageUrl: urlSchema.nullable(),
});

export type BeerDetails = z.infer<typeof beerDetailsSchema>;

export const UNKNOWN_DETAILS: BeerDetails = {
  breweryId: null,
  breweryName: null,
  style: null,
  abv: null,
  ibu: null,
  srm: null,
  vintage: null,
};

export function copyBeerDetails(beer: BeerSummary): BeerDetails {
  const { breweryId, breweryName, style, abv, ibu, srm, vintage } = beer;
  return { breweryId, breweryName, style, abv, ibu, srm, vintage };
}

/** Drops the other fields of a full catalog record. */
export function copyBeerSummary(beer: BeerSummary): BeerSummary {
  const { id, name, imageUrl } = beer;
  return { id, name, imageUrl, ...copyBeerDetails(beer) };
}
