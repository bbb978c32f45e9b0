export type Lifecycle = {
  isForeground(): boolean;
  /** Calls `listener` on each change. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
};
