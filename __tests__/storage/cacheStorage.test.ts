import { readCache } from '../../src/storage/cacheStorage';
import { buildBeer } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildStoredValue } from '../support/stores';

describe('readCache', () => {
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
