import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmFrame } from '@/components/alarm/AlarmFrame';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AlarmFrame>
      <Screen>
        <EmptyState
          pose="worried"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </Screen>
    </AlarmFrame>
  );
}
