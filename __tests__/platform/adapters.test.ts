import NetInfo from '@react-native-community/netinfo';
import { Image } from 'expo-image';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { haptics } from '../../src/platform/haptics';
import { clearImageCache } from '../../src/platform/imageCache';
import { createNetworkMonitor } from '../../src/platform/networkMonitor';
import { getSystemLocales } from '../../src/platform/systemLocales';
import { systemUi } from '../../src/platform/systemUi';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'fr-CA' }, { languageTag: 'en-US' }],
}));

describe('createNetworkMonitor', () => {
  const addEventListener = jest.mocked(NetInfo.addEventListener);

  test('turns the reachability check off before any subscription', () => {
    createNetworkMonitor();

    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
    expect(addEventListener).not.toHaveBeenCalled();
  });

  test.each([
    { isConnected: true, isOffline: false },
    { isConnected: null, isOffline: false },
    { isConnected: false, isOffline: true },
  ])(
    'isConnected $isConnected gives isOffline $isOffline',
    ({ isConnected, isOffline }) => {
      const listener = jest.fn();
      createNetworkMonitor().subscribe(listener);

      const [reportState] = addEventListener.mock.lastCall;
      reportState({ isConnected, isInternetReachable: false });

      expect(listener).toHaveBeenCalledWith(isOffline);
    },
  );

  test('returns the function that unsubscribes', () => {
    const unsubscribe = jest.fn();
    addEventListener.mockReturnValueOnce(unsubscribe);

    expect(createNetworkMonitor().subscribe(jest.fn())).toBe(unsubscribe);
  });
});

describe('haptics', () => {
  test.each([
    ['selection', 'impactLight'],
    ['success', 'notificationSuccess'],
    ['error', 'notificationError'],
  ] as const)('%s triggers %s', (effect, feedbackType) => {
    haptics.playEffect(effect);

    expect(trigger).toHaveBeenCalledWith(feedbackType);
  });
});

describe('clearImageCache', () => {
  test('clears both memory and disk', async () => {
    await clearImageCache();

    expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});

describe('getSystemLocales', () => {
  test('returns language tags in order of preference', () => {
    expect(getSystemLocales()).toEqual(['fr-CA', 'en-US']);
  });
});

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

  test('sets the background of the root view', () => {
    systemUi.setBackgroundColor('#123456');

    expect(setBackgroundColorAsync).toHaveBeenCalledWith('#123456');
  });

  test('hides the launch screen', () => {
    systemUi.hideLaunchScreen();

    expect(hide).toHaveBeenCalledTimes(1);
  });
});
