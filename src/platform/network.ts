export interface NetworkMonitor {
  /** Calls `listener` with the current state and with each change. Returns a function that unsubscribes. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
}
