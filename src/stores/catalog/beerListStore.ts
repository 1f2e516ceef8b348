import { createStore, type StoreApi } from 'zustand';

import { CatalogError, getErrorKind } from '../../api/CatalogError';
import {
  MAX_AUTOMATIC_PAGE_COUNT,
  NEXT_PAGE_THRESHOLD,
} from '../../constants/catalog';
import { type Beer, removeDuplicateBeers } from '../../domain/catalog/beer';
import { getListedBeers, isStale } from '../../domain/catalog/catalogCache';
import {
  type CatalogQuery,
  createQueryPredicate,
} from '../../domain/catalog/catalogQuery';
import type { AppStores } from '../appStores';
import {
  applyPage,
  type BeerListState,
  createListContent,
  type ListRequest,
  restorePages,
} from './beerListState';

export type BeerListStore = StoreApi<BeerListState> & {
  query: CatalogQuery;
  /** Call when the list is shown and when connectivity changes. */
  open: () => void;
  /** Discards the request in flight. */
  cancelRequest: () => void;
  /** Starts again from what the cache holds now. */
  reset: () => void;
  refresh: () => void;
  retry: () => void;
  /** Requests the next page when `index` is near the end of the list. */
  setLastVisibleIndex: (index: number) => void;
};

/**
 * Pages one query, online and offline. A search also matches `loadedBeers`,
 * which the cache may already have evicted.
 */
export function createBeerListStore(
  { cacheStore, catalogSync, networkStore }: AppStores,
  query: CatalogQuery,
  loadedBeers: readonly Beer[] = [],
): BeerListStore {
  const isSearch = query.type === 'search';
  const isOffline = () => networkStore.getState().isOffline;
  const store = createStore(() => createInitialState(loadedBeers));
  let abortController = new AbortController();
  let lastVisibleIndex = 0;

  function findLocalBeers(otherBeers: readonly Beer[]): Beer[] {
    const beers = [...otherBeers, ...getListedBeers(cacheStore.getState())];
    return removeDuplicateBeers(beers.filter(createQueryPredicate(query)));
  }

  function createInitialState(otherBeers: readonly Beer[]): BeerListState {
    const pages = restorePages(cacheStore.getState(), query);
    const localBeers =
      isSearch || isOffline() ? findLocalBeers(otherBeers) : [];
    const content = createListContent(query, pages, localBeers);
    return { ...content, request: null, failure: null };
  }

  /**
   * Local matches stand in for pages that cannot be requested. They stay after
   * a reconnect, so that no card disappears, until the pages replace them all.
   */
  function updateLocalBeers(wasRefreshed = false): void {
    const { pages, localBeers, failure } = store.getState();
    const areNeeded =
      isOffline() || (pages.pageCount === 0 && failure !== null);
    // The cache may have gained matches since the list was last open.
    const matches = areNeeded ? findLocalBeers(localBeers) : [];
    if (matches.length > localBeers.length) {
      store.setState(createListContent(query, pages, matches));
    }
    const areObsolete =
      !isOffline() && !isSearch && (wasRefreshed || !pages.hasMore);
    if (areObsolete && localBeers.length > 0) {
      store.setState(createListContent(query, pages, []));
    }
  }

  /** Continues past pages that add no beer, up to a limit. */
  async function fetchNewBeers(
    startPage: number,
    signal: AbortSignal,
  ): Promise<void> {
    const lastPage = startPage + MAX_AUTOMATIC_PAGE_COUNT;
    let { pages } = store.getState();
    const previousCount = startPage === 1 ? 0 : pages.beers.length;
    for (let page = startPage; page <= lastPage; page += 1) {
      const beerPage = await catalogSync.fetchPage(query, page, signal);
      if (signal.aborted) return;
      pages = applyPage(pages, page, beerPage);
      const isDone = pages.beers.length > previousCount || !pages.hasMore;
      // A refresh that has found no beer yet leaves the old pages on screen.
      if (isDone || startPage > 1) {
        const { localBeers } = store.getState();
        store.setState(createListContent(query, pages, localBeers));
      }
      if (isDone) return;
    }
    throw new CatalogError(
      'unavailable',
      `Pages ${startPage} to ${lastPage} have no new valid beer`,
    );
  }

  async function startRequest(request: ListRequest): Promise<void> {
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    const { pageCount } = store.getState().pages;
    store.setState({ request, failure: null });
    const startPage = request === 'nextPage' ? pageCount + 1 : 1;
    const failure = await fetchNewBeers(startPage, signal).then(
      () => null,
      // Offline, the banner already explains why requests fail.
      error => (isOffline() ? null : { request, kind: getErrorKind(error) }),
    );
    if (signal.aborted) return;
    store.setState({ request: null, failure });
    updateLocalBeers(request === 'refresh' && !failure);
    if (!failure) requestNextPageNearEnd();
  }

  function requestNextPageNearEnd(): void {
    const { beers, pages, request, failure } = store.getState();
    // A refresh can leave the list shorter than the last reported position.
    lastVisibleIndex = Math.min(lastVisibleIndex, beers.length);
    // Outside a search, local matches come after the end of the pages.
    const endIndex = (isSearch ? beers : pages.beers).length - 1;
    const remainingCount = endIndex - lastVisibleIndex;
    const hasNextPage = pages.pageCount > 0 && pages.hasMore;
    const isBlocked =
      request !== null || failure?.request === 'nextPage' || isOffline();
    if (hasNextPage && !isBlocked && remainingCount <= NEXT_PAGE_THRESHOLD) {
      void startRequest('nextPage');
    }
  }

  function open(): void {
    if (isOffline()) store.setState({ failure: null });
    updateLocalBeers();
    const { pages, request, failure } = store.getState();
    // After a failure, only the user starts another request.
    if (isOffline() || request || failure) return;
    if (pages.fetchedAt === null || isStale(pages.fetchedAt)) {
      void startRequest('firstPage');
    } else {
      requestNextPageNearEnd();
    }
  }

  function cancelRequest(): void {
    abortController.abort();
    store.setState({ request: null });
  }

  return {
    ...store,
    query,
    open,
    cancelRequest,
    reset: () => {
      cancelRequest();
      lastVisibleIndex = 0;
      store.setState(createInitialState([]));
    },
    refresh: () => {
      if (store.getState().request !== 'refresh') void startRequest('refresh');
    },
    retry: () => {
      const { request, failure } = store.getState();
      if (!request) void startRequest(failure?.request ?? 'firstPage');
    },
    setLastVisibleIndex: index => {
      lastVisibleIndex = index;
      requestNextPageNearEnd();
    },
  };
}
