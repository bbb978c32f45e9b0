import { createStore } from 'zustand/vanilla';

import type { Lifecycle } from '@/services/lifecycle';

export type FakeLifecycle = Lifecycle & { setForeground(isForeground: boolean): void };

export function createFakeLifecycle(): FakeLifecycle {
  const store = createStore<boolean>(() => true);
  return {
    isForeground: store.getState,
    subscribe: store.subscribe,
    setForeground: store.setState,
  };
}
