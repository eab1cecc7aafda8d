export interface Connectivity {
  /** Reports the current state and every change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
