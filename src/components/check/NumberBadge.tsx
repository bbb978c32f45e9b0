import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { colors, radius } from '@/theme/tokens';

export const BADGE_SIZE = 28;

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
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
});
