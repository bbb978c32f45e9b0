import type { StoreContext } from './storeContext';

export type IncidentStore = { load(): Promise<void> };

export function createIncidentStore(_context: StoreContext): IncidentStore {
  return { load: async () => undefined };
}
