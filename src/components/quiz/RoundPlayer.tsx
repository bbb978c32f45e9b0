import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { DoubleTapGuard } from '@/components/common/DoubleTapGuard';
import { useServices, useStores } from '@/hooks/appContext';
import type { QuizScope } from '@/logic/quizDraw';
import { isRoundComplete } from '@/logic/quizRound';
import { createQuizRoundStore } from '@/stores/quizRoundStore';

import { NoMistakes } from './NoMistakes';
import { QuestionStep } from './QuestionStep';
import { ResultStep } from './ResultStep';

type Props = { scope: QuizScope };

/** Runs a round from its first question to its result. */
export function RoundPlayer({ scope }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { dialogs, quiz } = useStores();
  const [roundStore] = useState(() => createQuizRoundStore(scope, quiz, services));
  const state = useStore(roundStore);
  const { round } = state;
  const question = round.questions[round.questionIndex];

  usePreventRemove(!isRoundComplete(round), async ({ data }) => {
    const shouldLeave = await dialogs.confirm({
      title: t('quiz.leave.title'),
      message: t('quiz.leave.message'),
      confirmLabel: t('quiz.leave.confirm'),
      cancelLabel: t('quiz.leave.cancel'),
      isDestructive: true,
    });
    if (shouldLeave) navigation.dispatch(data.action);
  });

  if (round.questions.length === 0) return <NoMistakes />;
  return (
    <DoubleTapGuard
      stepKey={`${round.id}/${round.questionIndex}/${round.selectedIndexes.length}`}
      style={styles.fill}
    >
      {question ? (
        <QuestionStep
          round={round}
          question={question}
          onAnswer={roundStore.answer}
          onNext={roundStore.advance}
        />
      ) : (
        <ResultStep
          {...state}
          scope={scope}
          onRetry={roundStore.restart}
          onSave={roundStore.saveResult}
        />
      )}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
