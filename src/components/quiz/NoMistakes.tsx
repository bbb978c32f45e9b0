import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';

export function NoMistakes(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('quiz.mistakes.title')} />}>
      <EmptyState
        pose="cheering"
        title={t('quiz.mistakes.emptyTitle')}
        message={t('quiz.mistakes.emptyMessage')}
      >
        <Button label={t('quiz.start')} onPress={() => router.replace('/quiz/all')} />
      </EmptyState>
    </Screen>
  );
}
