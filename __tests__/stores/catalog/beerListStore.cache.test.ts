import { createQuery } from '../../../src/domain/catalog/catalogQuery';
import { createBeerListStore } from '../../../src/stores/catalog/beerListStore';
import {
  buildBeers,
  buildFilters,
  getIds,
  ONE_DAY_MS,
} from '../../support/builders';
import {
  getShownIds,
  launchWithStoredPage,
  otherBeer,
  records,
  SEARCH_QUERY,
  setOffline,
} from '../../support/storedLists';
import {
  advanceClock,
  ALL_BEERS_QUERY,
  flushPromises,
  launchStores,
  openList,
  scrollToEnd,
} from '../../support/stores';

let app;
let requests;

beforeEach(async () => {
  ({ app, requests } = await launchWithStoredPage());
});

describe('a list with stored pages', () => {
  test('shows them before it is opened', () => {
    const list = createBeerListStore(app, ALL_BEERS_QUERY);

    expect(list.getState().beers).toEqual(records.slice(0, 25));
  });

  test.each([
    [ONE_DAY_MS, 0],
    [ONE_DAY_MS + 1, 1],
    [-2 * ONE_DAY_MS, 1],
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
    advanceClock(2 * ONE_DAY_MS);
    const list = await openList(app);

    await requests[0].rejectPage();

    expect(list.getState().beers).toHaveLength(25);
  });

  test('discards them and a response in flight on Clear cache', async () => {
    const list = await openList(app);
    await scrollToEnd(list);

    await app.cacheStore.clearCache();
    await requests[0].resolvePage(records.slice(25, 50));

    expect(list.getState()).toMatchObject({ beers: [], request: null });
  });
});

describe('a list that expires while scrolled to card 120', () => {
  async function openExpiredList() {
    const expiredApp = await launchStores({ records: buildBeers(206) });
    const list = await openList(expiredApp);
    while (list.getState().beers.length < 125) await scrollToEnd(list);
    list.setLastVisibleIndex(110);
    advanceClock(ONE_DAY_MS + 60 * 60 * 1000);
    return { list, ...expiredApp };
  }

  test('keeps its cards, and requests only page 1', async () => {
    const { list, catalogApi } = await openExpiredList();
    const listBeers = jest.spyOn(catalogApi, 'listBeers');

    list.openList();
    await flushPromises();

    expect(getIds(list.getState().beers)).toEqual(getIds(buildBeers(125)));
    expect(listBeers.mock.calls.map(([page]) => page)).toEqual([1]);
  });

  test('skips no beer when a removal has shifted the pages', async () => {
    const { list, catalog } = await openExpiredList();
    catalog.records = catalog.records.slice(1);
    list.openList();
    await flushPromises();

    await scrollToEnd(list);

    expect(getIds(list.getState().beers)).toEqual(getIds(buildBeers(151)));
  });
});

describe('a sorted list of an incomplete catalog', () => {
  const filters = buildFilters({ sort: 'abvDescending' });
  let list;

  async function completeCatalog() {
    app.catalogPassStore.startPass();
    await requests.at(-1).resolvePage(records, false, records.length);
  }

  function goOffline() {
    setOffline(app, true);
    list.openList();
  }

  beforeEach(async () => {
    list = await openList(app, createQuery('all', '', filters));
  });

  test('shows the completed catalog while its first page is pending', async () => {
    await completeCatalog();

    expect(getShownIds(app, list)).toHaveLength(60);
  });

  test('drops the failure of its first page once the catalog is complete', async () => {
    await requests[0].rejectPage();

    await completeCatalog();

    expect(list.getState().failure).toBeNull();
  });

  test('appends no saved beer offline, as a later page could precede it', async () => {
    await requests[0].resolvePage([records[59]]);

    goOffline();

    expect(getShownIds(app, list)).toEqual(['b60']);
  });

  test('appends the rest of the completed catalog offline', async () => {
    await requests[0].resolvePage([records[59]]);
    await completeCatalog();

    goOffline();

    expect(getShownIds(app, list)).toEqual(getIds(records).reverse());
  });

  test('shows the beers without a value after the last page', async () => {
    await requests[0].resolvePage([records[0], records[3], records[2]]);
    expect(getShownIds(app, list)).toEqual(['b4', 'b3']);
    await requests[1].resolvePage([records[1]], false);

    expect(getShownIds(app, list)).toEqual(['b4', 'b3', 'b2', 'b1']);
  });
});

describe('a list whose first page fails', () => {
  test('shows the cached matches beside the failure', async () => {
    const list = await openList(app, createQuery('style', 'Stout'));

    await requests[0].rejectPage();

    expect(list.getState()).toMatchObject({
      beers: [{ id: 'b1' }, { id: 'b2' }],
      failure: { kind: 'unavailable' },
    });
  });
});

describe('a search', () => {
  test('matches cached beers before any request', () => {
    const list = createBeerListStore(app, createQuery('search', 'BÉER  25'));

    expect(getShownIds(app, list)).toEqual(['b25']);
  });

  test('matches loaded beers that the cache has evicted', () => {
    const list = createBeerListStore(app, SEARCH_QUERY, {
      loadedBeers: [otherBeer],
      responses: new Map(),
    });

    expect(getShownIds(app, list)).toContain('other');
  });

  test('appends the fetched beers that are not yet shown', async () => {
    const list = await openList(app, SEARCH_QUERY);
    const localIds = getShownIds(app, list);

    await requests[0].resolvePage([otherBeer, records[1]]);

    expect(getShownIds(app, list)).toEqual([...localIds, 'other']);
  });

  test('orders cached and fetched beers by one sort', async () => {
    const filters = buildFilters({ sort: 'abvDescending' });
    const list = await openList(app, { ...SEARCH_QUERY, filters });

    await requests[0].resolvePage([otherBeer]);

    expect(getShownIds(app, list).slice(2, 5)).toEqual(['b23', 'other', 'b22']);
  });

  test('discards the response to an aborted request', async () => {
    const list = createBeerListStore(app, SEARCH_QUERY);
    const disconnectList = list.connectList();
    list.openList();

    disconnectList();
    await requests[0].resolvePage([otherBeer]);

    expect(getShownIds(app, list)).not.toContain('other');
  });
});
