import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, touchTarget } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const PALETTES = {
  plain: { backgroundColor: colors.card, color: colors.text },
  raised: { backgroundColor: colors.border, color: colors.text },
  accent: { backgroundColor: colors.accent, color: colors.pastelText },
} as const;

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: keyof typeof PALETTES;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: Props): ReactElement {
  const { backgroundColor, color } = PALETTES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTarget.regular,
    height: touchTarget.regular,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
