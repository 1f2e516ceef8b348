import { createFakeCatalogApi } from '../../../dev/fakeCatalogApi';
import { getListedBeers } from '../../../src/domain/catalog/catalogCache';
import { isCatalogComplete } from '../../../src/domain/catalog/catalogPass';
import { STOCK_KEY } from '../../../src/storage/keys';
import {
  buildBeer,
  buildBeers,
  buildStockEntry,
  getIds,
  ONE_DAY_MS,
  TIMESTAMP,
} from '../../support/builders';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  advanceClock,
  buildStoredValue,
  flushPromises,
  launchStores,
  relaunchStores,
} from '../../support/stores';

const records = buildBeers(206);

/** `fetchPage` can alter what the provider answers to `listBeers`. */
async function launchCatalog({
  catalog = { records },
  stockIds = [],
  fetchPage = (api, page, perPage) => api.listBeers(page, perPage),
} = {}) {
  const api = createFakeCatalogApi(() => catalog);
  const listBeers = jest.fn((page, perPage) => fetchPage(api, page, perPage));
  const stock = stockIds.map(beerId => buildStockEntry({ beerId }));
  const storage = createMemoryStorage({ [STOCK_KEY]: buildStoredValue(stock) });
  return launchStores({ catalog, storage, catalogApi: { listBeers } });
}

async function startPass(app) {
  app.catalogPassStore.startPass();
  await flushPromises();
  return app.cacheStore.getState();
}

const getRequestCount = app => app.catalogApi.listBeers.mock.calls.length;

const fetchWithoutTotal = async (api, page, perPage) => ({
  ...(await api.listBeers(page, perPage)),
  totalCount: null,
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TIMESTAMP) });
});

describe('the catalog pass', () => {
  test('requests pages of 100 once, however often it is started', async () => {
    const app = await launchCatalog();

    await Promise.all([startPass(app), startPass(app)]);

    expect(
      app.catalogApi.listBeers.mock.calls.map(call => call.slice(0, 2)),
    ).toEqual([
      [1, 100],
      [2, 100],
      [3, 100],
    ]);
  });

  test('stores no page and counts no beer as viewed', async () => {
    const { beers, pages } = await startPass(await launchCatalog());

    expect(pages.size).toBe(0);
    expect([...beers.values()].filter(beer => beer.lastViewedAt)).toEqual([]);
  });

  test('is complete after a relaunch, in catalog order', async () => {
    const app = await launchCatalog();
    await startPass(app);
    advanceClock();
    app.cacheStore.recordView({ ...records[0], cachedAt: advanceClock() });

    const cache = (await relaunchStores(app)).cacheStore.getState();

    expect(isCatalogComplete(cache)).toBe(true);
    expect(getIds(getListedBeers(cache))).toEqual(getIds(records));
  });

  test.each([
    [
      'caps a page at 25',
      async (api, page) => ({
        ...(await api.listBeers(page, 25)),
        hasMore: page < 3,
      }),
    ],
    ['ignores paging', api => api.listBeers(1, 1000)],
    ['sends no total', fetchWithoutTotal],
  ])('gets every beer from a provider that %s', async (_name, fetchPage) => {
    const cache = await startPass(await launchCatalog({ fetchPage }));

    expect(isCatalogComplete(cache)).toBe(true);
    expect(cache.beers.size).toBe(206);
  });

  test.each([
    ['repeats page 1', (api, _page, perPage) => api.listBeers(1, perPage)],
    [
      'ends before its total',
      (api, page, perPage) => api.listBeers(page * page, perPage),
    ],
    [
      'fails',
      (api, page, perPage) =>
        page === 1
          ? api.listBeers(1, perPage)
          : Promise.reject(new Error('500')),
    ],
  ])('stops, incomplete, when the provider %s', async (_name, fetchPage) => {
    const app = await launchCatalog({ fetchPage });

    expect(isCatalogComplete(await startPass(app))).toBe(false);
    expect(getRequestCount(app)).toBe(2);
  });

  test.each([
    [ONE_DAY_MS, 3],
    [ONE_DAY_MS + 1, 6],
  ])(
    'started again after %i ms has sent %i requests',
    async (ageMs, requestCount) => {
      const app = await launchCatalog();
      await startPass(app);
      advanceClock(ageMs);

      await startPass(app);

      expect(getRequestCount(app)).toBe(requestCount);
    },
  );

  test('can start again after a failure', async () => {
    const app = await launchCatalog({
      catalog: { records, fault: 'rateLimit' },
    });
    await startPass(app);
    app.catalog.fault = undefined;

    expect(isCatalogComplete(await startPass(app))).toBe(true);
  });

  test('sends one request a day for a catalog of more than 500 beers', async () => {
    const app = await launchCatalog({ catalog: { records: buildBeers(501) } });
    await startPass(app);

    expect(isCatalogComplete(await startPass(app))).toBe(false);
    expect(getRequestCount(app)).toBe(1);
  });

  test('sends no request offline', async () => {
    const app = await launchCatalog();
    app.networkStore.setState({ isOffline: true });

    await startPass(app);

    expect(getRequestCount(app)).toBe(0);
  });

  test('stores nothing once the cache is cleared', async () => {
    const app = await launchCatalog({ catalog: { records, delayMs: 100 } });
    await startPass(app);

    await app.cacheStore.clearCache();
    await jest.runAllTimersAsync();

    expect(app.cacheStore.getState().beers.size).toBe(0);
  });

  test('is no longer complete once a beer is evicted', async () => {
    const app = await launchCatalog({ catalog: { records: buildBeers(500) } });
    await startPass(app);

    app.cacheStore.recordView(buildBeer({ id: 'other' }));

    expect(isCatalogComplete(app.cacheStore.getState())).toBe(false);
  });
});

describe('delisting', () => {
  test('covers cached and stocked beers, but no custom beer', async () => {
    const app = await launchCatalog({
      stockIds: ['b1', 'stocked', 'custom:1'],
    });
    app.cacheStore.recordView(buildBeer({ id: 'cached' }));

    expect((await startPass(app)).delistedBeerIds).toEqual([
      'cached',
      'stocked',
    ]);
  });

  test.each([
    ['an empty catalog', { catalog: { records: [] } }],
    ['a malformed record', { catalog: { records, fault: 'malformedRecords' } }],
    ['a repeated id', { catalog: { records: [...records, records[0]] } }],
    ['no total', { fetchPage: fetchWithoutTotal }],
    [
      'a total that changes',
      {
        fetchPage: async (api, page, perPage) => ({
          ...(await api.listBeers(page, perPage)),
          totalCount: page === 1 ? 207 : 206,
        }),
      },
    ],
  ])('does not follow a pass with %s', async (_name, options) => {
    const app = await launchCatalog({ ...options, stockIds: ['stocked'] });

    expect((await startPass(app)).delistedBeerIds).toEqual([]);
  });
});
