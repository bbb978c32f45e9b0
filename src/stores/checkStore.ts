import type { StoreContext } from './storeContext';

export type CheckStore = { load(): Promise<void> };

export function createCheckStore(_context: StoreContext): CheckStore {
  return { load: async () => undefined };
}
