import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useToneColor } from '@/hooks/useToneColor';
import { restrictLineBreaks } from '@/i18n/phraseBreaks';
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
  children,
  ...textProps
}: Props): ReactElement {
  const color = useToneColor(tone);
  // Selectable text stays as it is, because a copy of it would include the word joiners.
  const isWrappedByPhrase = typeof children === 'string' && !textProps.selectable;
  return (
    <Text
      lineBreakStrategyIOS="standard"
      style={[typography[variant], { color }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    >
      {isWrappedByPhrase ? restrictLineBreaks(children) : children}
    </Text>
  );
}
