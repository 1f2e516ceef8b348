import { z } from 'zod/v3';

import { type Schema, timestampSchema } from '../schemas';
import { type Beer, NUMBER_FIELD_SCHEMAS, INGREDIENT_KINDS } from './beer';

const textSchema = z.string().trim().min(1);
const nullableTextSchema = textSchema.nullable();

/**
 * A cached beer has been through `beerSchema`, so an invalid one is rejected,
 * not repaired. Without the fallbacks, a launch parses it in half the time.
 */
export const cachedBeerSchema: Schema<Beer> = z.object({
  id: textSchema,
  name: textSchema,
  breweryId: nullableTextSchema,
  breweryName: nullableTextSchema,
  style: nullableTextSchema,
  abv: NUMBER_FIELD_SCHEMAS.abv.nullable(),
  ibu: NUMBER_FIELD_SCHEMAS.ibu.nullable(),
  srm: NUMBER_FIELD_SCHEMAS.srm.nullable(),
  imageUrl: nullableTextSchema,
  vintage: z.null().default(null),
  tagline: nullableTextSchema,
  description: nullableTextSchema,
  releaseYear: NUMBER_FIELD_SCHEMAS.year.nullable(),
  servingTempC: NUMBER_FIELD_SCHEMAS.servingTempC.nullable(),
  fermentation: nullableTextSchema,
  ingredients: z.array(
    z.object({
      kind: z.enum(INGREDIENT_KINDS),
      name: textSchema,
      amount: nullableTextSchema,
    }),
  ),
  foodPairings: z.array(textSchema),
  glassware: nullableTextSchema,
  cachedAt: timestampSchema,
  lastViewedAt: timestampSchema.nullable(),
});
