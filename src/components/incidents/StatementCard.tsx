import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useLanguage } from '@/hooks/useLanguage';
import type { Incident } from '@/logic/incident';
import { spacing } from '@/theme/tokens';

import { composeStatement } from './composeStatement';

type Props = { incident: Incident };

/** The Japanese statement, with each sentence translated for a rider who uses English. */
export function StatementCard({ incident }: Props): ReactElement {
  const { i18n } = useTranslation();
  const translations = useLanguage() === 'en' ? composeStatement(incident, i18n, 'en') : [];
  return (
    <Card variant="white" style={styles.card}>
      {composeStatement(incident, i18n, 'ja').map((sentence, index) => (
        <View key={sentence}>
          <AppText accessibilityLanguage="ja" variant="title">
            {sentence}
          </AppText>
          {translations[index] ? <AppText tone="secondary">{translations[index]}</AppText> : null}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
