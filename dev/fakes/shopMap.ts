import { createElement, type ReactElement, useEffect } from 'react';

import type { ShopMap, ShopMapViewProps } from '@/services/shopMap';

export type FakeShopMap = ShopMap & {
  /** While true, a map that mounts never finishes loading. */
  isFailing: boolean;
};

/** Draws each shop as a button named "Pin: NAME", and exposes its props under `shop-map`. */
export function createFakeShopMap(): FakeShopMap {
  function View(props: ShopMapViewProps): ReactElement {
    const { shops, onSelectShop, onLoad } = props;
    useEffect(() => {
      if (!shopMap.isFailing) onLoad();
    }, [onLoad]);

    const pins = shops.map(({ id, name }) =>
      createElement('View', {
        key: id,
        accessible: true,
        role: 'button',
        'aria-label': `Pin: ${name}`,
        onPress: () => onSelectShop(id),
      }),
    );
    return createElement('View', { testID: 'shop-map', ...props }, pins);
  }

  const shopMap: FakeShopMap = { View, isFailing: false };
  return shopMap;
}
