import { MAX_STOCK_ENTRY_COUNT } from '../../constants/userData';
import type { BeerSummary } from '../../domain/catalog/beer';
import {
  createCustomBeerId,
  createCustomEntry,
  type CustomBeer,
  editCustomEntry,
  isCustomBeerId,
} from '../../domain/userData/customBeer';
import {
  createStockEntry,
  decrementEntry,
  markEntryEmpty,
  refillEntry,
  setEntryQuantity,
  type StockEntry,
} from '../../domain/userData/stock';
import { getCurrentTimestamp } from '../../domain/timestamp';
import type { KeyValueStorage } from '../../storage/KeyValueStorage';
import { STOCK_COLLECTION } from '../../storage/userDataStorage';
import type { NoteStore } from './noteStore';
import {
  type ChangeResult,
  createUserDataStore,
  type Transition,
  type UserDataStore,
} from './userDataStore';

export type StockResult =
  ChangeResult<StockEntry> | { outcome: 'limitReached' };

export type StockStore = UserDataStore<StockEntry> & {
  addBeer: (beer: BeerSummary) => Promise<StockResult>;
  addCustomBeer: (beer: CustomBeer, quantity: number) => Promise<StockResult>;
  editCustomBeer: (beerId: string, beer: CustomBeer) => Promise<StockResult>;
  markEmpty: (beerId: string) => Promise<StockResult>;
  refill: (beerId: string, quantity: number) => Promise<StockResult>;
  decrement: (beerId: string) => Promise<StockResult>;
  remove: (beerId: string) => Promise<StockResult>;
  /** True from a quantity change's write until the next action starts. */
  canUndo: () => boolean;
  undo: () => Promise<StockResult>;
};

type EntryUpdate = (entry: StockEntry, updatedAt: string) => StockEntry;

export function createStockStore(
  storage: KeyValueStorage,
  noteStore: NoteStore,
): StockStore {
  const store = createUserDataStore(storage, STOCK_COLLECTION);
  let actionCount = 0;
  let entryBeforeLastChange: StockEntry | undefined;

  function startAction(
    beerId: string,
    transition: Transition<StockEntry>,
  ): Promise<ChangeResult<StockEntry>> {
    // A repeated tap that changes nothing is no action, and keeps the Undo.
    const entry = store.getState().entries.get(beerId);
    if (transition(entry) !== entry) {
      actionCount += 1;
      entryBeforeLastChange = undefined;
    }
    return store.changeEntry(beerId, transition);
  }

  async function addEntry(newEntry: StockEntry): Promise<StockResult> {
    const { entries } = store.getState();
    if (
      entries.size >= MAX_STOCK_ENTRY_COUNT &&
      !entries.has(newEntry.beerId)
    ) {
      return { outcome: 'limitReached' };
    }
    return startAction(newEntry.beerId, entry => entry ?? newEntry);
  }

  function updateEntry(
    beerId: string,
    update: EntryUpdate,
  ): Promise<StockResult> {
    const updatedAt = getCurrentTimestamp();
    return startAction(beerId, entry => entry && update(entry, updatedAt));
  }

  async function updateQuantity(
    beerId: string,
    update: EntryUpdate,
  ): Promise<StockResult> {
    const pendingResult = updateEntry(beerId, update);
    const actionNumber = actionCount;
    const result = await pendingResult;
    if (result.outcome === 'saved' && actionNumber === actionCount) {
      entryBeforeLastChange = result.previousEntry;
    }
    return result;
  }

  async function undo(): Promise<StockResult> {
    if (!entryBeforeLastChange) return { outcome: 'unchanged' };
    const { beerId, quantity } = entryBeforeLastChange;
    return updateEntry(beerId, (entry, updatedAt) =>
      setEntryQuantity(entry, quantity, updatedAt),
    );
  }

  async function remove(beerId: string): Promise<StockResult> {
    const result = await startAction(beerId, () => undefined);
    // The note goes second, so that a failed removal loses nothing.
    if (result.outcome === 'saved' && isCustomBeerId(beerId)) {
      await noteStore.removeNote(beerId);
    }
    return result;
  }

  return {
    ...store,
    addBeer: beer => addEntry(createStockEntry(beer, getCurrentTimestamp())),
    addCustomBeer: (beer, quantity) =>
      addEntry(
        createCustomEntry(
          createCustomBeerId(),
          beer,
          quantity,
          getCurrentTimestamp(),
        ),
      ),
    editCustomBeer: (beerId, beer) =>
      updateEntry(beerId, (entry, updatedAt) =>
        editCustomEntry(entry, beer, updatedAt),
      ),
    markEmpty: beerId => updateQuantity(beerId, markEntryEmpty),
    refill: (beerId, quantity) =>
      updateQuantity(beerId, (entry, updatedAt) =>
        refillEntry(entry, quantity, updatedAt),
      ),
    decrement: beerId => updateQuantity(beerId, decrementEntry),
    remove,
    canUndo: () => entryBeforeLastChange !== undefined,
    undo,
  };
}
