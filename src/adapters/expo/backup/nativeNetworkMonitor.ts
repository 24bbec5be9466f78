import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../../backup/networkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // On iOS the reachability probe polls a Google URL. `configure` drops existing subscriptions.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
