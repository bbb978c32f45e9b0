import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PeriodTotalsCard } from '@/components/history/PeriodTotalsCard';
import { RideCapNotice } from '@/components/history/RideCapNotice';
import { RideList } from '@/components/history/RideList';
import { useStores } from '@/hooks/appContext';
import { navigateToTab } from '@/hooks/navigation';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const rides = useStore(useStores().rideHistory, (state) => state.rides);
  const header = <ScreenHeader title={t('history.title')} />;

  if (rides.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState title={t('history.empty.title')} message={t('history.empty.message')}>
          <Button label={t('history.empty.action')} onPress={() => navigateToTab('/')} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <RideList rides={rides}>
        <RideCapNotice />
        <PeriodTotalsCard rides={rides} />
      </RideList>
    </Screen>
  );
}
