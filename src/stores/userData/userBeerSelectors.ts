import { hasSameSummary, type BeerSummary } from '../../domain/catalog/beer';
import {
  createUserBeer,
  type StockBeer,
  type UserBeer,
} from '../../domain/userData/userBeer';
import type { CacheStore } from '../catalog/cacheStore';
import type { NoteStore } from './noteStore';
import type { StockStore } from './stockStore';

/**
 * Joins stock, notes and the cache when a getter is called. A list, an item
 * and an item's `beer` each keep their identity while they are unchanged.
 */
export type UserBeerSelectors = {
  subscribe: (listener: () => void) => () => void;
  getUserBeer: (beerId: string) => UserBeer | undefined;
  /** In the order in which the entries were added. */
  getStockBeers: () => readonly StockBeer[];
  /** The stock beers, then the beers that have only a note, in no order. */
  getUserBeers: () => readonly UserBeer[];
};

/** An item and the cached record that it was last compared with. */
type Join = { item: UserBeer; cachedBeer: BeerSummary | undefined };

function hasSameItems(
  left: readonly unknown[],
  right: readonly unknown[],
): boolean {
  return (
    left.length === right.length &&
    left.every((item, index) => item === right[index])
  );
}

/** Calls `createList` when an input changes, and keeps an equal list. */
function memoizeList<Item>(
  getInputs: () => unknown[],
  createList: () => Item[],
): () => readonly Item[] {
  let previousInputs: unknown[] = [];
  let previousList: Item[] = [];
  return () => {
    const inputs = getInputs();
    if (hasSameItems(inputs, previousInputs)) return previousList;
    const list = createList();
    previousInputs = inputs;
    if (!hasSameItems(list, previousList)) previousList = list;
    return previousList;
  };
}

export function createUserBeerSelectors(
  stockStore: StockStore,
  noteStore: NoteStore,
  cacheStore: CacheStore,
): UserBeerSelectors {
  const getEntries = () => stockStore.getState().entries;
  const getNotes = () => noteStore.getState().entries;
  const joinsById = new Map<string, Join>();

  function getUserBeer(beerId: string): UserBeer | undefined {
    const { beers, delistedBeerIds } = cacheStore.getState();
    const entry = getEntries().get(beerId);
    const note = getNotes().get(beerId);
    const cachedBeer = beers.get(beerId);
    const isDelisted = delistedBeerIds.includes(beerId);
    const join = joinsById.get(beerId);
    const previous = join?.item;
    const hasSameUserData =
      previous?.isDelisted === isDelisted &&
      previous.entry === entry &&
      previous.note === note;
    if (hasSameUserData && join?.cachedBeer === cachedBeer) return previous;

    let item = createUserBeer({ entry, note, cachedBeer }, isDelisted);
    // Each refresh and each view replaces the cached record with an equal one.
    if (item && previous && hasSameSummary(previous.beer, item.beer)) {
      item = hasSameUserData ? previous : { ...item, beer: previous.beer };
    }
    if (item) joinsById.set(beerId, { item, cachedBeer });
    else joinsById.delete(beerId);
    return item;
  }

  function getCommonInputs(): unknown[] {
    const { beers, delistedBeerIds } = cacheStore.getState();
    return [getNotes(), beers, delistedBeerIds];
  }

  const getStockIds = memoizeList(
    () => [getEntries()],
    () => [...getEntries().keys()],
  );

  const getStockBeers = memoizeList(
    () => [getEntries(), ...getCommonInputs()],
    () =>
      getStockIds()
        .map(getUserBeer)
        .filter((item): item is StockBeer => item?.entry !== undefined),
  );

  // A quantity change keeps the stock's ids, so it does not visit the notes.
  const getNoteOnlyBeers = memoizeList(
    () => [getStockIds(), ...getCommonInputs()],
    () =>
      [...getNotes().keys()]
        .map(getUserBeer)
        .filter((item): item is UserBeer => item?.entry === undefined),
  );

  const getUserBeers = memoizeList(
    () => [getStockBeers(), getNoteOnlyBeers()],
    () => Array.of<UserBeer>().concat(getStockBeers(), getNoteOnlyBeers()),
  );

  function subscribe(listener: () => void): () => void {
    const unsubscribers = [stockStore, noteStore, cacheStore].map(store =>
      store.subscribe(listener),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  return { subscribe, getUserBeer, getStockBeers, getUserBeers };
}
