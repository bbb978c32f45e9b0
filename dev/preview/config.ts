import type { Config } from '@/services/config';

import { DEV_SERVER_URL } from '../server/address';

export function createPreviewConfig(): Config {
  // An exported preview is served by the dev server itself, on a free port.
  const serverUrl = __DEV__ ? DEV_SERVER_URL : window.location.origin;
  return {
    mapboxToken: 'preview',
    shopRegistryUrl: `${serverUrl}/registry/shops`,
    videoBaseUrl: `${serverUrl}/media`,
    insuranceApplicationUrl: `${serverUrl}/sample-insurance`,
  };
}
