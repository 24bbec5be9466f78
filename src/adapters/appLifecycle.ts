export type LifecycleState = 'active' | 'inactive' | 'background';
export type Unsubscribe = () => void;

export interface AppLifecycle {
  subscribeToState(listener: (state: LifecycleState) => void): Unsubscribe;
  /** The newest handler runs first. Returning true stops Android's Back press from propagating. */
  subscribeToBackPress(handler: () => boolean): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
