export interface Connectivity {
  /** Reports the current state and each change; returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}
