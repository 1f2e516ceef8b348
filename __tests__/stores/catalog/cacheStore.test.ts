import { buildCustomSummary, TIMESTAMP } from '../../support/builders';
import {
  createUnloadableStorage,
  launchWithViewedBeers,
  newBeer,
  readCachedIds,
  records,
  viewBeers,
} from '../../support/cachedBeers';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  advanceClock,
  cachePage,
  flushPromises,
  launchStores,
  openList,
  relaunchStores,
  STORAGE_ERROR,
} from '../../support/stores';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TIMESTAMP) });
});

describe('recordView', () => {
  test('stores the beer with lastViewedAt', async () => {
    const app = await launchStores();
    const lastViewedAt = advanceClock();

    app.cacheStore.recordView(newBeer);

    const { beers } = (await relaunchStores(app)).cacheStore.getState();
    expect(beers.get('new')).toEqual({ ...newBeer, lastViewedAt });
  });

  test.each([0, 25, 500])(
    'writes one key with %i beers cached',
    async count => {
      const app = await relaunchStores(await launchWithViewedBeers(count));
      app.storage.multiSet.mockClear();

      app.cacheStore.recordView(newBeer);
      await flushPromises();

      expect(app.storage.multiSet.mock.calls).toEqual([
        [[['hopshelf:cache:beer:new', expect.any(String)]]],
      ]);
    },
  );
});

describe('a failing cache storage', () => {
  test('does not block browsing or a stock write', async () => {
    const app = await launchStores({ records });
    app.storage.multiSet.mockRejectedValue(STORAGE_ERROR);

    const list = await openList(app);

    expect(list.getState().beers).toHaveLength(25);
    expect((await app.stockStore.addBeer(newBeer)).outcome).toBe('saved');
  });

  test('gets the missed records with the next write', async () => {
    const storage = createMemoryStorage();
    storage.multiSet.mockRejectedValueOnce(STORAGE_ERROR);
    const app = await launchWithViewedBeers(1, storage);

    viewBeers(app, [newBeer]);

    expect(await readCachedIds(app)).toEqual(['b1', 'new']);
  });
});

describe('clearCache', () => {
  async function readCacheKeys({ storage }) {
    await flushPromises();
    return [...storage.values.keys()].filter(key => key.includes(':cache:'));
  }

  test('removes beers, pages, styles and unreadable records', async () => {
    const storage = createMemoryStorage({ 'hopshelf:cache:beer:x': '{' });
    const app = await launchWithViewedBeers(1, storage);
    await cachePage(app);
    await app.catalogSync.fetchCategories('styles');

    await app.cacheStore.clearCache();

    expect(await readCacheKeys(app)).toEqual([]);
  });

  test('leaves stock, custom beers, notes and settings alone', async () => {
    const app = await launchStores({ records });
    await app.stockStore.addBeer(buildCustomSummary());
    await app.noteStore.changeNote(records[0], { rating: 4 });
    await app.settingsStore.changeSettings({ theme: 'dark' });
    const userValues = new Map(app.storage.values);
    await cachePage(app);

    await app.cacheStore.clearCache();

    expect(app.storage.values).toEqual(userValues);
  });

  test('keeps the saved copies of beers in stock', async () => {
    const app = await launchWithViewedBeers(3);
    await app.stockStore.addBeer(records[1]);

    await app.cacheStore.clearCache();

    expect(await readCachedIds(app)).toEqual(['b2']);
  });

  test.each([
    ['a page', cachePage],
    ['a beer', app => app.catalogSync.fetchBeer('b1')],
    ['a category list', app => app.catalogSync.fetchCategories('styles')],
  ])('does not store %s that was in flight', async (_name, startRequest) => {
    const app = await launchStores({ catalog: { records, delayMs: 200 } });
    const request = startRequest(app);

    await app.cacheStore.clearCache();
    await jest.advanceTimersByTimeAsync(200);
    await request;

    expect(await readCacheKeys(app)).toEqual([]);
  });

  test('refuses while stock is not loaded', async () => {
    const app = await launchWithViewedBeers(1, createUnloadableStorage());

    await expect(app.cacheStore.clearCache()).rejects.toThrow('stock');
    expect(await readCachedIds(app)).toEqual(['b1']);
  });

  test('rejects when storage fails', async () => {
    const app = await launchWithViewedBeers(1);
    app.storage.multiRemove.mockRejectedValueOnce(STORAGE_ERROR);

    await expect(app.cacheStore.clearCache()).rejects.toBe(STORAGE_ERROR);
  });
});
