import { createStore, type StoreApi } from 'zustand';

import { CatalogError, getErrorKind } from '../../api/CatalogError';
import {
  MAX_AUTOMATIC_PAGE_COUNT,
  NEXT_PAGE_THRESHOLD,
} from '../../constants/catalog';
import type { Beer } from '../../domain/catalog/beer';
import {
  appendBeers,
  deferMissingValues,
  selectBeers,
} from '../../domain/catalog/beerList';
import { isCatalogComplete, isPassDue } from '../../domain/catalog/catalogPass';
import {
  type CatalogQuery,
  isProviderQuery,
  type ProviderQuery,
} from '../../domain/catalog/catalogQuery';
import type { AppStores } from '../appStores';
import {
  addPage,
  type BeerListState,
  findCoveringPages,
  getListKind,
  isExpired,
  type ListRequest,
  NO_PAGES,
  restorePages,
  type SearchResponses,
} from './beerListState';

export type BeerListStore = StoreApi<BeerListState> & {
  query: CatalogQuery;
  /** Call when the list is shown and when connectivity changes. */
  openList: () => void;
  /** Follows the cache until the returned function aborts the list. */
  connectList: () => () => void;
  refreshList: () => void;
  retryRequest: () => void;
  /** Requests the next page when `index` is near the end of the list. */
  setLastVisibleIndex: (index: number) => void;
};

/** What a search takes over from the lists before it. */
export type SearchContext = {
  loadedBeers: readonly Beer[];
  responses: SearchResponses;
};

export function createBeerListStore(
  { cacheStore, catalogPassStore, catalogSync, networkStore }: AppStores,
  query: CatalogQuery,
  search?: SearchContext,
): BeerListStore {
  const getCache = cacheStore.getState;
  const isOffline = () => networkStore.getState().isOffline;
  const isComplete = () => isCatalogComplete(getCache());
  const store = createStore(() => createInitialState(search?.loadedBeers));
  let abortController = new AbortController();
  let lastVisibleIndex = 0;
  if (isOffline()) showCachedBeers();

  function createInitialState(
    loadedBeers: readonly Beer[] = [],
  ): BeerListState {
    const pages =
      (search && findCoveringPages(search.responses, query.value)) ??
      restorePages(getCache(), query);
    const kind = getListKind(query, isComplete());
    const beers = appendBeers(loadedBeers, pages.beers);
    return { kind, beers, pages, request: null, failure: null };
  }

  /** Null when the catalog pass fills the list instead of its own pages. */
  function getPageQuery(): ProviderQuery | null {
    const { kind } = store.getState();
    const isCovered =
      kind === 'selected' && query.type !== 'search' && isComplete();
    return isProviderQuery(query) && !isCovered ? query : null;
  }

  /** A paged list with cards stays paged, so that none of them moves. */
  function preferCacheIfEmpty(): void {
    if (store.getState().beers.length > 0) return;
    store.setState({ kind: getListKind(query, true) });
  }

  function showCachedBeers(): void {
    preferCacheIfEmpty();
    const { kind, beers } = store.getState();
    if (kind === 'selected') return;
    // In a sorted list, a later page could belong above the appended beers.
    if (query.filters.sort !== 'default' && !isComplete()) return;
    const cachedBeers = selectBeers(getCache(), query);
    store.setState({ beers: appendBeers(beers, cachedBeers) });
  }

  /** Continues past pages that add no beer, up to a limit. */
  async function fetchPages(
    pageQuery: ProviderQuery,
    request: ListRequest,
    signal: AbortSignal,
  ): Promise<void> {
    const isRefresh = request === 'refresh';
    let pages = isRefresh ? NO_PAGES : store.getState().pages;
    const startPage = request === 'nextPage' ? pages.pageCount + 1 : 1;
    const lastPage = startPage + MAX_AUTOMATIC_PAGE_COUNT;
    const previousCount = request === 'nextPage' ? pages.beers.length : 0;
    for (let page = startPage; page <= lastPage; page += 1) {
      const beerPage = await catalogSync.fetchPage(pageQuery, page, signal);
      if (signal.aborted) return;
      pages = addPage(pages, page, beerPage);
      const isDone = pages.beers.length > previousCount || !pages.hasMore;
      // A refresh that has found no beer yet leaves the old cards on screen.
      if (isDone || request === 'nextPage') {
        const shownBeers = isRefresh ? [] : store.getState().beers;
        const newBeers = deferMissingValues(pages, query.filters.sort);
        store.setState({ pages, beers: appendBeers(shownBeers, newBeers) });
        search?.responses.set(query.value, pages);
      }
      if (isDone) return;
    }
    const message = `Pages ${startPage} to ${lastPage} have no new valid beer`;
    throw new CatalogError('serverError', message);
  }

  async function startRequest(request: ListRequest): Promise<void> {
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    store.setState({ request, failure: null });
    const pageQuery = getPageQuery();
    const response = pageQuery
      ? fetchPages(pageQuery, request, signal)
      : catalogPassStore.runPass();
    const failure = await response.then(
      () => null,
      // Offline, the banner already explains why requests fail.
      error => (isOffline() ? null : { request, kind: getErrorKind(error) }),
    );
    if (signal.aborted) return;
    store.setState({ request: null, failure });
    if (!failure) requestNextPageNearEnd();
    else if (store.getState().pages.pageCount === 0) showCachedBeers();
  }

  function requestNextPageNearEnd(): void {
    const { kind, beers, pages, request, failure } = store.getState();
    const hasNextPage = pages.pageCount > 0 && pages.hasMore;
    const isBlocked =
      request !== null || failure?.request === 'nextPage' || isOffline();
    const isPaged = kind === 'paged';
    if (!hasNextPage || isBlocked || (!isPaged && isComplete())) return;

    const { length } = isPaged ? beers : selectBeers(getCache(), query, beers);
    // A refresh can leave the list shorter than the last reported index.
    lastVisibleIndex = Math.min(lastVisibleIndex, length);
    if (length - 1 - lastVisibleIndex <= NEXT_PAGE_THRESHOLD) {
      void startRequest('nextPage');
    }
  }

  function openList(): void {
    if (isOffline()) {
      store.setState({ failure: null });
      return showCachedBeers();
    }
    const { pages, request, failure } = store.getState();
    // After a failure, only the user starts another request.
    if (request || failure) return;
    const isDue = getPageQuery() ? isExpired(pages) : isPassDue(getCache());
    if (isDue) void startRequest('firstPage');
    else requestNextPageNearEnd();
  }

  function abortRequest(): void {
    abortController.abort();
    store.setState({ request: null });
  }

  function resetList(): void {
    abortRequest();
    search?.responses.clear();
    lastVisibleIndex = 0;
    store.setState(createInitialState());
  }

  function applyFinishedPass(): void {
    if (isComplete()) preferCacheIfEmpty();
    if (getPageQuery()) return;
    abortRequest();
    store.setState({ failure: null });
  }

  /** A selected list also needs the pass, which may have failed silently. */
  function startUserRequest(request: ListRequest): void {
    if (store.getState().kind === 'selected') catalogPassStore.startPass();
    void startRequest(request);
  }

  return {
    ...store,
    query,
    openList,
    connectList: () => {
      const cleanups = [
        cacheStore.subscribeToClear(resetList),
        cacheStore.subscribe(({ lastPass }, previousCache) => {
          if (lastPass && lastPass !== previousCache.lastPass)
            applyFinishedPass();
        }),
        abortRequest,
      ];
      return () => cleanups.forEach(cleanUp => cleanUp());
    },
    refreshList: () => {
      if (store.getState().request !== 'refresh') startUserRequest('refresh');
    },
    retryRequest: () => {
      const { request, failure } = store.getState();
      if (!request) startUserRequest(failure?.request ?? 'firstPage');
    },
    setLastVisibleIndex: index => {
      lastVisibleIndex = index;
      requestNextPageNearEnd();
    },
  };
}
