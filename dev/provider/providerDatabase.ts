import type { Beer } from '../../src/domain/catalog/beer';

export type ProviderBeer = Pick<Beer, 'id' | 'name'> &
  Partial<Omit<Beer, 'ingredients'>> & {
    country?: string | null;
    ingredients?: { name: string }[];
  };

export type ProviderDatabase = Record<
  'beers' | 'typologies' | 'breweries',
  unknown[]
>;

function createTranslations(fields: Record<string, unknown>): unknown[] {
  return [{ ...fields, language: { code: 'en' } }];
}

function createNamedRecord(name: string | null | undefined): unknown {
  return name ? { translations: createTranslations({ name }) } : null;
}

function createBreweryRecord(beer: ProviderBeer): unknown {
  const { breweryId: id, breweryName: name, country } = beer;
  return id ? { id, name, country: createNamedRecord(country) } : null;
}

function createStyleRecord({ style }: ProviderBeer): unknown {
  return style ? { id: encodeURIComponent(style), name: style } : null;
}

/** The inverse of the adapter's mapping. */
function createProviderRecord(beer: ProviderBeer): Record<string, unknown> {
  return {
    id: beer.id,
    name: beer.name,
    abv: beer.abv,
    ibu: beer.ibu,
    srm: beer.srm,
    released_year: beer.releaseYear,
    minimum_serving_temperature: beer.servingTempC,
    maximum_serving_temperature: beer.servingTempC,
    translations: createTranslations({
      slogan: beer.tagline,
      description: beer.description,
    }),
    typology: createStyleRecord(beer),
    brewery: createBreweryRecord(beer),
    image: beer.imageUrl ? { url: beer.imageUrl } : null,
    recommended_glasses: beer.glassware
      ? [createNamedRecord(beer.glassware)]
      : [],
    fermentation_method: createNamedRecord(beer.fermentation),
    ingredients: beer.ingredients?.map(({ name }) => createNamedRecord(name)),
  };
}

export function createProviderDatabase(
  beers: readonly ProviderBeer[],
): ProviderDatabase {
  const styles = new Map(
    beers.map(beer => [beer.style, createStyleRecord(beer)]),
  );
  const breweries = new Map(
    beers.map(beer => [beer.breweryId, createBreweryRecord(beer)]),
  );
  return {
    beers: beers.map(createProviderRecord),
    typologies: [...styles.values()].filter(Boolean),
    breweries: [...breweries.values()].filter(Boolean),
  };
}
