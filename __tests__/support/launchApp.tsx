import { act, render, screen } from '@testing-library/react-native';
import { Dimensions, TextInput, useColorScheme, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { App } from '../../App';
import {
  createFakeCatalogApi,
  type FakeCatalogState,
  type FakeRecord,
} from '../../dev/fakeCatalogApi';
import { createSampleRecords } from '../../dev/sampleRecords';
import { encodeUserData } from '../../dev/sampleUserData';
import type { DatePicker } from '../../src/platform/types';
import { SETTINGS_KEY, STOCK_KEY } from '../../src/storage/keys';
import { encodeValue } from '../../src/storage/storedValue';
import { buildStockEntry } from './builders';
import { createControlledFiles } from './controlledFiles';
import { createMemoryStorage } from './memoryStorage';
import { advanceTime, openItem, openTab } from './userActions';

export const SAMPLE_RECORDS = createSampleRecords(
  imageFile => `https://images.test/${imageFile}`,
);

/** The names in the default catalog, which is small to keep tests fast. */
export const DEFAULT_NAMES = [
  'Harbor Stout',
  'Citrus Parade',
  'Petite Saison d’Été',
  'Glacier Pils',
];

/** Stock in a format that this release cannot read. */
export const NEWER_STOCK_VALUES = {
  [STOCK_KEY]: JSON.stringify({ version: 999, data: [] }),
};

/** Shows the date as text, and ignores a date after `maximumDate`. */
const TEXT_DATE_PICKER: DatePicker = {
  kind: 'inline',
  Calendar: ({ value, maximumDate, onChange }) => (
    <TextInput
      aria-label="Calendar"
      value={value}
      onChangeText={date => {
        if (!maximumDate || date <= maximumDate) onChange(date);
      }}
    />
  ),
};

type Display = {
  width?: number;
  height?: number;
  fontScale?: number;
  insets?: Partial<ReturnType<typeof useSafeAreaInsets>>;
  colorScheme?: 'light' | 'dark';
};

type LaunchOptions = Partial<FakeCatalogState> & {
  isOffline?: boolean;
  /** The age notice counts as accepted unless this says otherwise. */
  settings?: object;
  stock?: object[];
  notes?: object[];
  /** Raw storage values, which override `settings`, `stock` and `notes`. */
  storedValues?: Record<string, string>;
  systemLocales?: string[];
  display?: Display;
};

function setDisplay({
  width = 390,
  height = 844,
  fontScale = 1,
  insets,
  colorScheme = 'light',
}: Display = {}) {
  Dimensions.set({ window: { width, height, fontScale, scale: 3 } });
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);
  jest.mocked(useSafeAreaFrame).mockReturnValue({ x: 0, y: 0, width, height });
  jest
    .mocked(useSafeAreaInsets)
    .mockReturnValue({ top: 0, right: 0, bottom: 0, left: 0, ...insets });
}

function createControlledNetwork(initialIsOffline: boolean) {
  const listeners = new Set<(isOffline: boolean) => void>();
  let isOffline = initialIsOffline;
  return {
    isOffline: () => isOffline,
    subscribe(listener) {
      listeners.add(listener);
      listener(isOffline);
      return () => listeners.delete(listener);
    },
    async setOffline(value: boolean) {
      isOffline = value;
      await act(async () => listeners.forEach(listener => listener(value)));
    },
  };
}

/** Stand-ins for a phone and the provider, with the app not yet started. */
export function installApp({
  records = SAMPLE_RECORDS.slice(0, DEFAULT_NAMES.length),
  delayMs,
  fault,
  isOffline = false,
  settings,
  stock,
  notes,
  storedValues,
  systemLocales = ['en-US'],
  display,
}: LaunchOptions = {}) {
  setDisplay(display);
  const network = createControlledNetwork(isOffline);
  const catalog: FakeCatalogState = { records, delayMs, fault };
  const catalogApi = createFakeCatalogApi(() =>
    network.isOffline() ? { ...catalog, fault: 'offline' } : catalog,
  );
  const requestSpies = Object.keys(catalogApi).map(method =>
    jest.spyOn(catalogApi, method),
  );
  const dependencies = {
    catalogApi,
    storage: createMemoryStorage({
      [SETTINGS_KEY]: encodeValue({ ageNoticeAccepted: true, ...settings }),
      ...encodeUserData({ stock, notes }),
      ...storedValues,
    }),
    networkMonitor: network,
    haptics: { playEffect: jest.fn() },
    systemUi: {
      setColorScheme: jest.fn(),
      setBackgroundColor: jest.fn(),
      setNavigationBarTheme: jest.fn(),
      hideLaunchScreen: jest.fn(),
    },
    datePicker: TEXT_DATE_PICKER,
    files: createControlledFiles(),
    getSystemLocales: jest.fn(() => systemLocales),
    clearImageCache: jest.fn(async () => undefined),
    LinearGradient: jest.fn(() => <View />),
  };

  async function mountApp() {
    render(<App dependencies={dependencies} />);
    await advanceTime(0);
  }

  return {
    ...dependencies,
    /** The provider's records, delay and fault, read at each request. */
    catalog,
    getRequestCount: () => requestSpies.flatMap(spy => spy.mock.calls).length,
    setOffline: network.setOffline,
    mountApp,
    /** Mounts a new `App` on the same storage. */
    async remountApp() {
      screen.unmount();
      await mountApp();
    },
  };
}

export type TestApp = ReturnType<typeof installApp>;

export async function launchApp(options?: LaunchOptions) {
  const app = installApp(options);
  await app.mountApp();
  return app;
}

/** Launches with nothing in storage. */
export async function launchFreshInstall(options?: LaunchOptions) {
  const app = installApp(options);
  app.storage.values.clear();
  await app.mountApp();
  return app;
}

/** Opens the detail of Harbor Stout, with `fields` changed in its record. */
export async function launchDetail(
  fields: FakeRecord = {},
  options?: LaunchOptions,
) {
  const record = { ...SAMPLE_RECORDS[0], ...fields };
  const app = await launchApp({ records: [record], ...options });
  await openItem(record.name as string);
  return app;
}

/** Opens My stock, which by default holds six of Harbor Stout. */
export async function launchStock(options?: LaunchOptions) {
  const stock = [buildStockEntry({ quantity: 6 })];
  const app = await launchApp({ stock, ...options });
  await openTab('My stock');
  return app;
}

export async function launchSettings(options?: LaunchOptions) {
  const app = await launchApp(options);
  await openTab('Settings');
  return app;
}
