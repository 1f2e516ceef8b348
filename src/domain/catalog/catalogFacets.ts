import { memoize } from '../memoize';
import { compareNames } from '../text';
import { createNameMatcher } from '../textMatcher';
import type { Beer, IngredientKind } from './beer';
import { type CatalogCache, getListedBeers } from './catalogCache';
import { getIngredientKey } from './ingredients';

const FACET_TYPES = ['style', 'brewery', 'ingredient'] as const;
const MAX_SUGGESTION_COUNT = 8;

type FacetType = (typeof FACET_TYPES)[number];

/** A style, brewery or ingredient, with the number of its cached beers. */
export type Facet = {
  type: FacetType;
  /** The style name, brewery id or ingredient name. */
  value: string;
  name: string;
  ingredientKind?: IngredientKind;
  beerCount: number;
};

type BeerFacet = Omit<Facet, 'beerCount'>;

export function getFacetKey({
  type,
  value,
}: Pick<Facet, 'type' | 'value'>): string {
  return `${type}:${type === 'ingredient' ? getIngredientKey(value) : value}`;
}

/** Keyed by `getFacetKey`, so an ingredient that is listed twice counts once. */
function collectBeerFacets(beer: Beer): Map<string, BeerFacet> {
  const { style, breweryId, breweryName } = beer;
  const facets = beer.ingredients.map(({ name, kind }): BeerFacet => ({
    type: 'ingredient',
    value: name,
    name,
    ingredientKind: kind,
  }));
  if (style !== null) facets.push({ type: 'style', value: style, name: style });
  if (breweryId !== null) {
    facets.push({ type: 'brewery', value: breweryId, name: breweryName ?? '' });
  }
  return new Map(facets.map(facet => [getFacetKey(facet), facet]));
}

const getBeerFacets = memoize(collectBeerFacets, new WeakMap());

function countFacets(cache: CatalogCache): ReadonlyMap<string, Facet> {
  const facets = new Map<string, Facet>();
  for (const beer of getListedBeers(cache)) {
    getBeerFacets(beer).forEach((beerFacet, key) => {
      const facet = facets.get(key);
      if (facet) facet.beerCount += 1;
      else facets.set(key, { ...beerFacet, beerCount: 1 });
    });
  }
  return facets;
}

/** The facets by `getFacetKey`, counted once per state of the cache. */
export const getFacets = memoize(countFacets, new WeakMap());

function compareFacets(left: Facet, right: Facet): number {
  return (
    FACET_TYPES.indexOf(left.type) - FACET_TYPES.indexOf(right.type) ||
    right.beerCount - left.beerCount ||
    compareNames(left.name, right.name)
  );
}

/** Styles, then breweries, then ingredients; each with the most beers first. */
export function findMatchingFacets(cache: CatalogCache, text: string): Facet[] {
  return [...getFacets(cache).values()]
    .filter(createNameMatcher(text))
    .sort(compareFacets)
    .slice(0, MAX_SUGGESTION_COUNT);
}
