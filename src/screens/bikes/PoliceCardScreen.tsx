import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BikePhotoSections } from '@/components/bikes/BikePhotoSections';
import { CallInsurerButton } from '@/components/bikes/CallInsurerButton';
import { PoliceCard } from '@/components/bikes/PoliceCard';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useRouteBike } from '@/hooks/useRouteBike';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';

export function PoliceCardScreen(): ReactElement {
  const { t } = useTranslation();
  const bike = useRouteBike();
  useKeepAwake('policeCard');
  if (!bike) return <NotFoundScreen />;

  const { claimsPhone } = bike.insurance;
  return (
    <Screen
      header={<ScreenHeader title={t('bikes.policeCard.title')} />}
      footer={claimsPhone ? <CallInsurerButton claimsPhone={claimsPhone} /> : null}
    >
      <PoliceCard bike={bike} />
      <BikePhotoSections bike={bike} isBilingual />
    </Screen>
  );
}
