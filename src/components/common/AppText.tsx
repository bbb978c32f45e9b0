import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useToneColor } from '@/hooks/useToneColor';
import { typography } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';

type Props = TextProps & {
  variant?: keyof typeof typography;
  tone?: Tone;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  tone = 'default',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  const color = useToneColor(tone);
  return (
    <Text
      lineBreakStrategyIOS="standard"
      style={[typography[variant], { color }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
