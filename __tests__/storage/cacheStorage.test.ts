import { readCache } from '../../src/storage/cacheStorage';
import { buildBeer, buildBeers, TIMESTAMP } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildStoredValue } from '../support/stores';

describe('readCache', () => {
  test('orders the beers as the stored Catalog pages do', async () => {
    const page = {
      queryKey: 'all:',
      page: 1,
      beerIds: ['b3', 'b2'],
      hasMore: true,
      fetchedAt: TIMESTAMP,
    };
    const beerItems = buildBeers(3).map(beer => [
      `hopshelf:cache:beer:${beer.id}`,
      buildStoredValue(beer),
    ]);
    const storage = createMemoryStorage({
      ...Object.fromEntries(beerItems),
      'hopshelf:cache:page:1:all:': buildStoredValue(page),
    });

    expect([...(await readCache(storage)).beers.keys()]).toEqual([
      'b3',
      'b2',
      'b1',
    ]);
  });

  test.each([
    ['broken JSON', '{"version":1,"da'],
    ['an invalid record', buildStoredValue({ id: 'b2' })],
    ['a newer format', buildStoredValue(buildBeer({ id: 'b2' }), 2)],
  ])('drops %s and keeps the other records', async (_description, value) => {
    const storage = createMemoryStorage({
      'hopshelf:cache:beer:b1': buildStoredValue(buildBeer()),
      'hopshelf:cache:beer:b2': value,
      'hopshelf:cache:page:1:all:': value,
      'hopshelf:cache:styles': value,
    });

    expect(await readCache(storage)).toMatchObject({
      beers: new Map([['b1', buildBeer()]]),
      pages: new Map(),
      styles: null,
    });
  });
});
