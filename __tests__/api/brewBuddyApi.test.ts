import { once } from 'node:events';

import { createProviderDatabase } from '../../dev/provider/providerDatabase';
import { buildBeers, buildFilters, getIds } from '../support/builders';
import {
  createResponder,
  startProvider,
  stopProviders,
} from '../support/provider';
import { flushPromises, launchStores, openList } from '../support/stores';

const DATABASE = createProviderDatabase(buildBeers(3));

/** A provider that gives the same answer to every request for beers. */
function startFixedProvider(beers, headers) {
  const body = JSON.stringify(createProviderDatabase(beers).beers);
  const sendResponse = createResponder(200, body, headers);
  return startProvider(
    createProviderDatabase(beers),
    (request, response, next) =>
      request.url.startsWith('/beers')
        ? sendResponse(request, response)
        : next(),
  );
}

function capPageSize(request, _response, next) {
  request.query._limit = '20';
  next();
}

function waitForResponse(list) {
  return new Promise(resolve => {
    list.subscribe(state => state.request === null && resolve());
  });
}

afterEach(() => {
  jest.useRealTimers();
  return stopProviders();
});

describe('createBrewBuddyApi', () => {
  test.each([
    ['listBeers', [2], '/beers?_page=2&_limit=25'],
    ['searchByName', ['ipa', 1], '/beers?_page=1&_limit=25&name_like=ipa'],
    ['listByBrewery', ['q1', 1], '/beers?_page=1&_limit=25&brewery.id=q1'],
    ['getBeer', ['b1'], '/beers/b1'],
    ['listStyles', [], '/typologies'],
    ['listBreweries', [], '/breweries'],
  ])('sends one request for %s', async (method, args, expectedUrl) => {
    const { api, requestUrls } = await startProvider(DATABASE);

    await api[method](...args);

    expect(requestUrls).toEqual([expectedUrl]);
  });

  test.each(['listBeers', 'getBeer', 'listStyles', 'listBreweries'])(
    'rejects %s as serverError for an HTML body with status 200',
    async method => {
      const { api } = await startProvider(
        DATABASE,
        createResponder(200, '<html>Wi-Fi sign-in</html>', {
          'content-type': 'text/html',
        }),
      );

      await expect(api[method]('1')).rejects.toMatchObject({
        kind: 'serverError',
      });
    },
  );

  test('rejects a 404 for a list as serverError', async () => {
    const { api } = await startProvider(DATABASE, createResponder(404));

    await expect(api.listBeers(1)).rejects.toMatchObject({
      kind: 'serverError',
    });
  });

  test('filters a style by id, which it requests once', async () => {
    const typologies = [{ id: 7, name: 'Ale ' }];
    const { api, requestUrls } = await startProvider({
      ...DATABASE,
      typologies,
    });

    await api.listByStyle('Ale', 1);
    await api.listByStyle('Ale', 2);

    expect(requestUrls).toEqual([
      '/typologies',
      '/beers?_page=1&_limit=25&typology.id=7',
      '/beers?_page=2&_limit=25&typology.id=7',
    ]);
  });

  test.each([
    ['an HTML', '<html>Not found</html>', 'serverError'],
    ['an empty', '', 'serverError'],
    ['a JSON', '{}', 'notFound'],
  ])(
    'rejects getBeer with %s 404 body "%s" as %s',
    async (_name, body, kind) => {
      const { api } = await startProvider(DATABASE, createResponder(404, body));

      await expect(api.getBeer('b1')).rejects.toMatchObject({ kind });
    },
  );

  test('closes the connection of an aborted request', async () => {
    const controller = new AbortController();
    let connectionClosed;
    const { api } = await startProvider(DATABASE, (_request, response) => {
      connectionClosed = once(response, 'close');
      controller.abort();
    });

    await api.getBeer('b1', controller.signal).catch(() => undefined);

    await expect(connectionClosed).resolves.toEqual([]);
  }, 5000);

  test('times out a response that never ends, though it sends data', async () => {
    let openResponse;
    const { api } = await startProvider(DATABASE, (_request, response) => {
      openResponse = response;
    });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const result = api.listBeers(1).catch(error => error);
    while (!openResponse) await flushPromises();

    for (let second = 0; second < 10; second += 1) {
      await new Promise(resolve => openResponse.write(' ', resolve));
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(await result).toMatchObject({ kind: 'timeout' });
  }, 5000);

  test('rejects the record of another beer', async () => {
    const { api } = await startProvider(
      DATABASE,
      createResponder(200, JSON.stringify(DATABASE.beers[1])),
    );

    await expect(api.getBeer('b1')).rejects.toMatchObject({
      kind: 'serverError',
    });
  });

  test.each([
    ['a full page', buildBeers(25), true],
    ['a short page', buildBeers(24), false],
    [
      'a full page of malformed records',
      buildBeers(25, () => ({ name: '' })),
      true,
    ],
  ])(
    'derives hasMore from %s without the total header',
    async (_description, beers, hasMore) => {
      const { api } = await startFixedProvider(beers);

      expect(await api.listBeers(1)).toMatchObject({
        hasMore,
        totalCount: null,
      });
    },
  );

  test.each(['many', '-1', ''])(
    'ignores the total header "%s"',
    async total => {
      const { api } = await startFixedProvider(buildBeers(25), {
        'x-total-count': total,
      });

      expect(await api.listBeers(1)).toMatchObject({
        hasMore: true,
        totalCount: null,
      });
    },
  );

  test.each([45, 60, 208])(
    'pages through %i beers when the provider caps a page at 20',
    async beerCount => {
      const beers = buildBeers(beerCount);
      const { api } = await startProvider(
        createProviderDatabase(beers),
        capPageSize,
      );
      const pages = [];

      do pages.push(await api.listBeers(pages.length + 1));
      while (pages.at(-1).hasMore);

      expect(getIds(pages.flatMap(page => page.beers))).toEqual(getIds(beers));
    },
  );

  test('has no more after an empty page, whatever the total', async () => {
    const { api } = await startFixedProvider([], { 'x-total-count': '900' });

    expect((await api.listBeers(1)).hasMore).toBe(false);
  });

  test.each([
    ['searchByName', ['Beer 2', 1]],
    ['listByStyle', ['Style 2', 1]],
    ['listByBrewery', ['brewery-2', 1]],
    ['listBeers', [1, 25, buildFilters({ abv: 'medium' })]],
  ])('filters for %s when the provider does not', async (method, args) => {
    const beers = buildBeers(3, index => ({
      style: `Style ${index + 1}`,
      breweryId: `brewery-${index + 1}`,
      abv: index * 5,
    }));
    const { api } = await startFixedProvider(beers, { 'x-total-count': '3' });

    expect(await api[method](...args)).toMatchObject({
      beers: [{ id: 'b2' }],
      totalCount: null,
    });
  });

  test.each([
    ['ignores paging', buildBeers(60), {}],
    ['repeats one page', buildBeers(25), { 'x-total-count': '9000' }],
  ])(
    'causes no request loop when the provider %s',
    async (_description, beers, headers) => {
      const { api, requestUrls } = await startFixedProvider(beers, headers);
      const list = await openList(await launchStores({ catalogApi: api }));
      await waitForResponse(list);

      list.setLastVisibleIndex(beers.length - 1);
      await waitForResponse(list);

      expect(list.getState().request).toBeNull();
      expect(requestUrls).toHaveLength(5);
      expect(getIds(list.getState().beers)).toEqual(getIds(beers));
    },
  );
});
