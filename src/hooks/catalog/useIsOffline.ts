import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';

export function useIsOffline(): boolean {
  return useStore(useStores().networkStore, state => state.isOffline);
}
