import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { spacing } from '@/theme/tokens';

type Props = { label: string; swatchStyle: ViewStyle };

export function LegendItem({ label, swatchStyle }: Props): ReactElement {
  return (
    <View style={styles.item}>
      <View style={swatchStyle} />
      <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});
