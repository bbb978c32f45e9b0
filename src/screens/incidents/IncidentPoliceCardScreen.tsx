import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallInsurerButton } from '@/components/bikes/CallInsurerButton';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { IncidentBike } from '@/components/incidents/IncidentBike';
import { StatementCard } from '@/components/incidents/StatementCard';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useRouteIncident } from '@/hooks/useRouteIncident';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';

export function IncidentPoliceCardScreen(): ReactElement {
  const { t } = useTranslation();
  const incident = useRouteIncident();
  useKeepAwake('incidentPoliceCard');
  if (!incident) return <NotFoundScreen />;

  const claimsPhone = incident.bike?.insurance.claimsPhone;
  return (
    <Screen
      header={
        <ScreenHeader title={t('bikes.policeCard.title')}>
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('incidents.record.editDetails')}
            onPress={() => router.navigate(`/incidents/${incident.id}/details`)}
          />
        </ScreenHeader>
      }
      footer={claimsPhone ? <CallInsurerButton claimsPhone={claimsPhone} /> : null}
    >
      <StatementCard incident={incident} />
      <IncidentBike incident={incident} />
    </Screen>
  );
}
