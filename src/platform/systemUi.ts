import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUi } from './types';

export const systemUi: SystemUi = {
  setColorScheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  setBackgroundColor: color => void setBackgroundColorAsync(color),
  hideLaunchScreen: hide,
};
