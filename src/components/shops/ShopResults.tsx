import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/appContext';
import { useLocateOnFocus } from '@/hooks/useRiderLocation';
import type { RegistryState } from '@/hooks/useShopRegistry';
import type { ShopView } from '@/hooks/useShopView';
import { computeDistanceM } from '@/logic/geo';
import { listNearestShops } from '@/logic/nearestShops';
import type { Shop } from '@/logic/shop';
import { selectOrigin, selectOriginMunicipality } from '@/stores/shopStore';

import { NoOrigin } from './NoOrigin';
import { ShopList } from './ShopList';
import { ShopMapPanel } from './ShopMapPanel';

type Props = { shops: readonly Shop[]; view: ShopView; registry: RegistryState };

/** The shops around the rider or the searched municipality, as a map or a list. */
export function ShopResults({ shops, view, registry }: Props): ReactElement {
  const shopStore = useStores().shops;
  const origin = useStore(shopStore, selectOrigin);
  const municipality = useStore(shopStore, selectOriginMunicipality);
  const selectedShopId = useStore(shopStore, (state) => state.selectedShopId);
  useLocateOnFocus();

  const nearestShops = useMemo(
    () => (origin ? listNearestShops(shops, origin) : []),
    [shops, origin],
  );
  const selectedShop = useMemo(() => {
    const shop = shops.find(({ id }) => id === selectedShopId);
    return shop && origin ? { shop, distanceM: computeDistanceM(origin, shop) } : null;
  }, [shops, selectedShopId, origin]);

  if (!origin) return <NoOrigin />;
  if (view.isMapShown) {
    return (
      <ShopMapPanel
        shops={shops}
        origin={origin}
        nearestShop={nearestShops[0] ?? null}
        selectedShop={selectedShop}
        onSelectShop={shopStore.selectShop}
        onTimeout={view.reportMapTimeout}
      />
    );
  }
  return (
    <ShopList
      // Another municipality starts the list again from its top.
      key={municipality?.code}
      nearestShops={nearestShops}
      municipality={municipality}
      selectedShopId={selectedShopId}
      mapIssue={view.mapIssue}
      onSelectShop={shopStore.selectShop}
      onRefresh={registry.refresh}
    />
  );
}
