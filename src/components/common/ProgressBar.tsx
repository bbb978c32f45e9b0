import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SurfaceContext } from '@/hooks/useToneColor';
import { colors, radius } from '@/theme/tokens';

const PALETTES = {
  dark: { track: colors.border, fill: colors.accent },
  light: { track: colors.pastelTrack, fill: colors.primary },
} as const;

type Props = { value: number; max: number; accessibilityLabel: string };

export function ProgressBar({ value, max, accessibilityLabel }: Props): ReactElement {
  const palette = PALETTES[use(SurfaceContext)];
  const percent = max > 0 ? (100 * value) / max : 0;
  // Reanimated skips the animation when Reduce Motion is on.
  const fillStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percent}%`, { duration: 200 }) }),
    [percent],
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: palette.track }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: palette.fill }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, overflow: 'hidden', borderRadius: radius.pill },
  fill: { height: '100%', borderRadius: radius.pill },
});
