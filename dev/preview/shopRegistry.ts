import type { Config } from '@/services/config';

import { createFakeShopRegistry, type FakeShopRegistry } from '../fakes/shopRegistry';

export function createPreviewShopRegistry(_config: Config): FakeShopRegistry {
  return createFakeShopRegistry();
}
