import { createQuery } from '../../src/domain/catalog/catalogQuery';
import { STOCK_KEY } from '../../src/storage/keys';
import { buildBeer, buildBeers } from './builders';
import { createMemoryStorage } from './memoryStorage';
import {
  advanceClock,
  buildStoredValue,
  flushPromises,
  launchStores,
  relaunchStores,
} from './stores';

export const STOUT_QUERY = createQuery('style', 'Stout');
export const records = buildBeers(600, () => ({ style: 'Stout' }));
export const newBeer = buildBeer({ id: 'new' });

export function viewBeers(app, beers) {
  for (const beer of beers) {
    advanceClock();
    app.cacheStore.recordView(beer);
  }
}

export async function launchWithViewedBeers(count, storage) {
  const app = await launchStores({ records, storage });
  viewBeers(app, records.slice(0, count));
  await flushPromises();
  return app;
}

export async function readCachedIds(app) {
  return [...(await relaunchStores(app)).cacheStore.getState().beers.keys()];
}

export const createUnloadableStorage = () =>
  createMemoryStorage({ [STOCK_KEY]: buildStoredValue([], 999) });
