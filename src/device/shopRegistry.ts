import type { Config } from '@/services/config';
import type { ShopRegistry } from '@/services/shopRegistry';

export function createDeviceShopRegistry(_config: Config): ShopRegistry {
  return {};
}
