const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export type Random = {
  /** An integer from `min` to `max`, inclusive. */
  getInteger: (min: number, max: number) => number;
  /** True with a probability of `percentage` in 100. */
  getBoolean: (percentage: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
  shuffleItems: <Item>(items: readonly Item[]) => Item[];
};

/** The Park-Miller generator. `seed` must be a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  }

  return {
    getInteger,
    getBoolean: percentage => getInteger(1, 100) <= percentage,
    pickItem: items => getItem(items, getInteger(0, items.length - 1)),
    shuffleItems: items =>
      items
        .map(item => ({ item, sortKey: getInteger(0, MODULUS) }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({ item }) => item),
  };
}

function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside ${items.length} items`);
  }
  return item;
}
