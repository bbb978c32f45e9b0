import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { CallButtons } from '@/components/incidents/CallButtons';
import { useStores } from '@/hooks/appContext';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';

export function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const incident = useStore(useStores().incidents, ({ records }) =>
    records.find((record) => record.id === id),
  );
  if (!incident) return <NotFoundScreen />;
  return (
    <Screen header={<ScreenHeader title={t(`incidents.guideTitle.${incident.kind}`)} />}>
      <CallButtons services={['ambulance', 'police']} />
    </Screen>
  );
}
