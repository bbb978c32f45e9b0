import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { navigateToTab } from '@/hooks/navigation';

/** Shown for an unknown route, and for a route to a deleted record. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        pose="thinking"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.notFound.action')} onPress={() => navigateToTab('/')} />
      </EmptyState>
    </Screen>
  );
}
