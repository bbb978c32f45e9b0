import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BikeChooser } from '@/components/bikes/BikeChooser';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useStores } from '@/hooks/appContext';
import { navigateToTab } from '@/hooks/navigation';
import type { Bike } from '@/logic/bike';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';

export function CheckBikeScreen(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const bikes = useStore(stores.bikes, (state) => state.records);
  if (bikes.length === 0) return <NotFoundScreen />;

  async function chooseBike(bike: Bike): Promise<void> {
    if (await stores.checks.draft.selectBike(bike.id)) navigateToTab('/check');
  }

  return (
    <Screen header={<ScreenHeader title={t('check.chooseBike')} />}>
      <BikeChooser bikes={bikes} onChoose={chooseBike} />
    </Screen>
  );
}
