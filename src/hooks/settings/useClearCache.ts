import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDependencies, useStores } from '../../context/appContext';

type ClearCacheAction = {
  /** The beers that lists show offline. */
  savedBeerCount: number;
  /** Those of them whose detail opens offline. */
  viewedBeerCount: number;
  /** False while stock is not loaded, because it decides what is kept. */
  canClear: boolean;
  clearCache: () => Promise<void>;
};

export function useClearCache(): ClearCacheAction {
  const { t } = useTranslation();
  const { clearImageCache } = useDependencies();
  const { cacheStore, stockStore, toastStore } = useStores();

  async function clearCache(): Promise<void> {
    try {
      await Promise.all([cacheStore.clearCache(), clearImageCache()]);
      toastStore.showToast(t('settings.cacheCleared'));
    } catch {
      toastStore.showToast(t('settings.clearFailed'));
    }
  }

  return {
    savedBeerCount: useStore(cacheStore, cache => cache.beers.size),
    viewedBeerCount: useStore(
      cacheStore,
      cache =>
        [...cache.beers.values()].filter(beer => beer.lastViewedAt).length,
    ),
    canClear: useStore(stockStore, state => state.status === 'ready'),
    clearCache,
  };
}
