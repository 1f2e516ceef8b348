import storedData from '../fixtures/storageVersion1.json';
import customBeerData from '../fixtures/storageVersion1CustomBeer.json';
import { getIds } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import { launchStores, openList } from '../support/stores';

// The fixtures stand for data on users' phones. Never edit them to pass a test.
function launchFixture(fixture) {
  const items = Object.entries(fixture).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return launchStores({
    storage: createMemoryStorage(Object.fromEntries(items)),
  });
}

const getData = name => storedData[`hopshelf:${name}`].data;

describe('stored data of format version 1', () => {
  test.each([
    ['stock of catalog beers', storedData, 'stockStore', 'stock'],
    ['stock with a custom beer', customBeerData, 'stockStore', 'stock'],
    ['notes', storedData, 'noteStore', 'note:b1'],
  ])('opens %s whole', async (_description, fixture, storeName, name) => {
    const app = await launchFixture(fixture);

    const { entries, ...state } = app[storeName].getState();

    expect([...entries.values()]).toEqual(fixture[`hopshelf:${name}`].data);
    expect(state).toEqual({ status: 'ready', hasUnreadableData: false });
  });

  test('opens the settings whole', async () => {
    const { settingsStore } = await launchFixture(storedData);

    expect(settingsStore.getState()).toEqual(getData('settings'));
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
