import { type ComponentType, lazy, type ReactElement, Suspense } from 'react';

import type { Config } from '@/services/config';
import type { ShopMap, ShopMapViewProps } from '@/services/shopMap';

type MapboxModule = typeof import('./mapbox/createMapboxView');
type LazyComponent = { default: ComponentType<ShopMapViewProps> };

/** Never calls `onLoad`, so the screen falls back to its list. */
const UNAVAILABLE_MAP: LazyComponent = { default: () => null };

async function loadMap(accessToken: string | null): Promise<LazyComponent> {
  // Android crashes on creating a map without a token.
  if (!accessToken) return UNAVAILABLE_MAP;
  try {
    // Importing Mapbox starts its native module, so the import waits for the first map.
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run import()
    const { createMapboxView }: MapboxModule = require('./mapbox/createMapboxView');
    return { default: await createMapboxView(accessToken) };
  } catch {
    return UNAVAILABLE_MAP;
  }
}

export function createDeviceShopMap({ mapboxToken }: Config): ShopMap {
  const LazyMap = lazy(() => loadMap(mapboxToken));

  function View(props: ShopMapViewProps): ReactElement {
    return (
      <Suspense>
        <LazyMap {...props} />
      </Suspense>
    );
  }

  return { View };
}
