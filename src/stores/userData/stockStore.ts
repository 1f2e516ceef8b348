import { MAX_STOCK_ENTRY_COUNT } from '../../constants/userData';
import { getCurrentCalendarDate } from '../../domain/calendarDate';
import type { BeerSummary } from '../../domain/catalog/beer';
import { getCurrentTimestamp } from '../../domain/timestamp';
import {
  addEntryPurchase,
  type CellarFields,
  createStockEntry,
  decrementEntry,
  incrementEntry,
  markEntryEmpty,
  refillEntry,
  restoreEntryQuantity,
  setEntryCellarFields,
  type StockEntry,
  type StockFields,
} from '../../domain/userData/stock';
import { STOCK_COLLECTION } from '../../storage/userDataCollections';
import type { ChangeResult } from './entryChanges';
import {
  createUserDataStore,
  type UserDataDependencies,
  type UserDataStore,
} from './userDataStore';

export type StockResult = Promise<ChangeResult<StockEntry>>;

/** The actions that write only the stock. Each is one write. */
export type StockStore = UserDataStore<StockEntry> & {
  /** Keeps the entry of a beer that is already in stock. */
  addBeer: (beer: BeerSummary, fields?: StockFields) => StockResult;
  incrementQuantity: (beerId: string) => StockResult;
  decrementQuantity: (beerId: string) => StockResult;
  markEmpty: (beerId: string) => StockResult;
  refillBeer: (beerId: string, quantity: number) => StockResult;
  addPurchase: (beerId: string, fields: StockFields) => StockResult;
  /** Undoes a quantity change, given the entry from before it. */
  restoreQuantity: (previousEntry: StockEntry) => StockResult;
  setCellarFields: (beerId: string, fields: CellarFields) => StockResult;
};

export function createStockStore(
  dependencies: UserDataDependencies,
): StockStore {
  const store = createUserDataStore({
    ...dependencies,
    collection: STOCK_COLLECTION,
    limit: { entryCount: MAX_STOCK_ENTRY_COUNT, outcome: 'stockLimitReached' },
  });

  function updateEntry(
    beerId: string,
    update: (entry: StockEntry, updatedAt: string) => StockEntry,
  ): StockResult {
    return store.changeEntry(
      beerId,
      entry => entry && update(entry, getCurrentTimestamp()),
    );
  }

  return {
    ...store,
    addBeer: (beer, fields) =>
      store.changeEntry(
        beer.id,
        entry => entry ?? createStockEntry(beer, getCurrentTimestamp(), fields),
      ),
    incrementQuantity: beerId => updateEntry(beerId, incrementEntry),
    decrementQuantity: beerId =>
      updateEntry(beerId, (entry, updatedAt) =>
        decrementEntry(entry, getCurrentCalendarDate(), updatedAt),
      ),
    markEmpty: beerId => updateEntry(beerId, markEntryEmpty),
    refillBeer: (beerId, quantity) =>
      updateEntry(beerId, (entry, updatedAt) =>
        refillEntry(entry, quantity, updatedAt),
      ),
    addPurchase: (beerId, fields) =>
      updateEntry(beerId, (entry, updatedAt) =>
        addEntryPurchase(entry, fields, updatedAt),
      ),
    restoreQuantity: previousEntry =>
      updateEntry(previousEntry.beerId, (entry, updatedAt) =>
        restoreEntryQuantity(entry, previousEntry, updatedAt),
      ),
    setCellarFields: (beerId, fields) =>
      updateEntry(beerId, (entry, updatedAt) =>
        setEntryCellarFields(entry, fields, updatedAt),
      ),
  };
}
