import { setImmediate } from 'node:timers/promises';

import { createFakeCatalogApi } from '../../dev/fakeCatalogApi';
import { encodeUserData } from '../../dev/sampleUserData';
import { CatalogError } from '../../src/api/CatalogError';
import { createListMethods } from '../../src/api/listMethods';
import { createQuery } from '../../src/domain/catalog/catalogQuery';
import { createAppStores, loadAppStores } from '../../src/stores/appStores';
import { createBeerListStore } from '../../src/stores/catalog/beerListStore';
import { buildBeerPage } from './builders';
import { createMemoryStorage } from './memoryStorage';

export const ALL_BEERS_QUERY = createQuery('all');
export const STORAGE_ERROR = new Error('Storage is unavailable');

/** Resolves once every settled promise has run its callbacks. */
export function flushPromises() {
  return setImmediate();
}

/** Moves the fake clock forward and returns the new timestamp. */
export function advanceClock(durationMs = 1000) {
  jest.setSystemTime(Date.now() + durationMs);
  return new Date().toISOString();
}

/** A value as format version 1 stores it, unless `version` says otherwise. */
export function buildStoredValue(data, version = 1) {
  return JSON.stringify({ version, data });
}

/** Loaded stores over the fake catalog, which `catalog` controls. */
export async function launchStores({
  storage = createMemoryStorage(),
  records = [],
  catalog = { records },
  catalogApi = createFakeCatalogApi(() => catalog),
} = {}) {
  const stores = createAppStores({ catalogApi, storage });
  await loadAppStores(stores);
  // Notes load in the background.
  await flushPromises();
  return { ...stores, storage, catalog, catalogApi };
}

/** New stores on the same storage, after the background writes of `app`. */
export async function relaunchStores(app) {
  await flushPromises();
  return launchStores(app);
}

/** Loaded stores over stored `stock` and `notes`. */
export function launchUserData(userData, records = []) {
  const storage = createMemoryStorage(encodeUserData(userData));
  return launchStores({ storage, records });
}

/** The stock and the notes that a relaunch finds. */
export async function readUserData(app) {
  const { stockStore, noteStore } = await relaunchStores(app);
  return {
    stock: [...stockStore.getState().entries.values()],
    notes: [...noteStore.getState().entries.values()],
  };
}

/** Fetches one page into the cache, and waits for its write. */
export async function cachePage(app, query = ALL_BEERS_QUERY, page = 1) {
  await app.catalogSync.fetchPage(query, page, new AbortController().signal);
  await flushPromises();
}

export async function openList(app, query = ALL_BEERS_QUERY) {
  const list = createBeerListStore(app, query);
  list.connectList();
  list.openList();
  await flushPromises();
  return list;
}

export async function scrollToEnd(list) {
  list.setLastVisibleIndex(list.getState().beers.length - 1);
  await flushPromises();
}

/** List methods whose `requests` stay in flight until the test settles them. */
export function createManualCatalog() {
  const requests = [];
  const catalogApi = createListMethods(
    (request, signal) =>
      new Promise((resolve, reject) => {
        requests.push({
          ...request,
          signal,
          resolvePage: (beers, hasMore = true, totalCount = null) => {
            resolve(buildBeerPage(beers, { hasMore, totalCount }));
            return flushPromises();
          },
          rejectPage: (kind = 'unavailable') => {
            reject(new CatalogError(kind, `Page ${request.page} failed`));
            return flushPromises();
          },
        });
      }),
  );
  return { catalogApi, requests };
}
