import type { Feature, FeatureCollection, Point } from 'geojson';

import type { Coordinates } from './geo';
import type { Shop } from './shop';

export function toPointFeature<Properties>(
  { lat, lon }: Coordinates,
  properties: Properties,
): Feature<Point, Properties> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

/** Carries only each shop's ID, because the whole collection is serialised for the native map. */
export function toShopFeatures(
  shops: readonly Shop[],
): FeatureCollection<Point, { shopId: string }> {
  return {
    type: 'FeatureCollection',
    features: shops.map((shop) => toPointFeature(shop, { shopId: shop.id })),
  };
}
