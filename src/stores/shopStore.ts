import type { StoreContext } from './storeContext';

export type ShopStore = object;

export function createShopStore(_context: StoreContext): ShopStore {
  return {};
}
