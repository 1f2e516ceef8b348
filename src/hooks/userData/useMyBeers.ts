import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import type { BeerSummary } from '../../domain/catalog/beer';
import { sortNewestFirst } from '../../domain/timestamp';
import type { LoadStatus } from '../../stores/userData/userDataStore';
import { useUserBeers } from './useUserBeers';

export type MyBeersSegment = 'favorites' | 'tasted';

type MyBeers = {
  beersBySegment: Record<MyBeersSegment, BeerSummary[]>;
  status: LoadStatus;
  hasUnreadableData: boolean;
  reload: () => void;
};

export function useMyBeers(): MyBeers {
  const { noteStore } = useStores();
  const { status, hasUnreadableData } = useStore(noteStore);
  const userBeers = useUserBeers();

  const beersBySegment = useMemo(() => {
    const items = sortNewestFirst(userBeers);
    return {
      favorites: items
        .filter(item => item.note?.isFavorite)
        .map(item => item.beer),
      tasted: items.filter(item => item.isTasted).map(item => item.beer),
    };
  }, [userBeers]);

  return {
    beersBySegment,
    status,
    hasUnreadableData,
    reload: noteStore.loadEntries,
  };
}
