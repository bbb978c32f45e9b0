import { computeDistanceM, type Coordinates } from './geo';
import type { Shop } from './shop';

export const MAX_LISTED_SHOP_COUNT = 100;

export type NearbyShop = { shop: Shop; distanceM: number };

const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Returns a value that grows with the great-circle distance. It is several times cheaper than
 * `computeDistanceM`, which matters for every shop in the country.
 */
function computeHaversine(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  return (
    Math.sin((toLat - fromLat) / 2) ** 2 +
    Math.cos(fromLat) * Math.cos(toLat) * Math.sin(lonDelta / 2) ** 2
  );
}

/** Returns the `MAX_LISTED_SHOP_COUNT` shops that are nearest to `origin`, nearest first. */
export function listNearestShops(shops: readonly Shop[], origin: Coordinates): NearbyShop[] {
  const haversines = shops.map((shop) => computeHaversine(origin, shop));
  const threshold = Float64Array.from(haversines).sort()[MAX_LISTED_SHOP_COUNT - 1] ?? Infinity;

  return shops
    .filter((_shop, index) => (haversines[index] ?? Infinity) <= threshold)
    .map((shop) => ({ shop, distanceM: computeDistanceM(origin, shop) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_LISTED_SHOP_COUNT);
}
