import {
  getStoredPages,
  upsertBeers,
} from '../../../src/domain/catalog/catalogCache';
import { createQuery } from '../../../src/domain/catalog/catalogQuery';
import { STOCK_KEY } from '../../../src/storage/keys';
import {
  buildBeer,
  buildBeers,
  buildCustomSummary,
  buildStockEntry,
  getIds,
  TIMESTAMP,
} from '../../support/builders';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  advanceClock,
  ALL_BEERS_QUERY,
  buildStoredValue,
  cachePage,
  flushPromises,
  launchStores,
  openList,
  relaunchStores,
  STORAGE_ERROR,
} from '../../support/stores';

const STOUT_QUERY = createQuery('style', 'Stout');
const records = buildBeers(600, () => ({ style: 'Stout' }));
const newBeer = buildBeer({ id: 'new' });

function viewBeers(app, beers) {
  for (const beer of beers) {
    advanceClock();
    app.cacheStore.recordView(beer);
  }
}

async function launchWithViewedBeers(count, storage) {
  const app = await launchStores({ records, storage });
  viewBeers(app, records.slice(0, count));
  await flushPromises();
  return app;
}

async function readCachedIds(app) {
  return [...(await relaunchStores(app)).cacheStore.getState().beers.keys()];
}

async function readEvictedIds(app, beerCount = 500) {
  const cachedIds = await readCachedIds(app);
  return records
    .slice(0, beerCount)
    .map(beer => beer.id)
    .filter(id => !cachedIds.includes(id));
}

const createUnloadableStorage = () =>
  createMemoryStorage({ [STOCK_KEY]: buildStoredValue([], 999) });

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

describe('eviction', () => {
  test('keeps 500 beers', async () => {
    expect(await readCachedIds(await launchWithViewedBeers(503))).toHaveLength(
      500,
    );
  });

  test('removes the oldest lastViewedAt first', async () => {
    const app = await launchWithViewedBeers(500);

    viewBeers(app, [records[0], newBeer]);

    expect(await readEvictedIds(app)).toEqual(['b2']);
  });

  test('removes a never-opened beer before an older opened one', async () => {
    const app = await launchWithViewedBeers(499);
    await app.catalogSync.fetchBeer('b500');

    viewBeers(app, [newBeer]);

    expect(await readEvictedIds(app)).toEqual(['b500']);
  });

  test('skips a beer in stock, even an empty one', async () => {
    const app = await launchWithViewedBeers(500);
    await app.stockStore.addBeer(records[0]);
    await app.stockStore.markEmpty('b1');

    viewBeers(app, [newBeer]);

    expect(await readEvictedIds(app)).toEqual(['b2']);
  });

  test('removes other never-opened beers before the first page', async () => {
    const app = await launchStores({ records });

    for (let page = 1; page <= 21; page += 1) {
      advanceClock();
      await cachePage(app, ALL_BEERS_QUERY, page);
    }

    expect(await readEvictedIds(app)).toEqual(getIds(records.slice(25, 50)));
  });

  test('keeps ten viewed beers beside 480 in stock', async () => {
    const stockBeers = records.slice(100, 580);
    const stock = stockBeers.map(beer => buildStockEntry({ beerId: beer.id }));
    const storage = createMemoryStorage({
      [STOCK_KEY]: buildStoredValue(stock),
    });
    const app = await launchStores({ records, storage });
    app.cacheStore.updateCache(cache => upsertBeers(cache, stockBeers));
    await cachePage(app);

    viewBeers(app, records.slice(50, 60));

    const cachedIds = await readCachedIds(app);
    expect(cachedIds).toHaveLength(500);
    expect(cachedIds).toEqual(
      expect.arrayContaining(getIds(records.slice(50, 60))),
    );
  });

  test('keeps stock and the beer just opened beyond 500', async () => {
    const app = await launchStores();
    const stockBeers = records.slice(0, 501);
    await Promise.all(stockBeers.map(app.stockStore.addBeer));
    app.cacheStore.updateCache(cache => upsertBeers(cache, stockBeers));

    viewBeers(app, [newBeer]);

    expect(await readCachedIds(app)).toHaveLength(502);
  });

  test('invalidates a stored page but not the list on screen', async () => {
    const app = await launchStores({ records });
    const list = await openList(app, STOUT_QUERY);

    viewBeers(app, records.slice(25, 501));

    expect(getStoredPages(app.cacheStore.getState(), 'style:Stout')).toEqual(
      [],
    );
    expect(list.getState().beers).toHaveLength(25);
  });

  test('does not run while stock is not loaded', async () => {
    const app = await launchWithViewedBeers(501, createUnloadableStorage());

    expect(await readCachedIds(app)).toHaveLength(501);
  });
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
