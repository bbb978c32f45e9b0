import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radius } from '@/theme/tokens';

const PULSE_DURATION_MS = 1000;

type Props = { startScale: number };

/** A circle that repeatedly grows to its parent's size and fades. Reduce Motion hides it. */
export function PulseRing({ startScale }: Props): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);

  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [startScale, 1]) }],
  }));

  return <Animated.View style={[StyleSheet.absoluteFill, styles.ring, pulseStyle]} />;
}

const styles = StyleSheet.create({
  ring: { borderRadius: radius.pill, backgroundColor: colors.white },
});
