import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import {
  groupBySegment,
  type MyBeersSegment,
  type MyBeersSort,
  sortMyBeers,
} from '../../domain/userData/myBeers';
import { searchMyBeers } from '../../domain/userData/myBeersSearch';
import {
  summarizeTaste,
  type TasteSummary,
} from '../../domain/userData/tasteSummary';
import type { UserBeer } from '../../domain/userData/userBeer';
import type { RootRoutes } from '../../navigation/routes';
import type { LoadStatus } from '../../stores/userData/userDataStore';
import { useFocusedUserBeers } from './useFocusedUserBeers';

type MyBeersQuery = {
  segment: MyBeersSegment;
  searchText: string;
  sort: MyBeersSort;
};

export type MyBeers = {
  query: MyBeersQuery;
  changeQuery: (changes: Partial<MyBeersQuery>) => void;
  /** The matches of the search. All are empty until the notes have loaded. */
  itemsBySegment: Record<MyBeersSegment, readonly UserBeer[]>;
  isSearching: boolean;
  /** Null unless the query is the whole of Tasted. */
  tasteSummary: TasteSummary | null;
  noteStatus: LoadStatus;
  hasStockError: boolean;
  retryLoading: () => void;
};

function createQuery(params: RootRoutes['MyBeers']): MyBeersQuery {
  return { segment: 'all', searchText: '', sort: 'mostRecent', ...params };
}

/** New `params` reset the query, so that it hides no newly added beer. */
export function useMyBeers(params: RootRoutes['MyBeers']): MyBeers {
  const { noteStore, stockStore, userBeerActions } = useStores();
  const noteStatus = useStore(noteStore, state => state.status);
  const stockStatus = useStore(stockStore, state => state.status);
  const items = useFocusedUserBeers(noteStatus === 'ready');

  const [query, setQuery] = useState(createQuery(params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setQuery(createQuery(params));
  }

  const { segment, searchText, sort } = query;
  const isSearching = searchText.trim() !== '';
  const isTasted = segment === 'tasted';
  const sortedItems = useMemo(() => sortMyBeers(items, sort), [items, sort]);
  const itemsBySegment = useMemo(
    () => groupBySegment(searchMyBeers(sortedItems, searchText)),
    [searchText, sortedItems],
  );
  const tasteSummary = useMemo(
    () => (isTasted ? summarizeTaste(items) : null),
    [isTasted, items],
  );

  return {
    query,
    changeQuery: changes => setQuery(previous => ({ ...previous, ...changes })),
    itemsBySegment,
    isSearching,
    tasteSummary: isSearching ? null : tasteSummary,
    noteStatus,
    hasStockError: stockStatus !== 'ready',
    retryLoading: userBeerActions.loadStores,
  };
}
