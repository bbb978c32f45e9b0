import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Feature, Position } from 'geojson';
import { memo, type ReactElement, useMemo, useRef } from 'react';

import { toShopFeatures } from '@/logic/geoJson';
import type { Shop } from '@/logic/shop';
import { CLUSTERING } from '@/services/shopMap';
import { touchTarget } from '@/theme/tokens';

import { layerStyles } from './layerStyles';

const IS_CLUSTER = ['has', 'point_count'] as const;
const IS_SHOP = ['!', IS_CLUSTER] as const;
const HITBOX = { width: touchTarget.regular, height: touchTarget.regular };

type Props = {
  shops: readonly Shop[];
  onSelectShop(shopId: string): void;
  onExpandCluster(center: Position, zoomLevel: number): void;
};

/** Memoised, because `ShapeSource` serialises every feature on each render. */
export const ShopPins = memo(function ShopPins({
  shops,
  onSelectShop,
  onExpandCluster,
}: Props): ReactElement {
  const sourceRef = useRef<ShapeSource>(null);
  const shape = useMemo(() => toShopFeatures(shops), [shops]);

  async function pressFeature(feature: Feature | undefined): Promise<void> {
    if (feature?.geometry.type !== 'Point' || !sourceRef.current) return;
    if (feature.properties?.cluster) {
      const zoomLevel = await sourceRef.current
        .getClusterExpansionZoom(feature)
        // The call rejects when a refresh has replaced the cluster.
        .catch(() => CLUSTERING.maxZoom);
      onExpandCluster(feature.geometry.coordinates, zoomLevel);
    } else {
      onSelectShop(feature.properties?.shopId);
    }
  }

  return (
    <ShapeSource
      ref={sourceRef}
      id="shops"
      shape={shape}
      cluster
      clusterRadius={CLUSTERING.radius}
      clusterMaxZoomLevel={CLUSTERING.maxZoom}
      hitbox={HITBOX}
      onPress={({ features }) => pressFeature(features[0])}
    >
      <CircleLayer id="shop-cluster" filter={IS_CLUSTER} style={layerStyles.cluster} />
      <SymbolLayer id="shop-cluster-count" filter={IS_CLUSTER} style={layerStyles.clusterCount} />
      <CircleLayer id="shop-pin" filter={IS_SHOP} style={layerStyles.pin} />
      <SymbolLayer id="shop-pin-icon" filter={IS_SHOP} style={layerStyles.pinIcon} />
    </ShapeSource>
  );
});
