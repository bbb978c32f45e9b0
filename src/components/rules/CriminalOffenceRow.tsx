import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLanguage } from '@/hooks/useLanguage';
import type { CriminalOffence } from '@/logic/rules';
import { spacing } from '@/theme/tokens';

type Props = { offence: CriminalOffence };

export function CriminalOffenceRow({ offence }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, detail, maxPrisonYears, maxFineYen, source } = offence;
  return (
    <View accessible style={styles.row}>
      <AppText variant="bodyStrong">{title[language]}</AppText>
      <AppText tone="caution">
        {t('quiz.rules.penalty', {
          count: maxPrisonYears,
          yen: maxFineYen,
          tenThousandYen: maxFineYen / 10_000,
        })}
      </AppText>
      <AppText variant="caption">{detail[language]}</AppText>
      <AppText variant="caption" tone="secondary">
        {source[language]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
});
