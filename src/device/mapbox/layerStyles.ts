import type { CircleLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';

import { mapMarkers } from '@/theme/shopMap';

const { cluster, pin, rider, selectedPin, stroke } = mapMarkers;

function createCircleStyle(marker: { radius: number; fill: string }): CircleLayerStyle {
  return {
    circleRadius: marker.radius,
    circleColor: marker.fill,
    circleStrokeWidth: stroke.width,
    circleStrokeColor: stroke.color,
  };
}

/** `iconImage` names an image that `createMapboxView` provides. */
export const layerStyles = {
  pin: createCircleStyle(pin),
  pinIcon: { iconImage: 'pin', iconAllowOverlap: true } satisfies SymbolLayerStyle,
  selectedPin: createCircleStyle(selectedPin),
  selectedPinIcon: { iconImage: 'selectedPin', iconAllowOverlap: true } satisfies SymbolLayerStyle,
  cluster: createCircleStyle(cluster),
  clusterCount: {
    textField: ['get', 'point_count_abbreviated'],
    textSize: cluster.textSize,
    textColor: cluster.textColor,
    textAllowOverlap: true,
  } satisfies SymbolLayerStyle,
  rider: createCircleStyle(rider),
  riderHalo: {
    circleRadius: rider.haloRadius,
    circleColor: rider.fill,
    circleOpacity: rider.haloOpacity,
  } satisfies CircleLayerStyle,
};
