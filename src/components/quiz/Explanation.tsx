import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { useLanguage } from '@/hooks/useLanguage';
import type { QuizQuestion } from '@/logic/quizQuestion';

type Props = { question: QuizQuestion };

export function Explanation({ question }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const sources = question.sources
    .map((source) => source[language])
    .join(t('quiz.sourceSeparator'));
  return (
    <>
      <AppText>{question.explanation[language]}</AppText>
      <AppText variant="caption" tone="secondary">
        {t('quiz.source', { sources })}
      </AppText>
    </>
  );
}
