import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { isCatalogComplete } from '../../domain/catalog/catalogPass';

type CompleteCatalog = {
  /** Whether the cache holds every beer of the catalog. */
  isComplete: boolean;
  /** Fetches the catalog in the background if that is due. Never changes. */
  startPass: () => void;
};

export function useCompleteCatalog(): CompleteCatalog {
  const { cacheStore, catalogPassStore } = useStores();
  const isComplete = useStore(cacheStore, cache => isCatalogComplete(cache));
  return { isComplete, startPass: catalogPassStore.startPass };
}
