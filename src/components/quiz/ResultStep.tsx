import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { ContentDateNote } from '@/components/rules/ContentDateNote';
import { navigateBack } from '@/hooks/navigation';
import { useQuizProgress } from '@/hooks/useQuizProgress';
import type { QuizScope } from '@/logic/quizDraw';
import { getMissedQuestions } from '@/logic/quizRound';
import type { QuizRoundState } from '@/stores/quizRoundStore';
import { spacing } from '@/theme/tokens';

import { MissedQuestionCard } from './MissedQuestionCard';
import { ScoreCard } from './ScoreCard';

type Props = QuizRoundState & { scope: QuizScope; onRetry(): void; onSave(): void };

export function ResultStep({
  round,
  previousBestScore,
  hasSaveFailed,
  scope,
  onRetry,
  onSave,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { mistakeCount } = useQuizProgress();
  const missedQuestions = getMissedQuestions(round);
  const canRetry = scope !== 'mistakes' || mistakeCount > 0;

  return (
    <Screen
      header={<ScreenHeader title={t('quiz.result.title')} />}
      footer={
        <View style={styles.actions}>
          <Button
            label={t('quiz.result.done')}
            variant={canRetry ? 'soft' : 'primary'}
            onPress={navigateBack}
            style={styles.action}
          />
          {canRetry && (
            <Button
              icon="refresh"
              label={t('quiz.result.retry')}
              onPress={onRetry}
              style={styles.action}
            />
          )}
        </View>
      }
    >
      {hasSaveFailed && (
        <Banner title={t('quiz.result.unsavedTitle')} message={t('quiz.result.unsavedMessage')}>
          <Button label={t('common.save')} variant="white" onPress={onSave} />
        </Banner>
      )}
      <ScoreCard round={round} previousBestScore={previousBestScore} />
      {missedQuestions.length > 0 && (
        <Section title={t('quiz.result.missed')}>
          {missedQuestions.map((question) => (
            <MissedQuestionCard key={question.id} question={question} />
          ))}
        </Section>
      )}
      <ContentDateNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
