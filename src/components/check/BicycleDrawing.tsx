import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { BikePart } from '@/logic/check';
import { bicyclePalettes, type Highlight, sceneryColors } from '@/theme/bicycleColors';
import { radius } from '@/theme/tokens';

import { BicycleScenery } from './BicycleScenery';
import { BICYCLE_SHAPES, PART_MARKERS, type Shape, VIEW_BOX } from './bicycleShapes';

export type PartHighlights = Partial<Record<BikePart, Highlight>>;

type Props = {
  highlights: PartHighlights;
  /** The parts to draw rings around. */
  markedParts?: readonly BikePart[];
  /** Without a label the drawing is decorative. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

type ShapeProps = { shape: Shape; color: string };

// Memoised because each keystroke in a note renders the drawing again.
const ShapePath = memo(function ShapePath({ shape, color }: ShapeProps): ReactElement {
  const { path, width, opacity } = shape;
  if (!width) return <Path d={path} fill={color} opacity={opacity} />;
  return <Path d={path} fill="none" stroke={color} strokeWidth={width} opacity={opacity} />;
});

export function BicycleDrawing({
  highlights,
  markedParts = [],
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const getColors = (part: BikePart): typeof bicyclePalettes.plain =>
    bicyclePalettes[highlights[part] ?? 'plain'];

  return (
    <View
      role="img"
      accessible={Boolean(accessibilityLabel)}
      aria-hidden={!accessibilityLabel}
      aria-label={accessibilityLabel}
      style={[styles.frame, style]}
    >
      <LinearGradient colors={[sceneryColors.skyTop, sceneryColors.skyBottom]} style={styles.sky}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${VIEW_BOX.x} ${VIEW_BOX.y} ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        >
          <BicycleScenery />
          {markedParts.map((part) => (
            <G key={part} fill={getColors(part).main} stroke={getColors(part).main}>
              {PART_MARKERS[part]?.map((marker) => (
                <Circle
                  key={marker.x}
                  cx={marker.x}
                  cy={marker.y}
                  r={marker.radius}
                  fillOpacity={0.16}
                  strokeOpacity={0.7}
                  strokeWidth={1.5}
                />
              ))}
            </G>
          ))}
          <G strokeLinecap="round" strokeLinejoin="round">
            {BICYCLE_SHAPES.map((shape, index) => (
              <ShapePath key={index} shape={shape} color={getColors(shape.part)[shape.shade]} />
            ))}
          </G>
        </Svg>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
    overflow: 'hidden',
    borderRadius: radius.md,
  },
  sky: { flex: 1 },
});
