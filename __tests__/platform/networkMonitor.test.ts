import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../../src/platform/networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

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
});
