import { createStore, type StoreApi } from 'zustand';

import type { CatalogApi } from '../api/CatalogApi';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { readRecoveryCopies } from '../storage/recoveryStorage';
import { type CacheStore, createCacheStore } from './catalog/cacheStore';
import {
  type CatalogPassStore,
  createCatalogPassStore,
} from './catalog/catalogPassStore';
import { type CatalogSync, createCatalogSync } from './catalog/catalogSync';
import { createNoteStore } from './userData/noteStore';
import { createSettingsStore } from './settingsStore';
import { createStockStore } from './userData/stockStore';
import { createUserBeerActions } from './userData/userBeerActions';
import { createUserBeerSelectors } from './userData/userBeerSelectors';
import { createToastStore, type ToastStore } from './toastStore';
import { createExportStore, type ExportStore } from './transfer/exportStore';
import { createImportActions } from './transfer/importActions';
import { createImportStore, type ImportStore } from './transfer/importStore';
import type { UserDataStores } from './userData/UserDataStores';

export type AppStores = UserDataStores & {
  importStore: ImportStore;
  exportStore: ExportStore;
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
  const userDataStores: UserDataStores = {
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
  };
  return {
    ...userDataStores,
    importStore: createImportStore(
      createImportActions(userDataStores, storage),
    ),
    exportStore: createExportStore(userDataStores),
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
