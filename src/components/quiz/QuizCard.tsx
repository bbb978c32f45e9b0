import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Mascot } from '@/components/common/Mascot';
import { StatusPill } from '@/components/common/StatusPill';
import { useStores } from '@/hooks/appContext';
import { getBestScore, ROUND_QUESTION_COUNT } from '@/logic/quiz';
import { spacing } from '@/theme/tokens';

/** The entry to the quiz, with the best score. */
export function QuizCard(): ReactElement {
  const { t } = useTranslation();
  const bestScore = useStore(useStores().quiz, ({ records }) => getBestScore(records));
  const total = ROUND_QUESTION_COUNT;

  return (
    <Card variant="pastel" onPress={() => router.navigate('/quiz')} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="title" maxFontSizeMultiplier={1.5}>
          {t('quiz.title')}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {t('quiz.card.summary', { total })}
        </AppText>
        {bestScore !== null && (
          <StatusPill
            icon="trophy"
            tone="caution"
            label={t('quiz.bestScore', { score: bestScore, total })}
          />
        )}
        <View style={styles.action}>
          <AppText variant="bodyStrong" tone="accent" style={styles.actionLabel}>
            {t('quiz.card.action')}
          </AppText>
          <Icon name="arrow-forward-circle" size={22} tone="accent" />
        </View>
      </View>
      <Mascot pose={bestScore === total ? 'cheering' : 'thinking'} size={100} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.xs },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  actionLabel: { flexShrink: 1 },
});
