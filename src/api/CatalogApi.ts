import type { Beer } from '../domain/catalog/beer';
import type { BeerFilters } from '../domain/catalog/beerFilters';
import type { Brewery, Style } from '../domain/catalog/category';

export type BeerPage = {
  beers: Beer[];
  hasMore: boolean;
  /** The number of matches on all pages, or null if it is not known. */
  totalCount: number | null;
};

type ListMethod = (
  value: string,
  page: number,
  filters?: BeerFilters,
) => Promise<BeerPage>;

/** Pages count from 1. Every method rejects with a `CatalogError`. */
export type CatalogApi = {
  listBeers: (
    page: number,
    perPage?: number,
    filters?: BeerFilters,
  ) => Promise<BeerPage>;
  searchByName: ListMethod;
  listByStyle: ListMethod;
  listByBrewery: ListMethod;
  getBeer: (id: string) => Promise<Beer>;
  listStyles: () => Promise<Style[]>;
  listBreweries: () => Promise<Brewery[]>;
};
