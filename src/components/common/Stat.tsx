import type { ReactElement } from 'react';
import { type StyleProp, type TextStyle, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';

type Props = {
  value: string;
  label: string;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
  valueStyle?: StyleProp<TextStyle>;
};

/** A figure above its unit or name. */
export function Stat({ value, label, isCentered = false, style, valueStyle }: Props): ReactElement {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={style}>
      <AppText
        variant="figure"
        isCentered={isCentered}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={valueStyle}
      >
        {value}
      </AppText>
      <AppText variant="label" tone="secondary" isCentered={isCentered} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}
