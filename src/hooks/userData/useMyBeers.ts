import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import type { BeerSummary } from '../../domain/catalog/beer';
import { type BeerNote, isTasted } from '../../domain/userData/beerNote';
import { isCustomBeerId } from '../../domain/userData/customBeer';
import { getEntrySummary } from '../../domain/userData/stock';
import { sortNewestFirst } from '../../domain/timestamp';
import type { LoadStatus } from '../../stores/userData/userDataStore';

export type MyBeersSegment = 'favorites' | 'tasted';

type MyBeers = {
  beersBySegment: Record<MyBeersSegment, BeerSummary[]>;
  status: LoadStatus;
  hasUnreadableData: boolean;
  reload: () => void;
};

export function useMyBeers(): MyBeers {
  const { noteStore, stockStore } = useStores();
  const { entries: notes, status, hasUnreadableData } = useStore(noteStore);
  const stockEntries = useStore(stockStore, state => state.entries);

  const beersBySegment = useMemo(() => {
    // A custom beer's details are in its stock entry, where they are edited.
    function findBeer(note: BeerNote): BeerSummary | [] {
      if (!isCustomBeerId(note.beerId)) return note.beer;
      const entry = stockEntries.get(note.beerId);
      return entry ? getEntrySummary(entry) : [];
    }
    const sortedNotes = sortNewestFirst(notes.values());
    return {
      favorites: sortedNotes.filter(note => note.isFavorite).flatMap(findBeer),
      tasted: sortedNotes.filter(isTasted).flatMap(findBeer),
    };
  }, [notes, stockEntries]);

  return {
    beersBySegment,
    status,
    hasUnreadableData,
    reload: noteStore.loadEntries,
  };
}
