/** Durable string storage. Each call is atomic, and rejects when it fails. */
export type KeyValueStore = {
  getAllKeys(): Promise<readonly string[]>;
  /** Returns one value for each of `keys`, in order; null for a missing key. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  /** Not atomic: a failure can leave some of `keys` in the store. */
  removeMany(keys: readonly string[]): Promise<void>;
};
