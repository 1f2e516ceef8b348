import { createStore, type StoreApi } from 'zustand';

import type { CatalogApi } from '../api/CatalogApi';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import {
  readRecoveryCopies,
  type RecoveryCopy,
} from '../storage/recoveryStorage';
import { type CacheStore, createCacheStore } from './catalog/cacheStore';
import {
  type CatalogPassStore,
  createCatalogPassStore,
} from './catalog/catalogPassStore';
import { type CatalogSync, createCatalogSync } from './catalog/catalogSync';
import { createNoteStore, type NoteStore } from './userData/noteStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createStockStore, type StockStore } from './userData/stockStore';
import {
  createUserBeerActions,
  type UserBeerActions,
} from './userData/userBeerActions';
import {
  createUserBeerSelectors,
  type UserBeerSelectors,
} from './userData/userBeerSelectors';
import { createToastStore, type ToastStore } from './toastStore';

export type AppStores = {
  settingsStore: SettingsStore;
  stockStore: StockStore;
  noteStore: NoteStore;
  userBeerSelectors: UserBeerSelectors;
  userBeerActions: UserBeerActions;
  readRecoveryCopies: () => Promise<RecoveryCopy[]>;
  cacheStore: CacheStore;
  catalogSync: CatalogSync;
  catalogPassStore: CatalogPassStore;
  networkStore: StoreApi<{ isOffline: boolean }>;
  toastStore: ToastStore;
};

export function createAppStores({
  catalogApi,
  storage,
}: {
  catalogApi: CatalogApi;
  storage: KeyValueStorage;
}): AppStores {
  const userDataDependencies = {
    storage,
    freeSpace: (): Promise<void> => cacheStore.clearCache(),
  };
  const noteStore = createNoteStore(userDataDependencies);
  const stockStore = createStockStore(userDataDependencies);
  const cacheStore = createCacheStore(storage, stockStore);
  const networkStore = createStore(() => ({ isOffline: false }));
  const userBeerSelectors = createUserBeerSelectors(
    stockStore,
    noteStore,
    cacheStore,
  );
  return {
    settingsStore: createSettingsStore(storage),
    stockStore,
    noteStore,
    userBeerSelectors,
    userBeerActions: createUserBeerActions(
      stockStore,
      noteStore,
      userBeerSelectors,
    ),
    readRecoveryCopies: () =>
      readRecoveryCopies(
        storage,
        [stockStore, noteStore].map(store => store.getUnreadableValues()),
      ),
    cacheStore,
    catalogSync: createCatalogSync(catalogApi, cacheStore),
    catalogPassStore: createCatalogPassStore({
      catalogApi,
      cacheStore,
      stockStore,
      networkStore,
    }),
    networkStore,
    toastStore: createToastStore(),
  };
}

/** Never rejects: each store reports or absorbs its own read failure. */
export async function loadAppStores(stores: AppStores): Promise<void> {
  // In sequence, because AsyncStorage batches concurrent reads and fails them
  // together: one bad cache record would otherwise fail the stock read.
  await stores.settingsStore.loadSettings();
  await stores.stockStore.loadEntries();
  await stores.cacheStore.loadCache();
  // The first screen does not wait for up to 10,000 notes.
  void stores.noteStore.loadEntries();
}
