import { z } from 'zod/v3';

import {
  MAX_ABV,
  MAX_IBU,
  MAX_LIST_LENGTH,
  MAX_SRM,
} from '../../constants/catalog';
import {
  createListSchema,
  idSchema,
  longTextSchema,
  shortTextSchema,
  timestampSchema,
  urlSchema,
  withNullFallback,
} from '../schemas';

export const INGREDIENT_KINDS = ['malt', 'hops', 'yeast', 'other'] as const;

export const NUMBER_FIELD_SCHEMAS = {
  abv: z.number().min(0).max(MAX_ABV),
  ibu: z.number().min(0).max(MAX_IBU),
  srm: z.number().min(0).max(MAX_SRM),
  year: z.number().int().min(1).max(9999),
  servingTempC: z.number().min(-20).max(100),
};

const optionalTextSchema = withNullFallback(shortTextSchema);

const ingredientSchema = z.object({
  kind: z.enum(INGREDIENT_KINDS).catch('other'),
  name: shortTextSchema,
  amount: optionalTextSchema,
});

function truncateList<Item>(items: Item[]): Item[] {
  return items.slice(0, MAX_LIST_LENGTH);
}

/** The fields that a card and the detail's heading show. */
export type BeerSummary = {
  id: string;
  name: string;
  imageUrl: string | null;
  breweryId: string | null;
  breweryName: string | null;
  style: string | null;
  abv: number | null;
  ibu: number | null;
  srm: number | null;
  /** Only a custom beer has one. */
  vintage: number | null;
};

/** A record is malformed only without a usable `id` or `name`. */
export const beerSchema = z.object({
  id: idSchema,
  name: shortTextSchema,
  breweryId: withNullFallback<string>(idSchema),
  breweryName: optionalTextSchema,
  style: optionalTextSchema,
  abv: withNullFallback(NUMBER_FIELD_SCHEMAS.abv),
  ibu: withNullFallback(NUMBER_FIELD_SCHEMAS.ibu),
  srm: withNullFallback(NUMBER_FIELD_SCHEMAS.srm),
  imageUrl: withNullFallback(urlSchema),
  vintage: z.unknown().transform(() => null),
  tagline: optionalTextSchema,
  description: withNullFallback(longTextSchema),
  releaseYear: withNullFallback(NUMBER_FIELD_SCHEMAS.year),
  servingTempC: withNullFallback(NUMBER_FIELD_SCHEMAS.servingTempC),
  fermentation: optionalTextSchema,
  ingredients: createListSchema(ingredientSchema).transform(truncateList),
  foodPairings: createListSchema(shortTextSchema).transform(truncateList),
  glassware: optionalTextSchema,
  cachedAt: timestampSchema,
  lastViewedAt: withNullFallback(timestampSchema),
});

export type Ingredient = z.infer<typeof ingredientSchema>;
export type IngredientKind = Ingredient['kind'];
export type Beer = z.infer<typeof beerSchema>;

export function isFullBeer(beer: BeerSummary): beer is Beer {
  return 'cachedAt' in beer;
}

const SUMMARY_FIELDS = [
  'id',
  'name',
  'imageUrl',
  'breweryId',
  'breweryName',
  'style',
  'abv',
  'ibu',
  'srm',
  'vintage',
] as const satisfies (keyof BeerSummary)[];

export function hasSameSummary(left: BeerSummary, right: BeerSummary): boolean {
  return SUMMARY_FIELDS.every(field => left[field] === right[field]);
}
