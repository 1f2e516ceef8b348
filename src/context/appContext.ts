import { createContext, useContext } from 'react';

import type { AppStores } from '../stores/appStores';
import type { AppDependencies } from './AppDependencies';

type AppContextValue = { dependencies: AppDependencies; stores: AppStores };

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext has no value outside StoresProvider');
  return value;
}

export function useDependencies(): AppDependencies {
  return useAppContext().dependencies;
}

export function useStores(): AppStores {
  return useAppContext().stores;
}
