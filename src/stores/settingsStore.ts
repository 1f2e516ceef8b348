import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { readSettings, writeSettings } from '../storage/settingsStorage';

export type SettingsStore = StoreApi<Settings> & {
  loadSettings: () => Promise<void>;
  /** Applies at once. A failed write rejects, and the change stays applied. */
  changeSettings: (changes: Partial<Settings>) => Promise<void>;
};

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  const enqueueTask = pLimit(1);
  return {
    ...store,
    loadSettings: async () => {
      store.setState(await readSettings(storage).catch(() => DEFAULT_SETTINGS));
    },
    changeSettings: changes => {
      store.setState(changes);
      return enqueueTask(writeSettings, storage, changes);
    },
  };
}
