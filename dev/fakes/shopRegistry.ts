import { delay } from 'es-toolkit/promise';

import { parseRegistryReply, RegistryError } from '@/logic/registryReply';
import { REGISTRY_TIMEOUT_MS, type ShopRegistry } from '@/services/shopRegistry';

import { createReplyBody, type RegistryMode } from '../registry/replies';

export type FakeShopRegistry = ShopRegistry & { mode: RegistryMode; requestCount: number };

/** Gives the replies of the fake registry server without HTTP. */
export function createFakeShopRegistry(): FakeShopRegistry {
  const registry: FakeShopRegistry = {
    mode: 'fixed',
    requestCount: 0,
    async fetchShops() {
      const { mode } = registry;
      registry.requestCount += 1;
      if (mode === 'timeout') await delay(REGISTRY_TIMEOUT_MS);
      if (mode === 'timeout' || mode === 'serverError') throw new RegistryError(mode);
      return parseRegistryReply(createReplyBody(mode));
    },
  };
  return registry;
}
