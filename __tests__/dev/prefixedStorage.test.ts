import { createPrefixedStorage } from '../../dev/prefixedStorage';
import { buildBeers } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import { cachePage, launchStores } from '../support/stores';

describe('createPrefixedStorage', () => {
  test.each([
    ['fake|', 1],
    ['other|', 0],
  ])(
    'with one beer stored under fake|, prefix %s reads %i',
    async (prefix, count) => {
      const storage = createMemoryStorage();
      const records = buildBeers(1);
      const app = await launchStores({
        storage: createPrefixedStorage(storage, 'fake|'),
        records,
      });
      await app.stockStore.addBeer(records[0]);
      await cachePage(app);

      const { stockStore, cacheStore } = await launchStores({
        storage: createPrefixedStorage(storage, prefix),
      });

      expect(stockStore.getState().entries.size).toBe(count);
      expect(cacheStore.getState().beers.size).toBe(count);
    },
  );
});
