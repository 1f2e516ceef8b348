import storedData from '../fixtures/storageVersion1.json';
import customBeerData from '../fixtures/storageVersion1CustomBeer.json';
import noteData from '../fixtures/storageVersion1Notes.json';
import { buildStockEntry, getIds } from '../support/builders';
import { createFixtureStorage } from '../support/fixtureStorage';
import { launchStores, readUserData, openList } from '../support/stores';

const launchFixture = fixture =>
  launchStores({ storage: createFixtureStorage(fixture) });

const EDITED_ID = 'custom:editedAfterItsNote0001';

const getData = name => storedData[`hopshelf:${name}`].data;

describe('stored data of format version 1', () => {
  test.each([
    ['catalog beers', storedData],
    ['a custom beer', customBeerData],
  ])('opens a stock with %s whole', async (_description, fixture) => {
    const { stockStore } = await launchFixture(fixture);

    const { entries, ...state } = stockStore.getState();

    expect([...entries.values()]).toEqual(
      fixture['hopshelf:stock'].data.map(({ customDetails, ...fields }) =>
        buildStockEntry({ ...fields, details: customDetails }),
      ),
    );
    expect(state).toEqual({ status: 'ready', hasUnreadableData: false });
  });

  test.each([storedData, noteData])('opens notes whole (%#)', async fixture => {
    const { noteStore } = await launchFixture(fixture);

    const { entries, ...state } = noteStore.getState();

    expect([...entries.values()]).toMatchObject(
      Object.keys(fixture)
        .filter(key => key.startsWith('hopshelf:note:'))
        .flatMap(key => fixture[key].data),
    );
    expect(state).toEqual({ status: 'ready', hasUnreadableData: false });
  });

  test.each([
    ['only text', 'b2', { isTasted: true, tastedDate: '2027-01-04' }],
    ['only a heart', 'b3', { isTasted: false, tastedDate: null }],
    ['a rating', EDITED_ID, { isTasted: true, tastedDate: null }],
  ])(
    'keeps the tasted state of a note with %s',
    async (_description, beerId, state) => {
      const { userBeerSelectors } = await launchFixture(noteData);

      expect(userBeerSelectors.getUserBeer(beerId)).toMatchObject(state);
    },
  );

  test('keeps the migrated tastedDate when the note changes', async () => {
    const app = await launchFixture(noteData);
    const { beer } = app.userBeerSelectors.getUserBeer('b2');

    await app.noteStore.changeNote(beer, { isFavorite: true });

    expect((await readUserData(app)).notes).toContainEqual(
      expect.objectContaining({ beerId: 'b2', tastedDate: '2027-01-04' }),
    );
  });

  test('shows a custom beer of which only the note is left', async () => {
    const { userBeerSelectors } = await launchFixture(noteData);

    const { beer } = userBeerSelectors.getUserBeer(
      'custom:hasNoStockEntry000002',
    );

    expect(beer.name).toBe('First Batch');
  });

  test('keeps the edited name of a custom beer that leaves stock', async () => {
    const app = await launchFixture(noteData);

    await app.userBeerActions.removeFromStock(EDITED_ID);

    expect(app.userBeerSelectors.getUserBeer(EDITED_ID)).toMatchObject({
      beer: { name: 'Garage Saison II', breweryName: 'Chez moi' },
      entry: undefined,
    });
  });

  test('opens the settings whole', async () => {
    const { settingsStore } = await launchFixture(storedData);

    expect(settingsStore.getState()).toMatchObject(getData('settings'));
  });

  test('opens the cache whole', async () => {
    const { cacheStore } = await launchFixture(storedData);

    expect(cacheStore.getState()).toMatchObject({
      beers: new Map([['b1', getData('cache:beer:b1')]]),
      pages: new Map([['1:all:', getData('cache:page:1:all:')]]),
      styles: getData('cache:styles'),
      breweries: getData('cache:breweries'),
      beerCounts: getData('cache:beerCounts'),
      delistedBeerIds: getData('cache:delistedBeerIds'),
    });
  });

  test('shows the stored first page offline', async () => {
    const app = await launchFixture(storedData);
    app.networkStore.setState({ isOffline: true });

    const list = await openList(app);

    expect(getIds(list.getState().pages.beers)).toEqual(['b1']);
  });

  test('is not written to by a launch', async () => {
    const { storage } = await launchFixture(storedData);

    expect(storage.setItem).not.toHaveBeenCalled();
    expect(storage.multiSet).not.toHaveBeenCalled();
    expect(storage.values.size).toBe(Object.keys(storedData).length);
  });
});
