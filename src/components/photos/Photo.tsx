import { Image } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { useServices } from '@/hooks/appContext';
import { colors } from '@/theme/tokens';

type Props = { name: string; style: StyleProp<ViewStyle> };

/** A stored photo, over an icon that shows while it loads or if its file is missing. Decorative. */
export function Photo({ name, style }: Props): ReactElement {
  const { photos } = useServices();
  const uri = useMemo(() => photos.getUri(name), [photos, name]);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name="image-outline" size={28} color={colors.placeholder} />
      <Image alt="" source={{ uri }} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
});
