import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

type Props = { name: IconName; size?: number; backgroundColor?: string; color?: string };

export function RoundIcon({
  name,
  size = 40,
  backgroundColor = colors.primary,
  color = colors.white,
}: Props): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
