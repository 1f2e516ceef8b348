import { STOCK_KEY } from '../../../src/storage/keys';
import {
  buildBeer,
  buildBeers,
  buildCustomBeer,
  buildStockEntry,
  TIMESTAMP,
} from '../../support/builders';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  advanceClock,
  buildStoredValue,
  launchStores,
  relaunchStores,
  STORAGE_ERROR,
} from '../../support/stores';

const otherBeer = buildBeer({ id: 'other' });

function launchWithStock(entries = [buildStockEntry({ quantity: 6 })]) {
  return launchStores({
    storage: createMemoryStorage({ [STOCK_KEY]: buildStoredValue(entries) }),
  });
}

async function readStock(app) {
  const { stockStore } = await relaunchStores(app);
  return [...stockStore.getState().entries.values()];
}

const QUANTITY_ACTIONS = [
  ['markEmpty', 0, store => store.markEmpty('b1')],
  ['decrement', 5, store => store.decrement('b1')],
  ['refill', 24, store => store.refill('b1', 24)],
];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TIMESTAMP) });
});

describe('stock actions', () => {
  test('a double tap on add gives one entry with quantity 1', async () => {
    const app = await launchStores();

    await Promise.all([1, 2].map(() => app.stockStore.addBeer(buildBeer())));

    expect(await readStock(app)).toEqual([buildStockEntry()]);
  });

  test('adding a beer that is in stock keeps its quantity', async () => {
    const app = await launchWithStock();

    await app.stockStore.addBeer(buildBeer());

    expect(await readStock(app)).toMatchObject([{ quantity: 6 }]);
  });

  test.each(QUANTITY_ACTIONS)(
    '%s stores the quantity %i and a new updatedAt',
    async (_name, quantity, runAction) => {
      const app = await launchWithStock();
      const updatedAt = advanceClock();

      await runAction(app.stockStore);

      expect(await readStock(app)).toEqual([
        buildStockEntry({ quantity, updatedAt }),
      ]);
    },
  );

  test('two fast decrements from 6 give 4', async () => {
    const app = await launchWithStock();

    await Promise.all([1, 2].map(() => app.stockStore.decrement('b1')));

    expect(await readStock(app)).toMatchObject([{ quantity: 4 }]);
  });

  test('a refill queued behind a removal does not restore the entry', async () => {
    const app = await launchWithStock();

    await Promise.all([
      app.stockStore.remove('b1'),
      app.stockStore.refill('b1', 2),
    ]);

    expect(await readStock(app)).toEqual([]);
  });
});

describe('undo', () => {
  test.each(QUANTITY_ACTIONS)(
    'reverts %s and sets updatedAt',
    async (_name, _quantity, runAction) => {
      const app = await launchWithStock();
      await runAction(app.stockStore);
      const updatedAt = advanceClock();

      await app.stockStore.undo();

      expect(await readStock(app)).toEqual([
        buildStockEntry({ quantity: 6, updatedAt }),
      ]);
    },
  );

  test('reverts only the last change, however often it is tapped', async () => {
    const app = await launchWithStock();
    await Promise.all([1, 2].map(() => app.stockStore.decrement('b1')));

    await app.stockStore.undo();
    await app.stockStore.undo();

    expect(await readStock(app)).toMatchObject([{ quantity: 5 }]);
  });

  test('survives a double tap on Mark empty', async () => {
    const app = await launchWithStock();
    await Promise.all([1, 2].map(() => app.stockStore.markEmpty('b1')));

    await app.stockStore.undo();

    expect(await readStock(app)).toMatchObject([{ quantity: 6 }]);
  });

  test.each([
    ['an addition', store => store.addBeer(otherBeer)],
    ['a removal', store => store.remove('b1')],
  ])('is cancelled by %s', async (_description, runAction) => {
    const { stockStore } = await launchWithStock();
    await stockStore.decrement('b1');

    await runAction(stockStore);

    expect(stockStore.canUndo()).toBe(false);
  });

  test('is cancelled by an action that starts during the write', async () => {
    const { stockStore } = await launchWithStock();

    await Promise.all([
      stockStore.decrement('b1'),
      stockStore.addBeer(otherBeer),
    ]);

    expect(stockStore.canUndo()).toBe(false);
  });

  test('is not offered for a failed write', async () => {
    const { stockStore, storage } = await launchWithStock();
    storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

    await stockStore.decrement('b1');

    expect(stockStore.canUndo()).toBe(false);
  });
});

describe('the limit of 1,000 entries', () => {
  const launchWithEntryCount = count =>
    launchWithStock(
      buildBeers(count).map(beer => buildStockEntry({ beerId: beer.id })),
    );

  test('admits entry 1,000 and refuses the next', async () => {
    const { stockStore } = await launchWithEntryCount(999);

    const results = await Promise.all([
      stockStore.addBeer(otherBeer),
      stockStore.addCustomBeer(buildCustomBeer(), 1),
    ]);

    expect(results).toMatchObject([
      { outcome: 'saved' },
      { outcome: 'limitReached' },
    ]);
  });

  test('does not block a change to an existing entry', async () => {
    const { stockStore } = await launchWithEntryCount(1000);

    expect((await stockStore.refill('b1', 6)).outcome).toBe('saved');
  });
});

describe('custom beers', () => {
  async function launchWithCustomBeer() {
    const app = await launchStores();
    const beer = buildCustomBeer({ abv: 5.4 });
    const { entry } = await app.stockStore.addCustomBeer(beer, 24);
    return { app, beerId: entry.beerId };
  }

  test('are stored with their entry in one write', async () => {
    const { app } = await launchWithCustomBeer();

    expect(app.storage.setItem).toHaveBeenCalledTimes(1);
    expect(await readStock(app)).toMatchObject([
      { beerName: 'Garage Saison', quantity: 24, customDetails: { abv: 5.4 } },
    ]);
  });

  test('may share a name', async () => {
    const { app } = await launchWithCustomBeer();

    await app.stockStore.addCustomBeer(buildCustomBeer(), 1);

    expect(await readStock(app)).toHaveLength(2);
  });

  test('keep their quantity when edited', async () => {
    const { app, beerId } = await launchWithCustomBeer();
    const updatedAt = advanceClock();

    await app.stockStore.editCustomBeer(beerId, buildCustomBeer({ name: 'X' }));

    expect(await readStock(app)).toMatchObject([
      { beerName: 'X', quantity: 24, customDetails: { abv: null }, updatedAt },
    ]);
  });

  test('take their note with them when removed', async () => {
    const { app, beerId } = await launchWithCustomBeer();
    await app.noteStore.changeNote(buildBeer({ id: beerId }), { rating: 5 });

    await app.stockStore.remove(beerId);

    expect([...app.storage.values.keys()]).toEqual([]);
  });

  test('keep their note when the removal fails', async () => {
    const { app, beerId } = await launchWithCustomBeer();
    await app.noteStore.changeNote(buildBeer({ id: beerId }), { rating: 5 });
    app.storage.removeItem.mockRejectedValueOnce(STORAGE_ERROR);

    await app.stockStore.remove(beerId);

    expect(app.noteStore.hasEntry(beerId)).toBe(true);
  });
});
