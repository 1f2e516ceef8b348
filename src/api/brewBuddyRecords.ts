import { z } from 'zod/v3';

import { type Beer, beerSchema } from '../domain/catalog/beer';
import {
  type Brewery,
  brewerySchema,
  type Style,
  styleSchema,
} from '../domain/catalog/category';
import { classifyIngredient } from '../domain/catalog/ingredientKind';
import {
  createListSchema,
  idSchema,
  parseValidItems,
  shortTextSchema,
  imageUrlSchema,
  withNullFallback,
} from '../domain/schemas';
import { getCurrentTimestamp } from '../domain/timestamp';

// These schemas only make the provider's nesting safe to read. The domain
// schemas then validate the values.
const rawValueSchema = z.unknown();
const temperatureSchema = withNullFallback(z.number());

const translationSchema = createListSchema(
  z.object({
    name: rawValueSchema,
    slogan: rawValueSchema,
    description: rawValueSchema,
    language: withNullFallback(z.object({ code: rawValueSchema })),
  }),
).transform(
  translations =>
    translations.find(({ language }) => language?.code === 'en') ??
    translations[0],
);

const translatedNameSchema = z
  .object({ translations: translationSchema })
  .transform(record => record.translations?.name)
  .pipe(z.string().trim().min(1));

const namedRecordSchema = z.object({
  id: rawValueSchema,
  name: rawValueSchema,
});

const styleIdSchema = z.object({ id: idSchema, name: shortTextSchema });

const breweryRecordSchema = namedRecordSchema.extend({
  country: withNullFallback(translatedNameSchema),
});

const beerRecordSchema = namedRecordSchema.extend({
  abv: rawValueSchema,
  ibu: rawValueSchema,
  srm: rawValueSchema,
  released_year: rawValueSchema,
  minimum_serving_temperature: temperatureSchema,
  maximum_serving_temperature: temperatureSchema,
  translations: translationSchema,
  brewery: withNullFallback(namedRecordSchema),
  typology: withNullFallback(namedRecordSchema),
  fermentation_method: withNullFallback(translatedNameSchema),
  ingredients: createListSchema(translatedNameSchema),
  recommended_glasses: createListSchema(translatedNameSchema),
  image: withNullFallback(z.object({ url: imageUrlSchema })),
});

type BeerRecord = z.infer<typeof beerRecordSchema>;

function getServingTemperature(record: BeerRecord): number | null {
  const minimum = record.minimum_serving_temperature;
  const maximum = record.maximum_serving_temperature;
  if (minimum === null || maximum === null) return minimum ?? maximum;
  // Math.round(-0.5) is -0, which would be shown as "-0".
  return Math.round((minimum + maximum) / 2) || 0;
}

export function parseBeerRecords(records: readonly unknown[]): Beer[] {
  const cachedAt = getCurrentTimestamp();
  const beers = parseValidItems(beerRecordSchema, records).map(record => ({
    id: record.id,
    name: record.name,
    tagline: record.translations?.slogan,
    description: record.translations?.description,
    breweryId: record.brewery?.id,
    breweryName: record.brewery?.name,
    style: record.typology?.name,
    abv: record.abv,
    ibu: record.ibu,
    srm: record.srm,
    releaseYear: record.released_year,
    servingTempC: getServingTemperature(record),
    fermentation: record.fermentation_method,
    ingredients: record.ingredients.map(name => ({
      kind: classifyIngredient(name),
      name,
    })),
    glassware: record.recommended_glasses.join(', '),
    imageUrl: record.image?.url,
    cachedAt,
  }));
  return parseValidItems(beerSchema, beers);
}

export function parseStyleRecords(records: readonly unknown[]): Style[] {
  const cachedAt = getCurrentTimestamp();
  const styles = parseValidItems(namedRecordSchema, records);
  return parseValidItems(
    styleSchema,
    styles.map(style => ({ ...style, cachedAt })),
  );
}

/** Names are trimmed, so several records can have the same one. */
export function findStyleIds(
  records: readonly unknown[],
  name: string,
): string[] {
  return parseValidItems(styleIdSchema, records)
    .filter(style => style.name === name)
    .map(style => style.id);
}

export function parseBreweryRecords(records: readonly unknown[]): Brewery[] {
  const cachedAt = getCurrentTimestamp();
  const breweries = parseValidItems(breweryRecordSchema, records);
  return parseValidItems(
    brewerySchema,
    breweries.map(brewery => ({ ...brewery, cachedAt })),
  );
}
