import type { StoreContext } from './storeContext';

export type AlarmStore = object;

export function createAlarmStore(_context: StoreContext): AlarmStore {
  return {};
}
