import { createDeviceShopRegistry } from '@/device/shopRegistry';
import type { Config } from '@/services/config';

import type { FakeShopRegistry } from '../fakes/shopRegistry';

/** The real client. Each request names its mode, so that pages do not affect each other. */
export function createPreviewShopRegistry(config: Config): FakeShopRegistry {
  const registry: FakeShopRegistry = {
    mode: 'fixed',
    requestCount: 0,
    fetchShops() {
      registry.requestCount += 1;
      const shopRegistryUrl = `${config.shopRegistryUrl}?mode=${registry.mode}`;
      return createDeviceShopRegistry({ ...config, shopRegistryUrl }).fetchShops();
    },
  };
  return registry;
}
