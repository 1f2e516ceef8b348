import {
  buildBeer,
  buildBeers,
  buildCustomSummary,
  buildStockEntry,
} from '../../support/builders';
import { createFixtureStorage } from '../../support/fixtureStorage';
import {
  cachePage,
  launchStores,
  launchUserData,
  readUserData,
  STORAGE_ERROR,
} from '../../support/stores';

const entryOfSix = buildStockEntry({ quantity: 6 });
const launchWithStock = (stock = [entryOfSix]) => launchUserData({ stock });
const readStock = async app => (await readUserData(app)).stock;

beforeEach(() => {
  // Local noon, so that the calendar date is the same in every time zone.
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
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
