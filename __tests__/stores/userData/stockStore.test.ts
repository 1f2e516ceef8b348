import {
  buildBeer,
  buildCustomSummary,
  buildStockEntry,
  TIMESTAMP,
} from '../../support/builders';
import {
  advanceClock,
  launchStores,
  launchUserData,
  readUserData,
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
