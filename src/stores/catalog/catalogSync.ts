import type { BeerPage, CatalogApi } from '../../api/CatalogApi';
import { getErrorKind } from '../../api/CatalogError';
import { requestPage } from '../../api/listMethods';
import type { Beer } from '../../domain/catalog/beer';
import { getActiveRanges } from '../../domain/catalog/beerFilters';
import {
  type CatalogCache,
  getListedBeers,
  markBeerDelisted,
  setBeerCount,
  upsertBeers,
  upsertPage,
} from '../../domain/catalog/catalogCache';
import {
  containsText,
  getQueryKey,
  isStorableQuery,
  type ProviderQuery,
} from '../../domain/catalog/catalogQuery';
import type { CategoryKind } from '../../domain/catalog/category';
import { getCurrentTimestamp } from '../../domain/timestamp';
import type { CacheStore } from './cacheStore';

/** Requests from the provider, each of which stores its response. */
export type CatalogSync = {
  /** The response is not stored if `signal` has been aborted. */
  fetchPage: (
    query: ProviderQuery,
    page: number,
    signal: AbortSignal,
  ) => Promise<BeerPage>;
  fetchBeer: (beerId: string, signal?: AbortSignal) => Promise<Beer>;
  fetchCategories: (kind: CategoryKind) => Promise<void>;
};

/** Hides the cached beers that the whole response to `searchText` lacks. */
function markMissingBeers(
  cache: CatalogCache,
  searchText: string,
  returnedBeers: readonly Beer[],
): CatalogCache {
  const returnedIds = new Set(returnedBeers.map(beer => beer.id));
  const missingIds = getListedBeers(cache)
    .filter(
      beer => containsText(beer.name, searchText) && !returnedIds.has(beer.id),
    )
    .map(beer => beer.id);
  if (missingIds.length === 0) return cache;
  return { ...cache, missingBeerIds: [...cache.missingBeerIds, ...missingIds] };
}

function storePage(
  cache: CatalogCache,
  query: ProviderQuery,
  page: number,
  { beers, hasMore, totalCount }: BeerPage,
): CatalogCache {
  const cacheWithBeers = upsertBeers(cache, beers);
  // Without a total, a short page may be the provider's page size limit.
  const isWholeResult = page === 1 && beers.length === totalCount;
  // With a range, a beer can also be absent because its values have changed.
  const hasRanges = getActiveRanges(query.filters).length > 0;
  if (query.type === 'search' && isWholeResult && !hasRanges) {
    return markMissingBeers(cacheWithBeers, query.value, beers);
  }

  const isUnusable = beers.length === 0 && hasMore;
  if (!isStorableQuery(query) || isUnusable) return cacheWithBeers;

  const queryKey = getQueryKey(query);
  const cacheWithPage = upsertPage(cacheWithBeers, {
    queryKey,
    page,
    beerIds: beers.map(beer => beer.id),
    hasMore,
    fetchedAt: getCurrentTimestamp(),
  });
  const beerCount = page === 1 && !hasMore ? beers.length : totalCount;
  return beerCount === null
    ? cacheWithPage
    : setBeerCount(cacheWithPage, queryKey, beerCount);
}

export function createCatalogSync(
  catalogApi: CatalogApi,
  cacheStore: CacheStore,
): CatalogSync {
  /** Call before a request: the updater does nothing after Clear cache. */
  function createCacheUpdater(): CacheStore['updateCache'] {
    const { clearCount } = cacheStore.getState();
    return update => {
      if (clearCount === cacheStore.getState().clearCount) {
        cacheStore.updateCache(update);
      }
    };
  }

  return {
    async fetchPage(query, page, signal) {
      const updateCache = createCacheUpdater();
      const beerPage = await requestPage(catalogApi, query, page, signal);
      if (!signal.aborted) {
        updateCache(cache => storePage(cache, query, page, beerPage));
      }
      return beerPage;
    },

    async fetchBeer(beerId, signal) {
      const updateCache = createCacheUpdater();
      try {
        const beer = await catalogApi.getBeer(beerId, signal);
        updateCache(cache => upsertBeers(cache, [beer]));
        return beer;
      } catch (error) {
        if (getErrorKind(error) === 'notFound') {
          updateCache(cache => markBeerDelisted(cache, beerId));
        }
        throw error;
      }
    },

    async fetchCategories(kind) {
      const updateCache = createCacheUpdater();
      const categories =
        kind === 'styles'
          ? { styles: await catalogApi.listStyles() }
          : { breweries: await catalogApi.listBreweries() };
      updateCache(cache => ({ ...cache, ...categories }));
    },
  };
}
