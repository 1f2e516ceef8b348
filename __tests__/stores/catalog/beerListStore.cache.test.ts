import { createQuery } from '../../../src/domain/catalog/catalogQuery';
import { createBeerListStore } from '../../../src/stores/catalog/beerListStore';
import {
  buildBeer,
  buildBeers,
  buildFilters,
  getIds,
  TIMESTAMP,
} from '../../support/builders';
import {
  advanceClock,
  ALL_BEERS_QUERY,
  cachePage,
  createManualCatalog,
  flushPromises,
  launchStores,
  openList,
  scrollToEnd,
} from '../../support/stores';

const DAY_MS = 24 * 60 * 60 * 1000;
const SEARCH_QUERY = createQuery('search', 'beer 2');
const records = buildBeers(60, index => ({
  style: index < 2 ? 'Stout' : 'IPA',
  abv: index === 0 ? null : index,
}));
const otherBeer = buildBeer({ id: 'other', name: 'Beer 2000', abv: 21.5 });

let app;
let requests;

const getShownIds = list => getIds(list.getState().beers);
const setOffline = isOffline => app.networkStore.setState({ isOffline });

// Each test starts at a relaunch, with the catalog's first page stored.
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(TIMESTAMP) });
  const previousApp = await launchStores({ records });
  await cachePage(previousApp);
  const catalog = createManualCatalog();
  requests = catalog.requests;
  app = await launchStores({ ...catalog, storage: previousApp.storage });
});

describe('a list with stored pages', () => {
  test('shows them before it is opened', () => {
    const list = createBeerListStore(app, ALL_BEERS_QUERY);

    expect(list.getState().beers).toEqual(records.slice(0, 25));
  });

  test.each([
    [DAY_MS, 0],
    [DAY_MS + 1, 1],
    [-2 * DAY_MS, 1],
  ])('at an age of %i ms sends %i request', async (ageMs, requestCount) => {
    advanceClock(ageMs);

    await openList(app);

    expect(requests).toHaveLength(requestCount);
  });

  test('continues with the page after them', async () => {
    await scrollToEnd(await openList(app));

    expect(requests).toMatchObject([{ page: 2 }]);
  });

  test('keeps them when the background refresh fails', async () => {
    advanceClock(2 * DAY_MS);
    const list = await openList(app);

    await requests[0].fail();

    expect(list.getState().beers).toHaveLength(25);
  });

  test('discards them and a response in flight on reset', async () => {
    const list = await openList(app);
    await scrollToEnd(list);
    await app.cacheStore.clearCache();

    list.reset();
    await requests[0].respond(records.slice(25, 50));

    expect(list.getState()).toMatchObject({ beers: [], request: null });
  });
});

describe('a list whose first page fails', () => {
  test('shows the cached matches beside the failure', async () => {
    const list = await openList(app, createQuery('style', 'Stout'));

    await requests[0].fail();

    expect(list.getState()).toMatchObject({
      beers: [{ id: 'b1' }, { id: 'b2' }],
      failure: { kind: 'unavailable' },
    });
  });
});

describe('a search', () => {
  test('matches cached beers before any request', () => {
    const list = createBeerListStore(app, createQuery('search', 'BÉER  25'));

    expect(getShownIds(list)).toEqual(['b25']);
  });

  test('matches loaded beers that the cache has evicted', () => {
    const list = createBeerListStore(app, SEARCH_QUERY, [otherBeer]);

    expect(getShownIds(list)).toContain('other');
  });

  test('appends the fetched beers that are not yet shown', async () => {
    const list = await openList(app, SEARCH_QUERY);
    const localIds = getShownIds(list);

    await requests[0].respond([otherBeer, records[1]], false);

    expect(getShownIds(list)).toEqual([...localIds, 'other']);
  });

  test('orders cached and fetched beers by one sort', async () => {
    const filters = buildFilters({ sort: 'abvDescending' });
    const list = await openList(app, { ...SEARCH_QUERY, filters });

    await requests[0].respond([otherBeer], false);

    expect(getShownIds(list).slice(2, 5)).toEqual(['b23', 'other', 'b22']);
  });

  test('discards the response to a cancelled request', async () => {
    const list = await openList(app, SEARCH_QUERY);

    list.cancelRequest();
    await requests[0].respond([otherBeer]);

    expect(getShownIds(list)).not.toContain('other');
  });
});

describe('a list while offline', () => {
  beforeEach(() => setOffline(true));

  test.each([
    ['style', 'Stout', {}, ['b1', 'b2']],
    ['style', 'Stout', { sort: 'abvAscending' }, ['b2', 'b1']],
    ['search', 'beer 25', {}, ['b25']],
    ['all', '', { abv: 'medium' }, ['b6', 'b7', 'b8']],
  ])(
    'runs %s "%s" with %j over the cache',
    async (type, value, fields, ids) => {
      const query = createQuery(type, value, buildFilters(fields));

      expect(getShownIds(await openList(app, query))).toEqual(ids);
    },
  );

  test('sends no request', async () => {
    advanceClock(2 * DAY_MS);

    await scrollToEnd(await openList(app));

    expect(requests).toEqual([]);
  });

  test('shows cached beers that are on no stored page', async () => {
    app.cacheStore.recordView(otherBeer);

    expect(getShownIds(await openList(app))).toContain('other');
  });

  test('shows beers that were cached since it was last open', async () => {
    const list = await openList(app);
    app.cacheStore.recordView(otherBeer);

    list.open();

    expect(getShownIds(list)).toContain('other');
  });

  test('reports no failure for a refresh', async () => {
    const list = await openList(app);

    list.refresh();
    await requests[0].fail();

    expect(list.getState()).toMatchObject({ request: null, failure: null });
  });

  test('keeps its cards after reconnecting while pages remain', async () => {
    app.cacheStore.recordView(otherBeer);
    const list = await openList(app);

    setOffline(false);
    list.open();

    expect(getShownIds(list)).toContain('other');
  });

  test('gives way to the provider after reconnecting', async () => {
    const list = await openList(app, createQuery('style', 'Stout'));

    setOffline(false);
    list.open();
    await flushPromises();
    await requests[0].respond([records[1]], false);

    expect(getShownIds(list)).toEqual(['b2']);
  });
});
