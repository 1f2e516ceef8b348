import type { CatalogApi } from '../api/CatalogApi';
import type {
  DatePicker,
  FileAccess,
  GradientComponent,
  Haptics,
  NetworkMonitor,
  SystemUi,
} from '../platform/types';
import type { KeyValueStorage } from '../storage/KeyValueStorage';

/** The platform and network adapters that an entry point injects. */
export type AppDependencies = {
  catalogApi: CatalogApi;
  storage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  haptics: Haptics;
  systemUi: SystemUi;
  datePicker: DatePicker;
  files: FileAccess;
  getSystemLocales: () => string[];
  clearImageCache: () => Promise<void>;
  LinearGradient: GradientComponent;
};
