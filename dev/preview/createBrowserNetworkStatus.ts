import { ObservableNetworkStatus } from '@/services/network/ObservableNetworkStatus';

/**
 * Follows the browser's offline switch. It starts online whatever navigator.onLine says, because
 * the emulators are reachable on a computer that has no network.
 */
export function createBrowserNetworkStatus(): ObservableNetworkStatus {
  const networkStatus = new ObservableNetworkStatus();
  window.addEventListener('online', () => networkStatus.setOnline(true));
  window.addEventListener('offline', () => networkStatus.setOnline(false));
  return networkStatus;
}
