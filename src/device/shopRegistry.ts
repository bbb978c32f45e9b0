import axios, { isAxiosError } from 'axios';

import {
  MAX_REPLY_BYTES,
  parseRegistryReply,
  RegistryError,
  type RegistryFailure,
} from '@/logic/registryReply';
import type { Config } from '@/services/config';
import { REGISTRY_TIMEOUT_MS, type ShopRegistry } from '@/services/shopRegistry';

async function downloadReply(url: string): Promise<string> {
  const controller = new AbortController();
  let abortFailure: RegistryFailure | undefined;

  function abortRequest(failure: RegistryFailure): void {
    abortFailure = failure;
    controller.abort();
  }

  // On iOS, axios's `timeout` limits only the idle time between packets.
  const timer = setTimeout(() => abortRequest('timeout'), REGISTRY_TIMEOUT_MS);
  try {
    const response = await axios.get<string>(url, {
      responseType: 'text',
      signal: controller.signal,
      // axios's XMLHttpRequest adapter, which React Native uses, ignores `maxContentLength`.
      onDownloadProgress: ({ loaded }) => {
        if (loaded > MAX_REPLY_BYTES) abortRequest('oversized');
      },
    });
    return response.data;
  } catch (error) {
    const failure = isAxiosError(error) && error.response ? 'serverError' : 'unreachable';
    throw new RegistryError(abortFailure ?? failure, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

/** Downloads the whole registry, so that no request carries the rider's position. */
export function createDeviceShopRegistry({ shopRegistryUrl }: Config): ShopRegistry {
  return {
    async fetchShops() {
      if (!shopRegistryUrl) throw new RegistryError('unreachable');
      return parseRegistryReply(await downloadReply(shopRegistryUrl));
    },
  };
}
