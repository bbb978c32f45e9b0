import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLanguage } from '@/hooks/useLanguage';
import type { Rule } from '@/logic/rules';
import { colors, radius, spacing } from '@/theme/tokens';

type Props = { rule: Rule; number: number };

export function RuleRow({ rule, number }: Props): ReactElement {
  const language = useLanguage();
  return (
    <View accessible style={styles.row}>
      <View style={styles.badge}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.2} style={styles.number}>
          {number}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{rule.title[language]}</AppText>
        <AppText variant="caption" tone="secondary">
          {rule.detail[language]}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  badge: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  number: { color: colors.white },
  text: { flex: 1, gap: 2, paddingTop: spacing.xs },
});
