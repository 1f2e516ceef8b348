import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { Beer } from '../../domain/catalog/beer';
import {
  clearUnprotectedData,
  evictBeers,
} from '../../domain/catalog/cacheEviction';
import {
  type CatalogCache,
  EMPTY_CACHE,
  markBeerViewed,
} from '../../domain/catalog/catalogCache';
import { getCurrentTimestamp } from '../../domain/timestamp';
import {
  readCache,
  removeOtherCacheKeys,
  writeCacheChanges,
} from '../../storage/cacheStorage';
import type { KeyValueStorage } from '../../storage/KeyValueStorage';
import type { StockStore } from '../userData/stockStore';

type CacheState = CatalogCache & {
  /** Changes when the cache is cleared, which invalidates earlier requests. */
  clearCount: number;
};

export type CacheStore = StoreApi<CacheState> & {
  loadCache: () => Promise<void>;
  /** Applies the update and eviction at once, and writes in the background. */
  updateCache: (update: (cache: CatalogCache) => CatalogCache) => void;
  recordView: (beer: Beer) => void;
  /** Rejects while stock is not loaded, or if storage fails. */
  clearCache: () => Promise<void>;
  subscribeToClear: (listener: () => void) => () => void;
};

export function createCacheStore(
  storage: KeyValueStorage,
  stockStore: Pick<StockStore, 'getState' | 'hasEntry'>,
): CacheStore {
  const store = createStore<CacheState>(() => ({
    ...EMPTY_CACHE,
    clearCount: 0,
  }));
  const enqueueTask = pLimit(1);
  let persistedCache = EMPTY_CACHE;
  let lastOpenedBeerId: string | undefined;

  // Until stock is loaded, the beers that it protects are unknown.
  const isStockLoaded = () => stockStore.getState().status === 'ready';
  const isProtected = (beerId: string) =>
    beerId === lastOpenedBeerId || stockStore.hasEntry(beerId);

  async function loadCache(): Promise<void> {
    persistedCache = await readCache(storage).catch(() => EMPTY_CACHE);
    store.setState(persistedCache);
  }

  async function persistCache(): Promise<void> {
    const cache = store.getState();
    await writeCacheChanges(storage, persistedCache, cache);
    persistedCache = cache;
  }

  function updateCache(update: (cache: CatalogCache) => CatalogCache): void {
    const cache = update(store.getState());
    store.setState(isStockLoaded() ? evictBeers(cache, isProtected) : cache);
    // Browsing continues from memory, and the next write repeats this one.
    enqueueTask(persistCache).catch(() => undefined);
  }

  function recordView(beer: Beer): void {
    lastOpenedBeerId = beer.id;
    updateCache(cache => markBeerViewed(cache, beer, getCurrentTimestamp()));
  }

  async function clearCache(): Promise<void> {
    if (!isStockLoaded()) {
      throw new Error('clearCache requires stock status "ready"');
    }
    store.setState(state => ({
      ...clearUnprotectedData(state, stockStore.hasEntry),
      clearCount: state.clearCount + 1,
    }));
    await enqueueTask(async () => {
      await persistCache();
      await removeOtherCacheKeys(storage, persistedCache);
    });
  }

  function subscribeToClear(listener: () => void): () => void {
    return store.subscribe((state, previousState) => {
      if (state.clearCount !== previousState.clearCount) listener();
    });
  }

  return {
    ...store,
    loadCache,
    updateCache,
    recordView,
    clearCache,
    subscribeToClear,
  };
}
