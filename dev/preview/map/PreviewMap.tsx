import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Supercluster from 'supercluster';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { toShopFeatures } from '@/logic/geoJson';
import { CLUSTERING, type ShopMapViewProps } from '@/services/shopMap';
import { mapMarkers } from '@/theme/shopMap';
import { spacing, touchTarget } from '@/theme/tokens';

import { Marker, RiderMarker } from './Marker';
import { createCamera, getBounds, panCamera, projectToView, zoomCamera } from './projection';
import { StreetPattern } from './StreetPattern';
import { useCamera } from './useCamera';

const { cluster, pin, selectedPin } = mapMarkers;

/** Stands in for Mapbox: fictional streets, with the pins in their true positions. */
export function PreviewMap({
  shops,
  center,
  riderPosition,
  selectedShop,
  coveredHeight,
  onSelectShop,
  onLoad,
}: ShopMapViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useCamera({ center, selectedShop, coveredHeight });
  useEffect(onLoad, [onLoad]);

  const shopNames = useMemo(() => new Map(shops.map(({ id, name }) => [id, name])), [shops]);
  const clusterIndex = useMemo(
    () => new Supercluster<{ shopId: string }>(CLUSTERING).load(toShopFeatures(shops).features),
    [shops],
  );
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .runOnJS(true)
          .onChange(({ changeX: x, changeY: y }) =>
            setCamera((current) => panCamera(current, { x, y })),
          ),
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange }) =>
            setCamera((current) => zoomCamera(current, Math.log2(scaleChange))),
          ),
      ),
    [setCamera],
  );

  const markers = clusterIndex
    .getClusters(getBounds(camera, size), Math.floor(camera.zoom))
    .map(({ geometry, properties }) => {
      const [lon = 0, lat = 0] = geometry.coordinates;
      const position = projectToView({ lat, lon }, camera, size);
      if ('shopId' in properties) {
        return (
          <Marker
            key={properties.shopId}
            position={position}
            appearance={pin}
            label={`Pin: ${shopNames.get(properties.shopId)}`}
            onPress={() => onSelectShop(properties.shopId)}
          >
            <Icon name="construct" size={pin.iconSize} color={pin.iconColor} />
          </Marker>
        );
      }
      const { cluster_id: clusterId, point_count_abbreviated: shopCount } = properties;
      return (
        <Marker
          key={clusterId}
          position={position}
          appearance={cluster}
          label={`Cluster: ${shopCount}`}
          onPress={() =>
            setCamera(createCamera({ lat, lon }, clusterIndex.getClusterExpansionZoom(clusterId)))
          }
        >
          <AppText variant="label">{shopCount}</AppText>
        </Marker>
      );
    });

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill}>
          <Pressable tabIndex={-1} accessible={false} onPress={() => onSelectShop(null)}>
            <StreetPattern camera={camera} size={size} />
          </Pressable>
          {riderPosition && <RiderMarker position={projectToView(riderPosition, camera, size)} />}
          {markers}
          {selectedShop && (
            <Marker
              position={projectToView(selectedShop, camera, size)}
              appearance={selectedPin}
              label={`Selected pin: ${selectedShop.name}`}
              onPress={() => onSelectShop(null)}
            >
              <Icon name="construct" size={selectedPin.iconSize} color={selectedPin.iconColor} />
            </Marker>
          )}
        </View>
      </GestureDetector>
      <AppText variant="caption" tone="secondary" style={styles.attribution}>
        Preview map
      </AppText>
      <View style={styles.zoomButtons}>
        <IconButton
          icon="add"
          accessibilityLabel="Zoom in"
          onPress={() => setCamera(zoomCamera(camera, 1))}
        />
        <IconButton
          icon="remove"
          accessibilityLabel="Zoom out"
          onPress={() => setCamera(zoomCamera(camera, -1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  attribution: { position: 'absolute', top: spacing.md, left: spacing.lg, pointerEvents: 'none' },
  // Below the app's own button, which is in the corner.
  zoomButtons: {
    position: 'absolute',
    top: spacing.md + touchTarget.regular + spacing.sm,
    right: spacing.lg,
    gap: spacing.xs,
  },
});
