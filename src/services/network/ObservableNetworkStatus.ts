import type { NetworkStatus } from './NetworkStatus';

/** Stores the last reported connectivity, initially online, and notifies listeners of changes. */
export class ObservableNetworkStatus implements NetworkStatus {
  private isConnected = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  readonly isOnline = (): boolean => this.isConnected;

  readonly subscribe = (listener: (isOnline: boolean) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isConnected) return;
    this.isConnected = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
