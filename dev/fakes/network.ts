import { createStore } from 'zustand/vanilla';

import type { Network } from '@/services/network';

export type FakeNetwork = Network & { setOnline(isOnline: boolean): void };

export function createFakeNetwork(): FakeNetwork {
  const store = createStore<boolean>(() => true);
  return { isOnline: store.getState, subscribe: store.subscribe, setOnline: store.setState };
}
