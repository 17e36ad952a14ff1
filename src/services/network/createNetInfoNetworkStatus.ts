import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from './NetworkStatus';
import { ObservableNetworkStatus } from './ObservableNetworkStatus';

export function createNetInfoNetworkStatus(): NetworkStatus {
  const networkStatus = new ObservableNetworkStatus();
  // The default reachability check sends requests to a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // isConnected is null while the state is unknown, which must not block requests.
  NetInfo.addEventListener(({ isConnected }) => networkStatus.setOnline(isConnected !== false));
  return networkStatus;
}
