import { buildBeer, buildBeers, getIds } from '../support/builders';
import { stopProviders } from '../support/provider';
import { flushPromises } from '../support/stores';
import { CATALOG_IMPLEMENTATIONS } from './catalogImplementations';

const METHOD_CALLS = [
  ['listBeers', [1]],
  ['searchByName', ['stout', 1]],
  ['listByStyle', ['Stout', 1]],
  ['listByBrewery', ['quay', 1]],
  ['getBeer', ['b1']],
  ['listStyles', []],
  ['listBreweries', []],
];

afterEach(() => {
  jest.useRealTimers();
  return stopProviders();
});

describe.each(CATALOG_IMPLEMENTATIONS)('failures of %s', (_name, start) => {
  describe.each([
    ['serverError', 'serverError'],
    ['offline', 'unavailable'],
    ['rateLimit', 'rateLimited'],
  ])('with the fault %s', (fault, kind) => {
    test.each(METHOD_CALLS)(`%s rejects as ${kind}`, async (method, args) => {
      const { api } = await start([buildBeer()], fault);

      await expect(api[method](...args)).rejects.toMatchObject({ kind });
    });

    test('does not retry', async () => {
      const { api, countRequests } = await start([buildBeer()], fault);

      await api.listBeers(1).catch(() => undefined);

      expect(countRequests()).toBe(1);
    });
  });

  test('times out after 10 seconds and no sooner', async () => {
    const { api, countRequests } = await start([buildBeer()], 'timeout');
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const onError = jest.fn();
    const request = api.listBeers(1).catch(onError);
    while (countRequests() === 0) await flushPromises();

    await jest.advanceTimersByTimeAsync(9999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await request;

    expect(onError.mock.calls).toMatchObject([[{ kind: 'timeout' }]]);
  }, 5000);

  test('rejects at once when its signal is aborted', async () => {
    const { api, countRequests } = await start([buildBeer()], 'timeout');
    const controller = new AbortController();
    const request = api.searchByName('stout', 1, undefined, controller.signal);
    while (countRequests() === 0) await flushPromises();

    controller.abort();

    await expect(request).rejects.toMatchObject({ kind: 'unavailable' });
  }, 5000);

  test('rejects an unknown id as notFound', async () => {
    const { api } = await start([buildBeer()]);

    await expect(api.getBeer('b2')).rejects.toMatchObject({ kind: 'notFound' });
  });

  test('rejects a malformed beer as serverError, not notFound', async () => {
    const { api } = await start([buildBeer({ name: null })]);

    await expect(api.getBeer('b1')).rejects.toMatchObject({
      kind: 'serverError',
    });
  });

  test.each([
    { id: null },
    { id: '' },
    { id: {} },
    { name: null },
    { name: '  ' },
    { name: 7 },
  ])('skips a record with %j and returns the rest', async fields => {
    const { api } = await start(
      buildBeers(3, index => (index === 1 ? fields : {})),
    );

    expect(getIds((await api.listBeers(1)).beers)).toEqual(['b1', 'b3']);
  });

  test('keeps the first 50 ingredients', async () => {
    const ingredients = buildBeers(51).map(({ name }) => ({ name }));
    const { api } = await start([buildBeer({ ingredients })]);

    expect((await api.getBeer('b1')).ingredients).toMatchObject(
      ingredients.slice(0, 50),
    );
  });

  test('still has more after a page with a malformed record', async () => {
    const { api } = await start(
      buildBeers(30, index => (index === 0 ? { name: null } : {})),
    );

    expect((await api.listBeers(1)).hasMore).toBe(true);
  });

  test.each([
    [{ abv: -0.1, ibu: -1, srm: -1 }],
    [{ abv: 100.1, ibu: 1001, srm: 80.1 }],
    [{ abv: 'strong', ibu: [], srm: true }],
  ])('turns the values %j into null', async values => {
    const { api } = await start([buildBeer(values)]);

    expect(await api.getBeer('b1')).toMatchObject({
      abv: null,
      ibu: null,
      srm: null,
    });
  });

  test.each([[{ abv: 0, ibu: 0, srm: 0 }], [{ abv: 100, ibu: 1000, srm: 80 }]])(
    'keeps the boundary values %j',
    async values => {
      const { api } = await start([buildBeer(values)]);

      expect(await api.getBeer('b1')).toMatchObject(values);
    },
  );
});
