import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SurfaceContext } from '@/hooks/useToneColor';
import { colors, radius, spacing } from '@/theme/tokens';

import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  variant?: 'plain' | 'sunken' | 'pastel' | 'white';
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  /** Replaces the content of a pressable card for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  variant = 'plain',
  onPress,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const cardStyle = [styles.card, styles[variant], style];
  return (
    <SurfaceContext value={variant === 'pastel' || variant === 'white' ? 'light' : 'dark'}>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={cardStyle}>{children}</View>
      )}
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.md },
  plain: { backgroundColor: colors.card },
  sunken: { backgroundColor: colors.sunken },
  pastel: { backgroundColor: colors.pastel, borderWidth: 2, borderColor: colors.pastelBorder },
  white: { backgroundColor: colors.white },
});
