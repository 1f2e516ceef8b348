import { buildBeers, buildFilters, getIds } from '../support/builders';
import { stopProviders } from '../support/provider';
import { CATALOG_IMPLEMENTATIONS } from './catalogImplementations';

const IPA = 'IPA (Indian Pale Ale)';

const buildBeersWith = (field, values) =>
  buildBeers(values.length, index => ({ [field]: values[index] }));
const getValues = (items, field) => items.map(item => item[field]);

afterEach(stopProviders);

describe.each(CATALOG_IMPLEMENTATIONS)('queries of %s', (_name, start) => {
  test.each([
    { beerCount: 60, page: 1, firstIndex: 0, endIndex: 25, hasMore: true },
    { beerCount: 60, page: 2, firstIndex: 25, endIndex: 50, hasMore: true },
    { beerCount: 60, page: 3, firstIndex: 50, endIndex: 60, hasMore: false },
    { beerCount: 60, page: 4, firstIndex: 60, endIndex: 60, hasMore: false },
    { beerCount: 25, page: 1, firstIndex: 0, endIndex: 25, hasMore: false },
    { beerCount: 26, page: 1, firstIndex: 0, endIndex: 25, hasMore: true },
    { beerCount: 0, page: 1, firstIndex: 0, endIndex: 0, hasMore: false },
  ])(
    'returns page $page of $beerCount beers with hasMore $hasMore',
    async ({ beerCount, page, firstIndex, endIndex, hasMore }) => {
      const beers = buildBeers(beerCount);
      const { api } = await start(beers);

      const result = await api.listBeers(page);

      expect({ ...result, beers: getIds(result.beers) }).toEqual({
        beers: getIds(beers.slice(firstIndex, endIndex)),
        recordCount: endIndex - firstIndex,
        hasMore,
        totalCount: beerCount,
      });
    },
  );

  test('pages by the given perPage', async () => {
    const { api } = await start(buildBeers(5));

    expect(getIds((await api.listBeers(2, 2)).beers)).toEqual(['b3', 'b4']);
  });

  test.each([
    ['searchByName', 'stout', { name: 'Harbor STOUT' }],
    ['listByStyle', IPA, { style: IPA }],
    ['listByBrewery', 'a&b', { breweryId: 'a&b', breweryName: 'A & B' }],
  ])('pages the matches of %s', async (method, value, fields) => {
    const { api } = await start(
      buildBeers(54, index => (index % 2 === 1 ? fields : {})),
    );

    expect(await api[method](value, 2)).toMatchObject({
      beers: [{ id: 'b52' }, { id: 'b54' }],
      hasMore: false,
      totalCount: 27,
    });
  });

  test('matches the whole name of a style', async () => {
    const { api } = await start(buildBeersWith('style', ['Pale Ale', 'Ale']));

    expect(getIds((await api.listByStyle('Ale', 1)).beers)).toEqual(['b2']);
  });

  test('lists a style whose name has a trailing space', async () => {
    const { api } = await start(
      buildBeersWith('style', ['Ale ', 'Bock', 'Ale']),
    );

    expect(getIds((await api.listByStyle('Ale', 1)).beers)).toEqual([
      'b1',
      'b3',
    ]);
  });

  test('lists no beer for an unknown style', async () => {
    const { api } = await start(buildBeersWith('style', ['Ale']));

    expect(await api.listByStyle('Bock', 1)).toMatchObject({
      beers: [],
      hasMore: false,
    });
  });

  test('searches only the name', async () => {
    const { api } = await start(buildBeersWith('description', ['A stout']));

    expect((await api.searchByName('stout', 1)).beers).toEqual([]);
  });

  test.each([...'([*\\%&#.+?$^|-/', "'", 'è', '(w/', 'a b', '%20', '🍺'])(
    'searches for %s as plain text',
    async text => {
      const { api } = await start(buildBeersWith('name', ['Ab', `X${text}Y`]));

      expect(getIds((await api.searchByName(text, 1)).beers)).toEqual(['b2']);
    },
  );

  test.each([
    ['nameAscending', 'name', ['Dusk', 'Anvil', 'Cedar'], ['b2', 'b3', 'b1']],
    ['abvDescending', 'abv', [9, 4.5, 10], ['b3', 'b1', 'b2']],
    ['abvAscending', 'abv', [null, 10, 9, 0], ['b4', 'b3', 'b2', 'b1']],
    ['releaseYearDescending', 'releaseYear', [1999, 2024], ['b2', 'b1']],
    ['default', 'abv', [9, 4.5, 10], ['b1', 'b2', 'b3']],
  ])('sorts by %s', async (sort, field, values, expectedIds) => {
    const { api } = await start(buildBeersWith(field, values));

    const { beers } = await api.listBeers(1, 25, buildFilters({ sort }));

    expect(getIds(beers)).toEqual(expectedIds);
  });

  test('sorts the whole catalog before it pages', async () => {
    const { api } = await start(buildBeers(30, index => ({ abv: index })));
    const filters = buildFilters({ sort: 'abvDescending' });

    const { beers } = await api.listBeers(2, 25, filters);

    expect(getValues(beers, 'abv')).toEqual([4, 3, 2, 1, 0]);
  });

  const BOUNDARY_VALUES = {
    abv: [null, 0, 4.44, 4.45, 7.04, 7.05, 100, 100.1],
    ibu: [null, 0, 24.4, 24.5, 50.4, 50.5, 1000, 1001],
    srm: [null, 0, 8.4, 8.5, 19.4, 19.5, 80, 81],
  };

  test.each([
    ['abv', 'low', [0, 4.44]],
    ['abv', 'medium', [4.45, 7.04]],
    ['abv', 'high', [7.05, 100]],
    ['ibu', 'low', [0, 24.4]],
    ['ibu', 'medium', [24.5, 50.4]],
    ['ibu', 'high', [50.5, 1000]],
    ['srm', 'low', [0, 8.4]],
    ['srm', 'medium', [8.5, 19.4]],
    ['srm', 'high', [19.5, 80]],
  ])('limits %s to its %s range, %j', async (field, level, expectedValues) => {
    const { api } = await start(buildBeersWith(field, BOUNDARY_VALUES[field]));

    const result = await api.listBeers(1, 25, buildFilters({ [field]: level }));

    expect(getValues(result.beers, field)).toEqual(expectedValues);
    expect(result.totalCount).toBe(2);
  });

  test.each([
    ['searchByName', 'beer'],
    ['listByStyle', 'Stout'],
    ['listByBrewery', 'quay'],
  ])('combines %s with ranges and a sort', async (method, value) => {
    const { api } = await start(
      buildBeers(4, index => ({
        style: 'Stout',
        breweryId: 'quay',
        abv: [8, 5, 9, 10][index],
        ibu: [10, 10, 10, 60][index],
      })),
    );
    const filters = { sort: 'abvDescending', abv: 'high', ibu: 'low' };

    const { beers } = await api[method](value, 1, buildFilters(filters));

    expect(getIds(beers)).toEqual(['b3', 'b1']);
  });

  test('returns one beer by id, even an id that needs escaping', async () => {
    const { api } = await start(buildBeersWith('id', ['a', 'a/b?c#d']));

    expect(await api.getBeer('a/b?c#d')).toMatchObject({ name: 'Beer 2' });
  });

  test('lists each style once', async () => {
    const { api } = await start(
      buildBeersWith('style', ['Stout', IPA, 'Stout', null]),
    );

    expect(getValues(await api.listStyles(), 'name')).toEqual(['Stout', IPA]);
  });

  test('lists each brewery once, with its country', async () => {
    const { api } = await start(
      buildBeers(2, () => ({
        breweryId: 'quay',
        breweryName: 'North Quay',
        country: 'Norway',
      })),
    );

    expect(await api.listBreweries()).toMatchObject([
      { id: 'quay', name: 'North Quay', country: 'Norway' },
    ]);
  });
});
