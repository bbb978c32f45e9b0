import { type ReactElement, use } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SurfaceContext } from '@/hooks/useToneColor';
import { colors, radius, spacing, touchTarget } from '@/theme/tokens';
import { type Surface, toneColors } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant =
  'primary' | 'soft' | 'outline' | 'text' | 'dangerText' | 'danger' | 'white' | 'whiteOutline';

type Props = {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  variant?: Variant;
  icon?: IconName;
  isLarge?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

type Palette = { color: string; backgroundColor?: string; borderColor?: string };

function getPalette(variant: Variant, surface: Surface): Palette {
  const tones = toneColors[surface];
  const palettes: Record<Variant, Palette> = {
    primary: { color: colors.white, backgroundColor: colors.primary },
    soft: {
      color: tones.default,
      backgroundColor: surface === 'dark' ? colors.border : colors.pastelTrack,
    },
    outline: { color: tones.accent, borderColor: tones.accent },
    text: { color: tones.accent },
    dangerText: { color: tones.danger },
    danger: { color: colors.white, backgroundColor: colors.danger },
    white: { color: colors.rideBackground, backgroundColor: colors.white },
    whiteOutline: { color: colors.white, borderColor: colors.white },
  };
  return palettes[variant];
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isLarge = false,
  isDisabled = false,
  isLoading = false,
  style,
}: Props): ReactElement {
  const { color, ...surfaceStyle } = getPalette(variant, use(SurfaceContext));
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isLarge && styles.large, surfaceStyle, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && <Icon name={icon} size={isLarge ? 24 : 20} color={color} />}
      <AppText
        variant={isLarge ? 'title' : 'bodyStrong'}
        isCentered
        maxFontSizeMultiplier={1.6}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget.regular + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  large: { minHeight: touchTarget.large },
  label: { flexShrink: 1 },
});
