import {
  Camera,
  CircleLayer,
  Images,
  MapView,
  ShapeSource,
  StyleURL,
  SymbolLayer,
} from '@rnmapbox/maps';
import type { FeatureCollection, Position } from 'geojson';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { type ImageURISource, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinates } from '@/logic/geo';
import { toPointFeature } from '@/logic/geoJson';
import { DEFAULT_ZOOM, type ShopMapViewProps } from '@/services/shopMap';

import { layerStyles } from './layerStyles';
import { ShopPins } from './ShopPins';

const CAMERA_DURATION_MS = 400;
const NO_PADDING = { paddingTop: 0, paddingRight: 0, paddingBottom: 0, paddingLeft: 0 };
// Mapbox's terms require both to stay visible, and the shop card covers the bottom of the map.
const LOGO_POSITION = { top: 12, left: 12 };
const ATTRIBUTION_POSITION = { top: 12, left: 104 };

type Props = ShopMapViewProps & { images: Record<string, ImageURISource> };

/** An absent marker is an empty collection, so that its layers keep their drawing order. */
function toMarkerShape(coordinates: Coordinates | null): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: coordinates ? [toPointFeature(coordinates, {})] : [],
  };
}

export function MapboxView({
  shops,
  center,
  riderPosition,
  selectedShop,
  coveredHeight,
  language,
  images,
  onSelectShop,
  onLoad,
}: Props): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const animationDuration = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  const [initialCamera] = useState({
    centerCoordinate: [center.lon, center.lat],
    zoomLevel: DEFAULT_ZOOM,
  });

  const moveCamera = useCallback(
    (centerCoordinate: Position, zoomLevel: number) =>
      cameraRef.current?.setCamera({
        centerCoordinate,
        zoomLevel,
        padding: NO_PADDING,
        animationDuration,
      }),
    [animationDuration],
  );

  useEffect(() => moveCamera([center.lon, center.lat], DEFAULT_ZOOM), [center, moveCamera]);

  useEffect(() => {
    if (!selectedShop) return;
    cameraRef.current?.setCamera({
      centerCoordinate: [selectedShop.lon, selectedShop.lat],
      padding: { ...NO_PADDING, paddingBottom: coveredHeight },
      animationDuration,
    });
  }, [selectedShop, coveredHeight, animationDuration]);

  return (
    <MapView
      style={styles.map}
      styleURL={StyleURL.Dark}
      localizeLabels={{ locale: language }}
      logoPosition={LOGO_POSITION}
      attributionPosition={ATTRIBUTION_POSITION}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onDidFinishLoadingMap={onLoad}
      onPress={() => onSelectShop(null)}
    >
      <Camera ref={cameraRef} defaultSettings={initialCamera} />
      <Images images={images} />
      <ShapeSource id="rider" shape={toMarkerShape(riderPosition)}>
        <CircleLayer id="rider-halo" style={layerStyles.riderHalo} />
        <CircleLayer id="rider-dot" style={layerStyles.rider} />
      </ShapeSource>
      <ShopPins shops={shops} onSelectShop={onSelectShop} onExpandCluster={moveCamera} />
      <ShapeSource id="selected-shop" shape={toMarkerShape(selectedShop)}>
        <CircleLayer id="selected-pin" style={layerStyles.selectedPin} />
        <SymbolLayer id="selected-pin-icon" style={layerStyles.selectedPinIcon} />
      </ShapeSource>
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
