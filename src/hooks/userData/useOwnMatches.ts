import { useMemo } from 'react';

import type { BeerSummary } from '../../domain/catalog/beer';
import type { CatalogQuery } from '../../domain/catalog/catalogQuery';
import {
  searchMyBeers,
  selectTopMatches,
} from '../../domain/userData/myBeersSearch';
import type { UserBeer } from '../../domain/userData/userBeer';
import { useFocusedUserBeers } from './useFocusedUserBeers';

export type OwnMatches = {
  topMatches: UserBeer[];
  /** The number of rows that My beers lists for the same text. */
  totalCount: number;
};

/** The user's beers that match a search and are not in `cardBeers`, or null. */
export function useOwnMatches(
  query: CatalogQuery,
  cardBeers: readonly BeerSummary[],
): OwnMatches | null {
  const items = useFocusedUserBeers(query.type === 'search');
  const searchText = query.value;
  const matches = useMemo(
    () => searchMyBeers(items, searchText),
    [items, searchText],
  );

  return useMemo(() => {
    const cardIds = new Set(cardBeers.map(beer => beer.id));
    const topMatches = selectTopMatches(matches, searchText, cardIds);
    if (topMatches.length === 0) return null;
    return { topMatches, totalCount: matches.length };
  }, [cardBeers, matches, searchText]);
}
