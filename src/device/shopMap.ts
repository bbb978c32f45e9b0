import type { Config } from '@/services/config';
import type { ShopMap } from '@/services/shopMap';

export function createDeviceShopMap(_config: Config): ShopMap {
  return {};
}
