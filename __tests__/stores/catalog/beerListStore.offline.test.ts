import { createQuery } from '../../../src/domain/catalog/catalogQuery';
import { buildFilters, getIds, ONE_DAY_MS } from '../../support/builders';
import {
  getShownIds,
  launchWithStoredPage,
  otherBeer,
  records,
  setOffline,
} from '../../support/storedLists';
import { advanceClock, openList, scrollToEnd } from '../../support/stores';

let app;
let requests;

beforeEach(async () => {
  ({ app, requests } = await launchWithStoredPage());
});

describe('a list while offline', () => {
  beforeEach(() => setOffline(app, true));

  test.each([
    ['style', 'Stout', {}, ['b1', 'b2']],
    ['style', 'Stout', { sort: 'abvAscending' }, ['b2', 'b1']],
    ['search', 'beer 25', {}, ['b25']],
    ['all', '', { abv: 'medium' }, ['b6', 'b7', 'b8']],
  ])(
    'runs %s "%s" with %j over the cache',
    async (type, value, fields, ids) => {
      const query = createQuery(type, value, buildFilters(fields));

      expect(getShownIds(app, await openList(app, query))).toEqual(ids);
    },
  );

  test('sends no request', async () => {
    advanceClock(2 * ONE_DAY_MS);

    await scrollToEnd(await openList(app));

    expect(requests).toEqual([]);
  });

  test('shows cached beers that are on no stored page', async () => {
    app.cacheStore.recordView(otherBeer);

    expect(getShownIds(app, await openList(app))).toContain('other');
  });

  test('shows beers that were cached since it was last open', async () => {
    const list = await openList(app);
    app.cacheStore.recordView(otherBeer);

    list.openList();

    expect(getShownIds(app, list)).toContain('other');
  });

  test('reports no failure for a refresh', async () => {
    const list = await openList(app);

    list.refreshList();
    await requests[0].rejectPage();

    expect(list.getState()).toMatchObject({ request: null, failure: null });
  });

  test('keeps its cards after reconnecting while pages remain', async () => {
    app.cacheStore.recordView(otherBeer);
    const list = await openList(app);

    setOffline(app, false);
    list.openList();

    expect(getShownIds(app, list)).toContain('other');
  });

  test('keeps a card that the provider no longer returns', async () => {
    const list = await openList(app, createQuery('style', 'Stout'));

    setOffline(app, false);
    list.openList();
    await requests[0].resolvePage([records[1]], false);

    expect(getShownIds(app, list)).toEqual(['b1', 'b2']);
  });

  test('appends the next page below the saved beers after reconnecting', async () => {
    app.cacheStore.recordView(records[55]);
    const list = await openList(app);
    await scrollToEnd(list);
    const offlineIds = getShownIds(app, list);

    setOffline(app, false);
    list.openList();
    await requests[0].resolvePage(records.slice(25, 50));

    expect(getShownIds(app, list)).toEqual([
      ...offlineIds,
      ...getIds(records.slice(25, 50)),
    ]);
  });
});
