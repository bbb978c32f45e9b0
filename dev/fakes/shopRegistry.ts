import type { ShopRegistry } from '@/services/shopRegistry';

export type FakeShopRegistry = ShopRegistry;

export function createFakeShopRegistry(): FakeShopRegistry {
  return {};
}
