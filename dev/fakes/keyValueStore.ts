import type { KeyValueStore } from '@/services/keyValueStore';

// Android's limits: the cursor window, and the database cap that app.config.ts sets.
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_DATABASE_BYTES = 64 * 1024 * 1024;

export type FakeKeyValueStore = KeyValueStore & {
  values: Map<string, string>;
  /** While true, `set` rejects as it does on a full disk. */
  isFull: boolean;
  /** While true, reads reject as they do under iOS data protection. */
  isLocked: boolean;
};

const encoder = new TextEncoder();

/** An in-memory store with Android's size limits. */
export function createFakeKeyValueStore(): FakeKeyValueStore {
  const byteCounts = new Map<string, number>();
  let totalByteCount = 0;

  function assertUnlocked(): void {
    if (store.isLocked) throw new Error('The store is locked');
  }

  const store: FakeKeyValueStore = {
    values: new Map(),
    isFull: false,
    isLocked: false,
    async getAllKeys() {
      assertUnlocked();
      return [...store.values.keys()];
    },
    async getMany(keys) {
      assertUnlocked();
      const oversizedKey = keys.find(
        (key) => (byteCounts.get(key) ?? 0) > MAX_READABLE_VALUE_BYTES,
      );
      if (oversizedKey) throw new Error(`Row too big to fit into CursorWindow: ${oversizedKey}`);
      return keys.map((key) => store.values.get(key) ?? null);
    },
    async set(key, value) {
      const byteCount = encoder.encode(value).length;
      const nextTotal = totalByteCount - (byteCounts.get(key) ?? 0) + byteCount;
      if (store.isFull || nextTotal > MAX_DATABASE_BYTES)
        throw new Error('Database or disk is full');
      store.values.set(key, value);
      byteCounts.set(key, byteCount);
      totalByteCount = nextTotal;
    },
    async removeMany(keys) {
      for (const key of keys) {
        totalByteCount -= byteCounts.get(key) ?? 0;
        byteCounts.delete(key);
        store.values.delete(key);
      }
    },
  };
  return store;
}
