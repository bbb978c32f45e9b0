import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { mapMarkers } from '@/theme/shopMap';
import { radius, touchTarget } from '@/theme/tokens';

import type { Point } from './projection';

const { rider, stroke } = mapMarkers;
const SIZE = touchTarget.regular;

type CircleProps = { appearance: { radius: number; fill: string }; children?: ReactNode };

function Circle({ appearance, children }: CircleProps): ReactElement {
  const diameter = 2 * (appearance.radius + stroke.width);
  const style = { width: diameter, height: diameter, backgroundColor: appearance.fill };
  return <View style={[styles.circle, style]}>{children}</View>;
}

function getOffsetStyle({ x, y }: Point): { left: number; top: number } {
  return { left: x - SIZE / 2, top: y - SIZE / 2 };
}

type MarkerProps = CircleProps & { position: Point; label: string; onPress(): void };

/** A pin or a cluster, centred on `position`. */
export function Marker({ position, label, onPress, ...circleProps }: MarkerProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.marker, getOffsetStyle(position)]}
    >
      <Circle {...circleProps} />
    </Touchable>
  );
}

export function RiderMarker({ position }: { position: Point }): ReactElement {
  return (
    <View style={[styles.marker, styles.rider, getOffsetStyle(position)]}>
      <View style={styles.halo} />
      <Circle appearance={rider} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: stroke.width,
    borderColor: stroke.color,
  },
  rider: { pointerEvents: 'none' },
  halo: {
    position: 'absolute',
    width: 2 * rider.haloRadius,
    height: 2 * rider.haloRadius,
    borderRadius: radius.pill,
    backgroundColor: rider.fill,
    opacity: rider.haloOpacity,
  },
});
