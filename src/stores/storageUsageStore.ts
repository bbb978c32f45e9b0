import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageUsage } from '@/logic/storageUsage';
import { measureStorageUsage } from '@/storage/storageUsage';

import { createSerialQueue } from './serialQueue';
import type { StoreContext } from './storeContext';

type StorageUsageState = {
  /** Null until the first measurement succeeds. */
  usage: StorageUsage | null;
  hasFailed: boolean;
};

export type StorageUsageStore = StoreApi<StorageUsageState> & { refresh(): Promise<void> };

export function createStorageUsageStore({ services }: StoreContext): StorageUsageStore {
  const store = createStore<StorageUsageState>(() => ({ usage: null, hasFailed: false }));
  const enqueue = createSerialQueue();

  async function measureUsage(): Promise<void> {
    try {
      store.setState({ usage: await measureStorageUsage(services), hasFailed: false });
    } catch {
      store.setState({ hasFailed: true });
    }
  }

  return { ...store, refresh: () => enqueue(measureUsage) };
}
