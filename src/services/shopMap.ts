import type { ComponentType } from 'react';

import type { Coordinates } from '@/logic/geo';
import type { Language } from '@/logic/language';
import type { Shop } from '@/logic/shop';

/** The zoom level at `center`, which shows about 3 km across a phone. */
export const DEFAULT_ZOOM = 13;

/** Pins closer than `radius` points merge into one, up to zoom level `maxZoom`. */
export const CLUSTERING = { radius: 48, maxZoom: 15 };

export type ShopMapViewProps = {
  shops: readonly Shop[];
  /** The camera moves here whenever this is a new object. */
  center: Coordinates;
  riderPosition: Coordinates | null;
  /** The camera pans to centre this shop above `coveredHeight`. */
  selectedShop: Shop | null;
  /** The height, in points, that the shop card covers at the bottom of the map. */
  coveredHeight: number;
  /** The language of the map's labels. */
  language: Language;
  /** Called with null for a tap beside the pins. Must be stable: a change redraws every pin. */
  onSelectShop(shopId: string | null): void;
  /** A map that cannot load never calls this, and reports no error. */
  onLoad(): void;
};

export type ShopMap = {
  /** Fills its parent. Draws nothing without `Config.mapboxToken`. */
  View: ComponentType<ShopMapViewProps>;
};
