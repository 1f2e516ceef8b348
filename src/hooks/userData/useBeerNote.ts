import { useStore } from 'zustand';

import { useDependencies, useStores } from '../../context/appContext';
import type { BeerSummary } from '../../domain/catalog/beer';
import type { BeerNote, BeerNoteChanges } from '../../domain/userData/beerNote';
import { isFailure } from '../../stores/userData/entryChanges';
import type { LoadStatus } from '../../stores/userData/userDataStore';
import { useChangeFeedback } from './useChangeFeedback';

type BeerNoteEditor = {
  note: BeerNote | undefined;
  /** Notes load after the first screen, so `loading` is not an error. */
  status: LoadStatus;
  retryLoading: () => void;
  /** Resolves to false, after a toast, if the change was not saved. */
  changeNote: (changes: BeerNoteChanges) => Promise<boolean>;
};

export function useBeerNote(beer: BeerSummary): BeerNoteEditor {
  const { haptics } = useDependencies();
  const { noteStore, userBeerSelectors } = useStores();
  const { reportFailure } = useChangeFeedback();
  const note = useStore(noteStore, state => state.entries.get(beer.id));
  const status = useStore(noteStore, state => state.status);

  async function changeNote(changes: BeerNoteChanges): Promise<boolean> {
    // `beer` may be a route parameter from before an edit or a rename.
    const currentBeer = userBeerSelectors.getUserBeer(beer.id)?.beer ?? beer;
    const result = await noteStore.changeNote(currentBeer, changes);
    if (isFailure(result)) reportFailure(result);
    else haptics.playEffect('selection');
    return !isFailure(result);
  }

  return { note, status, retryLoading: noteStore.loadEntries, changeNote };
}
