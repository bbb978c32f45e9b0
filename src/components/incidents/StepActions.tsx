import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { useLinks } from '@/hooks/useLinks';
import { EMERGENCY_NUMBERS } from '@/logic/emergencyNumbers';
import type { StepAction } from '@/logic/guide';
import type { Incident } from '@/logic/incident';

const ICONS: Record<StepAction, IconName> = {
  openDetails: 'create',
  openPoliceCard: 'id-card',
  callPoliceAdvice: 'call',
  callInsurer: 'call',
};

type Props = { incident: Incident; actions: readonly StepAction[] };

export function StepActions({ incident, actions }: Props): ReactElement[] {
  const { t } = useTranslation();
  const { dial } = useLinks();
  const claimsPhone = incident.bike?.insurance.claimsPhone ?? '';
  const handlers: Record<StepAction, () => void> = {
    openDetails: () => router.navigate(`/incidents/${incident.id}/details`),
    openPoliceCard: () => router.navigate(`/incidents/${incident.id}/police-card`),
    callPoliceAdvice: () => void dial(EMERGENCY_NUMBERS.policeAdvice),
    callInsurer: () => void dial(claimsPhone),
  };

  return actions
    .filter((action) => action !== 'callInsurer' || claimsPhone !== '')
    .map((action, index) => (
      <Button
        key={action}
        variant={index === 0 ? 'primary' : 'outline'}
        icon={ICONS[action]}
        label={t(`incidents.actions.${action}`)}
        onPress={handlers[action]}
      />
    ));
}
