import {
  getListedBeers,
  getStoredPages,
} from '../../../src/domain/catalog/catalogCache';
import { createQuery } from '../../../src/domain/catalog/catalogQuery';
import {
  buildBeerPage,
  buildBeers,
  buildFilters,
  getIds,
  TIMESTAMP,
} from '../../support/builders';
import {
  advanceClock,
  ALL_BEERS_QUERY,
  cachePage,
  launchStores,
  relaunchStores,
} from '../../support/stores';

const STOUT_QUERY = createQuery('style', 'Stout');
const records = buildBeers(60, () => ({
  style: 'Stout',
  breweryId: 'quay',
  breweryName: 'North Quay',
  abv: 5,
}));

async function readCache(app) {
  return (await relaunchStores(app)).cacheStore.getState();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TIMESTAMP) });
});

describe('fetchPage', () => {
  test.each([
    ['the catalog', 1, ALL_BEERS_QUERY],
    ['a style', 1, STOUT_QUERY],
    ['a brewery', 1, createQuery('brewery', 'quay')],
    ['a search', 0, createQuery('search', 'beer')],
    [
      'a sort',
      0,
      createQuery('all', '', buildFilters({ sort: 'abvAscending' })),
    ],
    ['a range', 0, createQuery('all', '', buildFilters({ abv: 'medium' }))],
  ])('stores the beers of %s and %i page', async (_name, pageCount, query) => {
    const app = await launchStores({ records });

    await cachePage(app, query);

    const { beers, pages } = await readCache(app);
    expect([beers.size, pages.size]).toEqual([25, pageCount]);
  });

  test('deletes the later pages of that query only, for a new page 1', async () => {
    const app = await launchStores({ records });
    for (const query of [ALL_BEERS_QUERY, STOUT_QUERY]) {
      await cachePage(app, query, 1);
      await cachePage(app, query, 2);
    }

    await cachePage(app, STOUT_QUERY, 1);

    const cache = await readCache(app);
    expect(getStoredPages(cache, 'style:Stout')).toHaveLength(1);
    expect(getStoredPages(cache, 'all:')).toHaveLength(2);
  });

  test('updates cachedAt and keeps lastViewedAt', async () => {
    const app = await launchStores({ records });
    app.cacheStore.recordView(records[0]);
    const cachedAt = advanceClock();

    await cachePage(app);

    expect(
      [...(await readCache(app)).beers.values()].slice(0, 2),
    ).toMatchObject([
      { id: 'b1', cachedAt, lastViewedAt: TIMESTAMP },
      { id: 'b2', cachedAt, lastViewedAt: null },
    ]);
  });

  test('remembers the total of a filtered list', async () => {
    const app = await launchStores({ records });

    await cachePage(app, STOUT_QUERY);

    expect((await readCache(app)).beerCounts['style:Stout']).toBe(60);
  });

  test('does not change the stock entry of a renamed beer', async () => {
    const app = await launchStores({ records });
    await app.stockStore.addBeer({ ...records[0], name: 'Old name' });

    await cachePage(app);

    const { stockStore } = await relaunchStores(app);
    expect(stockStore.getState().entries.get('b1').beerName).toBe('Old name');
  });
});

describe('a search response without a cached beer', () => {
  async function searchWithoutSecondBeer(query) {
    const app = await launchStores({ records });
    await cachePage(app);
    app.catalog.records = records.filter(beer => beer.id !== 'b2');
    await cachePage(app, query);
    return app;
  }

  const readListedIds = async app =>
    getIds(getListedBeers(await readCache(app)));

  test('hides the beer without delisting it', async () => {
    const app = await searchWithoutSecondBeer(createQuery('search', 'beer 2'));

    expect(await readListedIds(app)).not.toContain('b2');
    expect((await readCache(app)).delistedBeerIds).toEqual([]);
  });

  test.each([
    ['has more pages', createQuery('search', 'beer')],
    ['cannot match as the device does', createQuery('search', '2 béer')],
    [
      'has a range',
      createQuery('search', 'beer 2', buildFilters({ abv: 'medium' })),
    ],
  ])('keeps the beer when the search %s', async (_description, query) => {
    const app = await searchWithoutSecondBeer(query);

    expect(await readListedIds(app)).toContain('b2');
  });

  test('keeps the beer when the response has no total', async () => {
    const app = await launchStores({ records });
    await cachePage(app);
    app.catalogApi.searchByName = async () =>
      buildBeerPage([records[0]], { hasMore: false, totalCount: null });

    await cachePage(app, createQuery('search', 'beer'));

    expect(await readListedIds(app)).toContain('b2');
  });

  test('shows the beer again when a response returns it', async () => {
    const app = await searchWithoutSecondBeer(createQuery('search', 'beer 2'));
    app.catalog.records = records;

    await cachePage(app);

    expect(await readListedIds(app)).toContain('b2');
  });
});

describe('fetchCategories', () => {
  test.each([
    ['styles', 'Stout'],
    ['breweries', 'North Quay'],
  ])('stores the %s', async (kind, name) => {
    const app = await launchStores({ records });

    await app.catalogSync.fetchCategories(kind);

    expect((await readCache(app))[kind]).toMatchObject([{ name }]);
  });
});

describe('fetchBeer', () => {
  async function launchAfterFailedFetch(fault) {
    const app = await launchStores({ catalog: { records: [], fault } });
    await app.stockStore.addBeer(records[0]);
    await app.catalogSync.fetchBeer('b1').catch(() => undefined);
    return app;
  }

  test('does not count as a view', async () => {
    const app = await launchStores({ records });

    await app.catalogSync.fetchBeer('b1');

    expect((await readCache(app)).beers.get('b1').lastViewedAt).toBeNull();
  });

  test('records a 404 as no longer in catalog', async () => {
    const app = await launchAfterFailedFetch();

    expect((await readCache(app)).delistedBeerIds).toEqual(['b1']);
  });

  test('does not write the stock entry after a 404', async () => {
    const { storage } = await launchAfterFailedFetch();

    expect(storage.setItem).toHaveBeenCalledTimes(1);
  });

  test('remembers the 404 of a beer in stock after Clear cache', async () => {
    const app = await launchAfterFailedFetch();

    await app.cacheStore.clearCache();

    expect((await readCache(app)).delistedBeerIds).toEqual(['b1']);
  });

  test.each(['serverError', 'rateLimit', 'offline'])(
    'does not take the fault %s to mean that the beer is gone',
    async fault => {
      const app = await launchAfterFailedFetch(fault);

      expect((await readCache(app)).delistedBeerIds).toEqual([]);
    },
  );

  test.each([
    ['its detail', app => app.catalogSync.fetchBeer('b1')],
    ['a list', cachePage],
  ])(
    'forgets the 404 when the beer returns in %s',
    async (_name, fetchAgain) => {
      const app = await launchAfterFailedFetch();
      app.catalog.records = records;

      await fetchAgain(app);

      expect((await readCache(app)).delistedBeerIds).toEqual([]);
    },
  );
});
