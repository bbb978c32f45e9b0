import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { colors, radius } from '@/theme/tokens';

type Props = { value: number };

export function NumberBadge({ value }: Props): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="label" maxFontSizeMultiplier={1.3}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
});
