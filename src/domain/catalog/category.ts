import { z } from 'zod/v3';

import {
  countSchema,
  idSchema,
  shortTextSchema,
  timestampSchema,
  withNullFallback,
} from '../schemas';

export const styleSchema = z.object({
  name: shortTextSchema,
  beerCount: withNullFallback(countSchema),
  cachedAt: timestampSchema,
});

export const brewerySchema = styleSchema.extend({
  id: idSchema,
  country: withNullFallback(shortTextSchema),
});

export type Style = z.infer<typeof styleSchema>;
export type Brewery = z.infer<typeof brewerySchema>;

/** Explore's two lists. Each is null until it has been fetched. */
export type CategoryLists = {
  styles: Style[] | null;
  breweries: Brewery[] | null;
};
export type CategoryKind = keyof CategoryLists;
