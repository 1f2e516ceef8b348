import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';

import { systemUi } from '../../src/platform/systemUi';

jest.mock('expo-navigation-bar', () => ({
  NavigationBar: { setStyle: jest.fn() },
}));
jest.mock('expo-splash-screen', () => ({}));
jest.mock('expo-system-ui', () => ({}));

describe('systemUi', () => {
  test.each([
    ['system', 'unspecified'],
    ['light', 'light'],
    ['dark', 'dark'],
  ] as const)('theme %s sets color scheme %s', (theme, colorScheme) => {
    const setColorScheme = jest
      .spyOn(Appearance, 'setColorScheme')
      .mockImplementation();

    systemUi.setColorScheme(theme);

    expect(setColorScheme).toHaveBeenCalledWith(colorScheme);
  });

  test.each([
    ['light', 'dark'],
    ['dark', 'light'],
  ] as const)(
    'theme %s sets %s navigation bar buttons, on Android only',
    (themeName, style) => {
      systemUi.setNavigationBarTheme(themeName);

      expect(jest.mocked(NavigationBar.setStyle).mock.calls).toEqual(
        Platform.select({ android: [[style]], ios: [] }),
      );
    },
  );
});
