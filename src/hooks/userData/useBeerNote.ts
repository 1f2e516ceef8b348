import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDependencies, useStores } from '../../context/appContext';
import type { BeerSummary } from '../../domain/catalog/beer';
import type { BeerNote, BeerNoteChanges } from '../../domain/userData/beerNote';

type BeerNoteEditor = {
  note: BeerNote | undefined;
  isLoaded: boolean;
  reload: () => void;
  /** Resolves to false, after a toast, if the change was not saved. */
  changeNote: (changes: BeerNoteChanges) => Promise<boolean>;
};

export function useBeerNote(beer: BeerSummary): BeerNoteEditor {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { noteStore, toastStore } = useStores();
  const note = useStore(noteStore, state => state.entries.get(beer.id));
  const isLoaded = useStore(noteStore, state => state.status === 'ready');

  async function changeNote(changes: BeerNoteChanges): Promise<boolean> {
    const { outcome } = await noteStore.changeNote(beer, changes);
    const isSaved = outcome !== 'failed';
    haptics.playEffect(isSaved ? 'selection' : 'error');
    if (!isSaved) toastStore.showToast(t('userData.saveFailed'));
    return isSaved;
  }

  return { note, isLoaded, reload: noteStore.loadEntries, changeNote };
}
