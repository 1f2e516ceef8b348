import { NavigationBar } from 'expo-navigation-bar';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import type { SystemUi } from './types';

export const systemUi: SystemUi = {
  setColorScheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  setBackgroundColor: color => void setBackgroundColorAsync(color),
  // React Native styles Android's navigation bar only at activity creation.
  setNavigationBarTheme: themeName => {
    if (Platform.OS !== 'android') return;
    // The style is the color of the bar's buttons, not of its background.
    NavigationBar.setStyle(themeName === 'dark' ? 'light' : 'dark');
  },
  hideLaunchScreen: hide,
};
