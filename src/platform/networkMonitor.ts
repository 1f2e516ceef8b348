import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './types';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check polls a third-party host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null until it is known, which counts as online.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected === false)),
  };
}
