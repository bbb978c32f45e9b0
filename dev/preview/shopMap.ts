import type { Config } from '@/services/config';

import { createFakeShopMap, type FakeShopMap } from '../fakes/shopMap';

export function createPreviewShopMap(_config: Config): FakeShopMap {
  return createFakeShopMap();
}
