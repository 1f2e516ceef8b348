import {
  getStoredPages,
  upsertBeers,
} from '../../../src/domain/catalog/catalogCache';
import { STOCK_KEY } from '../../../src/storage/keys';
import { buildStockEntry, getIds, TIMESTAMP } from '../../support/builders';
import {
  createUnloadableStorage,
  launchWithViewedBeers,
  newBeer,
  readCachedIds,
  records,
  STOUT_QUERY,
  viewBeers,
} from '../../support/cachedBeers';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  advanceClock,
  ALL_BEERS_QUERY,
  buildStoredValue,
  cachePage,
  launchStores,
  openList,
} from '../../support/stores';

async function readEvictedIds(app, beerCount = 500) {
  const cachedIds = await readCachedIds(app);
  return records
    .slice(0, beerCount)
    .map(beer => beer.id)
    .filter(id => !cachedIds.includes(id));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TIMESTAMP) });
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
