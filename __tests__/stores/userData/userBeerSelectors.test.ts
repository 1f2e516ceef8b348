import {
  createSampleCellar,
  createSampleHistory,
} from '../../../dev/sampleUserData';
import {
  buildBeer,
  buildCustomSummary,
  buildNote,
  buildStockEntry,
} from '../../support/builders';
import { cachePage, launchUserData } from '../../support/stores';

async function getUserBeer(userData, beerId = 'b1') {
  return (await launchUserData(userData)).userBeerSelectors.getUserBeer(beerId);
}

describe('the current summary', () => {
  const stock = [buildStockEntry({ beerName: 'Entry name' })];
  const notes = [buildNote({ beer: { name: 'Note name' }, rating: 3 })];

  test('of a catalog beer comes from the cache first', async () => {
    const records = [buildBeer({ name: 'Provider name' })];
    const app = await launchUserData({ stock, notes }, records);

    await cachePage(app);

    expect(app.userBeerSelectors.getUserBeer('b1').beer.name).toBe(
      'Provider name',
    );
  });

  test.each([
    ['Note name', { stock, notes }],
    ['Entry name', { stock }],
  ])('of an uncached catalog beer has the %s', async (name, userData) => {
    expect((await getUserBeer(userData)).beer.name).toBe(name);
  });

  test('of a custom beer comes from the entry first', async () => {
    const beer = buildCustomSummary();
    const userData = {
      stock: [{ ...stock[0], beerId: beer.id }],
      notes: [buildNote({ beer })],
    };

    expect((await getUserBeer(userData, beer.id)).beer.name).toBe('Entry name');
  });
});

describe('a user beer', () => {
  test.each([
    [{ isFavorite: true }, false],
    [{ text: 'Flat' }, false],
    [{ rating: 0.25 }, true],
    [{ tastedDate: '2027-01-02' }, true],
  ])('with the note %j has isTasted %p', async (fields, isTasted) => {
    expect(await getUserBeer({ notes: [buildNote(fields)] })).toMatchObject({
      isTasted,
    });
  });

  test('is tasted on its lastConsumedDate', async () => {
    const stock = [buildStockEntry({ lastConsumedDate: '2027-01-03' })];

    expect(await getUserBeer({ stock })).toMatchObject({
      isTasted: true,
      tastedDate: '2027-01-03',
    });
  });

  test('is marked once the provider no longer has it', async () => {
    const app = await launchUserData({ notes: [buildNote({ rating: 3 })] });
    app.userBeerSelectors.getUserBeers();

    await app.catalogSync.fetchBeer('b1').catch(() => null);

    expect(app.userBeerSelectors.getUserBeers()).toMatchObject([
      { isDelisted: true },
    ]);
  });
});

describe('the list of user beers', () => {
  async function launchCellar() {
    const { stock, notes } = createSampleCellar(20);
    const app = await launchUserData(
      {
        stock: [buildStockEntry(), ...stock],
        notes: [...notes, ...createSampleHistory(30)],
      },
      [buildBeer()],
    );
    return { app, ...app.userBeerSelectors };
  }

  test('holds each beer once', async () => {
    const { getUserBeers } = await launchCellar();

    expect(getUserBeers()).toHaveLength(51);
  });

  test('keeps a beer that leaves stock with a note', async () => {
    const { app, getUserBeers } = await launchCellar();
    await app.noteStore.changeNote(buildBeer(), { rating: 4 });
    getUserBeers();

    await app.userBeerActions.removeFromStock('b1');

    expect(getUserBeers().filter(({ beer }) => beer.id === 'b1')).toMatchObject(
      [{ entry: undefined, note: { rating: 4 } }],
    );
  });

  test('replaces only the item of a changed beer', async () => {
    const { app, getUserBeers } = await launchCellar();
    const previousItems = getUserBeers();

    await app.stockStore.incrementQuantity('b1');

    expect(
      getUserBeers().filter(item => !previousItems.includes(item)),
    ).toMatchObject([{ entry: { beerId: 'b1', quantity: 2 } }]);
  });

  test('keeps the summary of a beer whose quantity changes', async () => {
    const { app, getUserBeer } = await launchCellar();
    const { beer } = getUserBeer('b1');

    await app.stockStore.incrementQuantity('b1');

    expect(getUserBeer('b1').beer).toBe(beer);
  });

  test('keeps its identity when the cache gains an equal record', async () => {
    const { app, getUserBeers } = await launchCellar();
    const previousItems = getUserBeers();

    await cachePage(app);

    expect(getUserBeers()).toBe(previousItems);
  });
});
