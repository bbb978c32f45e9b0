import { createStore, type StoreApi } from 'zustand/vanilla';

import { NewerFormatError } from '@/storage/migrations';

export type LaunchStatus = 'loading' | 'ready' | 'failed' | 'newerFormat';

type LaunchState = { status: LaunchStatus };

export type LaunchStore = StoreApi<LaunchState> & {
  /** Loads the stored data. Concurrent calls share one run; a call after a failure retries. */
  run(): Promise<void>;
};

export function createLaunchStore(loadData: () => Promise<void>): LaunchStore {
  const store = createStore<LaunchState>(() => ({ status: 'loading' }));
  let currentRun: Promise<void> | null = null;

  async function runLaunch(): Promise<void> {
    store.setState({ status: 'loading' });
    try {
      await loadData();
      store.setState({ status: 'ready' });
    } catch (error) {
      currentRun = null;
      store.setState({ status: error instanceof NewerFormatError ? 'newerFormat' : 'failed' });
    }
  }

  return { ...store, run: () => (currentRun ??= runLaunch()) };
}
