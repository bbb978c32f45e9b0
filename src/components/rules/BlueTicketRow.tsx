import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLanguage } from '@/hooks/useLanguage';
import type { BlueTicket } from '@/logic/rules';
import { spacing } from '@/theme/tokens';

type Props = { ticket: BlueTicket };

export function BlueTicketRow({ ticket }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, officialName, amountYen, maxAmountYen, source } = ticket;
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title[language]}
        </AppText>
        <AppText variant="heading" tone="accent" maxFontSizeMultiplier={1.4} style={styles.amount}>
          {maxAmountYen
            ? t('quiz.rules.amountRange', { min: amountYen, max: maxAmountYen })
            : t('quiz.rules.amount', { yen: amountYen })}
        </AppText>
      </View>
      <View style={styles.references}>
        <AppText variant="caption" tone="secondary">
          {officialName}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {source[language]}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
  amount: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  references: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
