import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';

import { App } from './App';
import { BREW_BUDDY_URL, createBrewBuddyApi } from './src/api/brewBuddyApi';
import type { AppDependencies } from './src/context/AppDependencies';
import { datePicker } from './src/platform/datePicker';
import { files } from './src/platform/files';
import { haptics } from './src/platform/haptics';
import { clearImageCache } from './src/platform/imageCache';
import { createNetworkMonitor } from './src/platform/networkMonitor';
import { getSystemLocales } from './src/platform/systemLocales';
import { systemUi } from './src/platform/systemUi';

const dependencies: AppDependencies = {
  catalogApi: createBrewBuddyApi(BREW_BUDDY_URL),
  storage: AsyncStorage,
  networkMonitor: createNetworkMonitor(),
  haptics,
  systemUi,
  datePicker,
  files,
  getSystemLocales,
  clearImageCache,
  LinearGradient,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { dependencies }));
