import {
  buildBeer,
  buildBeers,
  buildCustomSummary,
  buildStockEntry,
  TIMESTAMP,
} from '../../support/builders';
import { createFixtureStorage } from '../../support/fixtureStorage';
import {
  advanceClock,
  cachePage,
  launchStores,
  launchUserData,
  readUserData,
  STORAGE_ERROR,
} from '../../support/stores';

const entryOfSix = buildStockEntry({ quantity: 6 });
const launchWithStock = (stock = [entryOfSix]) => launchUserData({ stock });
const readStock = async app => (await readUserData(app)).stock;

const QUANTITY_ACTIONS = [
  ['markEmpty', { quantity: 0 }, store => store.markEmpty('b1')],
  ['increment', { quantity: 7 }, store => store.incrementQuantity('b1')],
  [
    'decrement',
    { quantity: 5, lastConsumedDate: '2027-01-08' },
    store => store.decrementQuantity('b1'),
  ],
  ['refill', { quantity: 24 }, store => store.refillBeer('b1', 24)],
];

beforeEach(() => {
  // Local noon, so that the calendar date is the same in every time zone.
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
});

describe('stock actions', () => {
  test('a double tap on add gives one entry with quantity 1', async () => {
    jest.setSystemTime(new Date(TIMESTAMP));
    const app = await launchStores();

    await Promise.all([1, 2].map(() => app.stockStore.addBeer(buildBeer())));

    expect(await readStock(app)).toEqual([buildStockEntry()]);
  });

  test('adding a beer that is in stock keeps its quantity', async () => {
    const app = await launchWithStock();

    await app.stockStore.addBeer(buildBeer());

    expect(await readStock(app)).toEqual([entryOfSix]);
  });

  test('a custom beer is stored with every field', async () => {
    const app = await launchStores();
    const name = '🍺'.repeat(120);
    const fields = {
      quantity: 24,
      location: 'Cave',
      drinkByDate: '2030-12-31',
    };

    await app.stockStore.addBeer(
      buildCustomSummary({ name, abv: 5.4, vintage: 2021 }),
      fields,
    );

    expect(await readStock(app)).toMatchObject([
      { beerName: name, details: { abv: 5.4, vintage: 2021 }, ...fields },
    ]);
  });

  test.each(QUANTITY_ACTIONS)(
    '%s stores %j and a new updatedAt',
    async (_name, fields, runAction) => {
      const app = await launchWithStock();
      const updatedAt = advanceClock();

      await runAction(app.stockStore);

      expect(await readStock(app)).toEqual([
        buildStockEntry({ ...fields, updatedAt }),
      ]);
    },
  );

  test.each(QUANTITY_ACTIONS)(
    '%s is one write',
    async (_name, _fields, runAction) => {
      const { stockStore, storage } = await launchWithStock();

      await runAction(stockStore);

      expect(storage.setItem).toHaveBeenCalledTimes(1);
      expect(storage.multiSet).not.toHaveBeenCalled();
    },
  );

  test('two fast decrements from 6 give 4', async () => {
    const app = await launchWithStock();

    await Promise.all([1, 2].map(() => app.stockStore.decrementQuantity('b1')));

    expect(await readStock(app)).toMatchObject([{ quantity: 4 }]);
  });

  test('stores a location and a drink-by date', async () => {
    const app = await launchWithStock();
    const fields = { location: 'Fridge', drinkByDate: '2028-02-29' };

    await app.stockStore.setCellarFields('b1', fields);

    expect(await readStock(app)).toMatchObject([fields]);
  });

  test('refuses a drink-by date that does not exist', async () => {
    const app = await launchWithStock();
    const fields = { location: null, drinkByDate: '2027-02-29' };

    await app.stockStore.setCellarFields('b1', fields);

    expect(await readStock(app)).toEqual([entryOfSix]);
  });
});

describe('restoreQuantity', () => {
  test.each(QUANTITY_ACTIONS)(
    'reverts %s and sets updatedAt',
    async (_name, _fields, runAction) => {
      const app = await launchWithStock();
      const { changes } = await runAction(app.stockStore);
      const updatedAt = advanceClock();

      await app.stockStore.restoreQuantity(changes[0].previousEntry);

      expect(await readStock(app)).toEqual([{ ...entryOfSix, updatedAt }]);
    },
  );

  test('does not bring back a removed entry', async () => {
    const app = await launchWithStock();
    await app.userBeerActions.removeFromStock('b1');

    await app.stockStore.restoreQuantity(entryOfSix);

    expect(await readStock(app)).toEqual([]);
  });
});

describe('stock limits', () => {
  const buildEntries = (count, fields = {}) =>
    buildBeers(count).map(({ id }) =>
      buildStockEntry({ beerId: id, ...fields }),
    );

  test('admit entry 1,000 and refuse the next', async () => {
    const { stockStore } = await launchWithStock(buildEntries(999));

    const results = await Promise.all([
      stockStore.addBeer(buildBeer({ id: 'other' })),
      stockStore.addBeer(buildCustomSummary()),
    ]);

    expect(results).toMatchObject([
      { outcome: 'saved' },
      { outcome: 'stockLimitReached' },
    ]);
  });

  test('do not block a change to one of 1,000 entries', async () => {
    const { stockStore } = await launchWithStock(buildEntries(1000));

    expect((await stockStore.refillBeer('b1', 6)).outcome).toBe('saved');
  });

  test.each([
    ['a', 'saved'],
    ['酒', 'stockTooLarge'],
  ])(
    'count UTF-8 bytes: long texts of "%s" give %s',
    async (character, outcome) => {
      const { stockStore } = await launchStores();
      const text = character.repeat(200);
      const entries = buildEntries(1000, {
        beerName: text,
        details: { breweryName: text, style: text },
      });

      const result = await stockStore.changeEntries(
        entries.map(entry => ({
          beerId: entry.beerId,
          transition: () => entry,
        })),
      );

      expect(result.outcome).toBe(outcome);
    },
  );
});

describe('a stock that the migration takes over 1.9 MB', () => {
  /** 1,000 entries of version 1, each of about `entryBytes`. */
  function launchVersion1Stock(entryBytes) {
    const data = buildBeers(1000).map(({ id }) => ({
      beerId: id,
      beerName: '酒'.repeat(200),
      imageUrl: '酒'.repeat((entryBytes - 755) / 3),
      status: 'on_tap',
      quantity: 1,
      createdAt: '2027-01-04T10:00:00.000Z',
      updatedAt: '2027-01-04T10:00:00.000Z',
    }));
    const fixture = { 'hopshelf:stock': { version: 1, data } };
    return launchStores({ storage: createFixtureStorage(fixture) });
  }

  test('can lose an entry', async () => {
    const { userBeerActions } = await launchVersion1Stock(1850);

    expect((await userBeerActions.removeFromStock('b1')).outcome).toBe('saved');
  });

  test('can be marked empty', async () => {
    const { stockStore } = await launchVersion1Stock(1850);

    expect((await stockStore.markEmpty('b1')).outcome).toBe('saved');
  });

  test('cannot grow', async () => {
    const { stockStore } = await launchVersion1Stock(1850);
    const fields = { location: 'Cellar', drinkByDate: null };

    const result = await stockStore.setCellarFields('b1', fields);

    expect(result.outcome).toBe('stockTooLarge');
  });

  test('is never written at a size that Android cannot read', async () => {
    const { userBeerActions } = await launchVersion1Stock(2000);

    const result = await userBeerActions.removeFromStock('b1');

    expect(result.outcome).toBe('stockTooLarge');
  });
});

describe('full storage', () => {
  const ANDROID_ERROR = new Error('database or disk is full (code 13)');
  const IOS_ERROR = new Error(
    'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640',
  );
  const hasUnprotectedBeer = app =>
    app.storage.values.has('hopshelf:cache:beer:b2');

  async function launchWithCache() {
    const app = await launchUserData({ stock: [entryOfSix] }, buildBeers(2));
    await cachePage(app);
    return app;
  }

  test.each([ANDROID_ERROR, IOS_ERROR])(
    'gives the space of the cache to a write after %s',
    async error => {
      const app = await launchWithCache();
      app.storage.setItem.mockImplementation(async (key, value) => {
        if (hasUnprotectedBeer(app)) throw error;
        app.storage.values.set(key, value);
      });

      await app.stockStore.incrementQuantity('b1');

      expect(await readStock(app)).toMatchObject([{ quantity: 7 }]);
    },
  );

  test('is reported after the second attempt fails', async () => {
    const { stockStore, storage } = await launchWithCache();
    storage.setItem.mockRejectedValue(ANDROID_ERROR);

    expect(await stockStore.incrementQuantity('b1')).toEqual({
      outcome: 'storageFull',
    });
    expect(storage.setItem).toHaveBeenCalledTimes(2);
  });

  test('is the only failure that clears the cache', async () => {
    const app = await launchWithCache();
    app.storage.setItem.mockRejectedValue(STORAGE_ERROR);

    await app.stockStore.incrementQuantity('b1');

    expect(hasUnprotectedBeer(app)).toBe(true);
  });
});
