import type { BeerSummary } from '../../domain/catalog/beer';
import { getCurrentTimestamp } from '../../domain/timestamp';
import {
  type BeerNote,
  changeBeerNote,
  createBeerNote,
  getNoteAfterRemoval,
  type TastingFields,
} from '../../domain/userData/beerNote';
import { isCustomBeerId } from '../../domain/userData/customBeer';
import { setEntryBeer, type StockEntry } from '../../domain/userData/stock';
import { type ChangeResult, isFailure, type Transition } from './entryChanges';
import type { NoteStore } from './noteStore';
import type { StockStore } from './stockStore';
import type { UserBeerSelectors } from './userBeerSelectors';

type Result = Promise<ChangeResult<StockEntry | BeerNote>>;

/** The actions that need both stores. Each can be repeated after a failure. */
export type UserBeerActions = {
  /** Waits for queued writes and repeats a failed read. False if one fails. */
  loadStores: () => Promise<boolean>;
  addTastedBeer: (beer: BeerSummary, fields: TastingFields) => Result;
  editCustomBeer: (beer: BeerSummary) => Result;
  deleteCustomBeer: (beerId: string) => Result;
  removeFromStock: (beerId: string) => Result;
};

export function createUserBeerActions(
  stockStore: StockStore,
  noteStore: NoteStore,
  selectors: UserBeerSelectors,
): UserBeerActions {
  async function loadStores(): Promise<boolean> {
    await stockStore.loadEntries();
    await noteStore.loadEntries();
    return [stockStore, noteStore].every(
      store => store.getState().status === 'ready',
    );
  }

  /**
   * The note is written first. If the process ends between the two writes,
   * the beer is still in stock, and the entry's copy of it is the one shown.
   */
  async function changeNoteThenEntry(
    beerId: string,
    noteTransition: Transition<BeerNote>,
    entryTransition: Transition<StockEntry>,
  ): Result {
    const noteResult = await noteStore.changeEntry(beerId, noteTransition);
    if (isFailure(noteResult)) return noteResult;
    const result = await stockStore.changeEntry(beerId, entryTransition);
    return result.outcome === 'unchanged' ? noteResult : result;
  }

  async function addTastedBeer(
    beer: BeerSummary,
    fields: TastingFields,
  ): Result {
    await noteStore.loadEntries();
    return noteStore.changeEntry(
      beer.id,
      note => note ?? createBeerNote(beer, getCurrentTimestamp(), fields),
    );
  }

  async function editCustomBeer(beer: BeerSummary): Result {
    if (!(await loadStores())) return { outcome: 'notLoaded' };
    const updatedAt = getCurrentTimestamp();
    return changeNoteThenEntry(
      beer.id,
      note => note && changeBeerNote(note, beer, {}, updatedAt),
      entry => entry && setEntryBeer(entry, beer, updatedAt),
    );
  }

  async function deleteCustomBeer(beerId: string): Result {
    if (!(await loadStores())) return { outcome: 'notLoaded' };
    const hadNote = noteStore.hasEntry(beerId);
    const result = await changeNoteThenEntry(
      beerId,
      () => undefined,
      () => undefined,
    );
    const isOnlyNoteDeleted =
      isFailure(result) && hadNote && !noteStore.hasEntry(beerId);
    return isOnlyNoteDeleted ? { outcome: 'partlySaved' } : result;
  }

  async function removeFromStock(beerId: string): Result {
    const getEntry = () => stockStore.getState().entries.get(beerId);
    const affectsNote = isCustomBeerId(beerId) || getEntry()?.lastConsumedDate;
    if (!affectsNote) return stockStore.changeEntry(beerId, () => undefined);

    if (!(await loadStores())) return { outcome: 'notLoaded' };
    const { entry, beer } = selectors.getUserBeer(beerId) ?? {};
    if (!entry || !beer) return { outcome: 'unchanged' };
    return changeNoteThenEntry(
      beerId,
      note => getNoteAfterRemoval(note, entry, beer, getCurrentTimestamp()),
      () => undefined,
    );
  }

  return {
    loadStores,
    addTastedBeer,
    editCustomBeer,
    deleteCustomBeer,
    removeFromStock,
  };
}
