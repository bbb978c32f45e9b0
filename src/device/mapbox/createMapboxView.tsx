import { Ionicons } from '@react-native-vector-icons/ionicons';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { ComponentType, ReactElement } from 'react';

import type { ShopMapViewProps } from '@/services/shopMap';
import { mapMarkers } from '@/theme/shopMap';

import { MapboxView } from './MapboxView';

/** Configures Mapbox, and returns the map view. */
export async function createMapboxView(
  accessToken: string,
): Promise<ComponentType<ShopMapViewProps>> {
  await setAccessToken(accessToken);
  // On Android this creates a map, so it must follow the token.
  setTelemetryEnabled(false);

  const { pin, selectedPin } = mapMarkers;
  const images = {
    pin: await Ionicons.getImageSource('construct', pin.iconSize, pin.iconColor),
    selectedPin: await Ionicons.getImageSource(
      'construct',
      selectedPin.iconSize,
      selectedPin.iconColor,
    ),
  };

  return function ConfiguredMapboxView(props: ShopMapViewProps): ReactElement {
    return <MapboxView {...props} images={images} />;
  };
}
