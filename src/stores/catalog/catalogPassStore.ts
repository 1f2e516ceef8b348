import { createStore, type StoreApi } from 'zustand';

import type { CatalogApi } from '../../api/CatalogApi';
import { CatalogError } from '../../api/CatalogError';
import {
  MAX_CACHED_BEER_COUNT,
  MAX_PASS_PAGE_COUNT,
  PASS_PAGE_SIZE,
} from '../../constants/catalog';
import { DEFAULT_FILTERS } from '../../domain/catalog/beerFilters';
import { upsertBeers } from '../../domain/catalog/catalogCache';
import {
  delistAbsentBeers,
  isPassDue,
  recordPass,
} from '../../domain/catalog/catalogPass';
import type { StockStore } from '../userData/stockStore';
import type { CacheStore } from './cacheStore';

/** Fetches the whole catalog into the cache. One pass runs at a time. */
export type CatalogPassStore = StoreApi<{ isRunning: boolean }> & {
  /** Runs a pass or joins the one in flight, and rejects with its failure. */
  runPass: () => Promise<void>;
  /** Runs a pass if one is due and the phone is online. Ignores a failure. */
  startPass: () => void;
};

type Dependencies = {
  catalogApi: CatalogApi;
  cacheStore: CacheStore;
  stockStore: Pick<StockStore, 'getState'>;
  networkStore: StoreApi<{ isOffline: boolean }>;
};

export function createCatalogPassStore({
  catalogApi,
  cacheStore,
  stockStore,
  networkStore,
}: Dependencies): CatalogPassStore {
  const store = createStore(() => ({ isRunning: false }));
  let runningPass: Promise<void> | null = null;

  function finishPass(beerIds: Set<string>, totalCount: number | null): void {
    // A malformed record may be any of the absent beers.
    const isExact = beerIds.size > 0 && beerIds.size === totalCount;
    const stockBeerIds = [...stockStore.getState().entries.keys()];
    cacheStore.updateCache(cache =>
      recordPass(
        isExact ? delistAbsentBeers(cache, beerIds, stockBeerIds) : cache,
        [...beerIds],
      ),
    );
  }

  // Counts records, because without a total `hasMore` misses a capped page.
  async function fetchAllPages(signal: AbortSignal): Promise<void> {
    const beerIds = new Set<string>();
    const totalCounts = new Set<number | null>();
    let receivedCount = 0;
    for (let page = 1; page <= MAX_PASS_PAGE_COUNT; page += 1) {
      const { beers, recordCount, totalCount } = await catalogApi.listBeers(
        page,
        PASS_PAGE_SIZE,
        DEFAULT_FILTERS,
        signal,
      );
      if (signal.aborted) return;
      receivedCount += recordCount;
      if ((totalCount ?? receivedCount) > MAX_CACHED_BEER_COUNT) {
        return cacheStore.updateCache(cache => recordPass(cache, null));
      }
      const isRepeated =
        beers.length > 0 && beers.every(beer => beerIds.has(beer.id));
      beers.forEach(beer => beerIds.add(beer.id));
      totalCounts.add(totalCount);
      cacheStore.updateCache(cache => upsertBeers(cache, beers));
      if (isRepeated || totalCounts.size > 1) break;

      const isLastPage =
        totalCount === null ? recordCount === 0 : receivedCount >= totalCount;
      if (isLastPage) return finishPass(beerIds, totalCount);
      if (recordCount === 0) break;
    }
    throw new CatalogError(
      'serverError',
      `The pass read ${receivedCount} records, with totals ${[...totalCounts].join()}`,
    );
  }

  async function executePass(): Promise<void> {
    const controller = new AbortController();
    const unsubscribe = cacheStore.subscribeToClear(() => controller.abort());
    store.setState({ isRunning: true });
    try {
      await fetchAllPages(controller.signal);
    } finally {
      unsubscribe();
      runningPass = null;
      store.setState({ isRunning: false });
    }
  }

  function runPass(): Promise<void> {
    runningPass ??= executePass();
    return runningPass;
  }

  function startPass(): void {
    const { isOffline } = networkStore.getState();
    if (isOffline || !isPassDue(cacheStore.getState())) return;
    runPass().catch(() => undefined);
  }

  return { ...store, runPass, startPass };
}
