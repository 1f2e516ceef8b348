import { selectBeers } from '../../src/domain/catalog/beerList';
import { createQuery } from '../../src/domain/catalog/catalogQuery';
import { buildBeer, buildBeers, getIds, TIMESTAMP } from './builders';
import { cachePage, createManualCatalog, launchStores } from './stores';

export const SEARCH_QUERY = createQuery('search', 'beer 2');
export const records = buildBeers(60, index => ({
  style: index < 2 ? 'Stout' : 'IPA',
  abv: index === 0 ? null : index,
}));
export const otherBeer = buildBeer({
  id: 'other',
  name: 'Beer 2000',
  abv: 21.5,
});

export function getShownIds(app, { getState, query }) {
  const { kind, beers } = getState();
  return getIds(
    kind === 'paged'
      ? beers
      : selectBeers(app.cacheStore.getState(), query, beers),
  );
}

export const setOffline = (app, isOffline) =>
  app.networkStore.setState({ isOffline });

/** Stores after a relaunch, with the catalog's first page in storage. */
export async function launchWithStoredPage() {
  jest.useFakeTimers({ now: new Date(TIMESTAMP) });
  const previousApp = await launchStores({ records });
  await cachePage(previousApp);
  const { catalogApi, requests } = createManualCatalog();
  const app = await launchStores({ catalogApi, storage: previousApp.storage });
  return { app, requests };
}
