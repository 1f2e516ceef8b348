import type { CatalogApi } from '../api/CatalogApi';
import type {
  GradientComponent,
  Haptics,
  NetworkMonitor,
  SystemUi,
} from '../platform/types';
import type { KeyValueStorage } from '../storage/KeyValueStorage';

/** Everything that the app needs from the phone and the network. */
export type AppDependencies = {
  catalogApi: CatalogApi;
  storage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  haptics: Haptics;
  systemUi: SystemUi;
  getSystemLocales: () => string[];
  clearImageCache: () => Promise<void>;
  LinearGradient: GradientComponent;
};
