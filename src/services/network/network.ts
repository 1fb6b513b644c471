export interface Network {
  isOnline(): Promise<boolean>;
  /** Calls `listener` with each state that the system reports. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
