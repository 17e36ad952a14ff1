export interface NetworkStatus {
  isOnline: () => boolean;
  /** Calls `listener` whenever connectivity changes. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
