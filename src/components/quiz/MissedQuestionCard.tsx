import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useLanguage } from '@/hooks/useLanguage';
import type { QuizQuestion } from '@/logic/quizQuestion';

import { Explanation } from './Explanation';
import { Illustration } from './illustrations/Illustration';

type Props = { question: QuizQuestion };

export function MissedQuestionCard({ question }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card>
      <AppText variant="bodyStrong">{question.text[language]}</AppText>
      {question.illustration && <Illustration id={question.illustration} />}
      <AppText variant="bodyStrong" tone="ok">
        {t('quiz.result.answer', { answer: question.options[question.answerIndex]?.[language] })}
      </AppText>
      <Explanation question={question} />
    </Card>
  );
}
