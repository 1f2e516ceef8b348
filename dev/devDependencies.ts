import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { Platform } from 'react-native';

import { createBrewBuddyApi } from '../src/api/brewBuddyApi';
import type { CatalogApi } from '../src/api/CatalogApi';
import type { AppDependencies } from '../src/context/AppDependencies';
import { datePicker } from '../src/platform/datePicker';
import { files } from '../src/platform/files';
import { createNetworkMonitor } from '../src/platform/networkMonitor';
import { getSystemLocales } from '../src/platform/systemLocales';
import type { NetworkMonitor } from '../src/platform/types';
import { BrowserCalendar } from './BrowserCalendar';
import { browserFiles } from './browserFiles';
import { createFakeCatalogApi } from './fakeCatalogApi';
import { createPrefixedStorage, getStoragePrefix } from './prefixedStorage';
import type { PreviewOptions } from './previewOptions';
import { createSampleRecords } from './sampleRecords';
import { SvgGradient } from './SvgGradient';

const labels = require.context('./labels');
const isBrowser = Platform.OS === 'web';
const doNothing = () => undefined;

const OFFLINE_MONITOR: NetworkMonitor = {
  subscribe: listener => {
    listener(true);
    return doNothing;
  },
};

function createSampleCatalogApi(
  { delayMs, fault }: PreviewOptions,
  networkMonitor: NetworkMonitor,
): CatalogApi {
  const records = createSampleRecords(
    imageFile => Asset.fromModule(labels<number>(`./${imageFile}`)).uri,
  );
  let isOffline = false;
  networkMonitor.subscribe(value => {
    isOffline = value;
  });
  return createFakeCatalogApi(() => ({
    records,
    delayMs,
    fault: isOffline ? 'offline' : fault,
  }));
}

/** Runs in a browser and on a phone, which keeps its own date and file pickers. */
export function createDevDependencies(
  options: PreviewOptions,
): AppDependencies {
  const { catalogUrl, fault } = options;
  const networkMonitor =
    fault === 'offline' ? OFFLINE_MONITOR : createNetworkMonitor();
  return {
    catalogApi: catalogUrl
      ? createBrewBuddyApi(catalogUrl)
      : createSampleCatalogApi(options, networkMonitor),
    storage: createPrefixedStorage(AsyncStorage, getStoragePrefix(catalogUrl)),
    networkMonitor,
    haptics: { playEffect: doNothing },
    systemUi: {
      setColorScheme: doNothing,
      setBackgroundColor: doNothing,
      setNavigationBarTheme: doNothing,
      hideLaunchScreen: doNothing,
    },
    datePicker: isBrowser
      ? { kind: 'inline', Calendar: BrowserCalendar }
      : datePicker,
    files: isBrowser ? browserFiles : files,
    getSystemLocales,
    clearImageCache: () => Promise.resolve(),
    LinearGradient: SvgGradient,
  };
}
