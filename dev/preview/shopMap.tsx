import type { ReactElement } from 'react';

import type { Config } from '@/services/config';
import type { ShopMapViewProps } from '@/services/shopMap';

import type { FakeShopMap } from '../fakes/shopMap';
import { PreviewMap } from './map/PreviewMap';

export function createPreviewShopMap({ mapboxToken }: Config): FakeShopMap {
  function View(props: ShopMapViewProps): ReactElement | null {
    return mapboxToken && !shopMap.isFailing ? <PreviewMap {...props} /> : null;
  }

  const shopMap: FakeShopMap = { View, isFailing: false };
  return shopMap;
}
