export type Network = {
  isOnline(): boolean;
  /** Calls `listener` on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};
