import type { ShopMap } from '@/services/shopMap';

export type FakeShopMap = ShopMap;

export function createFakeShopMap(): FakeShopMap {
  return {};
}
