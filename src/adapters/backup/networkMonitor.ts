import type { Unsubscribe } from '../appLifecycle';

export interface NetworkMonitor {
  /** Reports the current state, then each change. An unknown state counts as online. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
