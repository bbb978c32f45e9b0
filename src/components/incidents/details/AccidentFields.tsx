import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection } from '@/components/bikes/FormSection';
import { DateField } from '@/components/common/DateField';
import { IconButton } from '@/components/common/IconButton';
import { useStores } from '@/hooks/appContext';
import { useToday } from '@/hooks/useToday';
import type { Accident } from '@/logic/incident';

import { PositionCard } from '../PositionCard';
import { DetailField } from './DetailField';
import { OtherPartyFields } from './OtherPartyFields';
import { WitnessFields } from './WitnessFields';

type Props = { accident: Accident };

export function AccidentFields({ accident }: Props): ReactElement {
  const { t } = useTranslation();
  const { incidents, dialogs } = useStores();
  const today = useToday();

  async function confirmPositionRemoval(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('incidents.position.removeTitle'),
      message: t('incidents.position.removeMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.keep'),
      isDestructive: true,
      hasMascot: false,
    });
    if (isConfirmed) incidents.update(accident, { position: null });
  }

  return (
    <>
      <OtherPartyFields
        otherParty={accident.otherParty}
        onChange={(otherParty) => incidents.update(accident, { otherParty })}
      />
      <WitnessFields
        witnesses={accident.witnesses}
        onChange={(witnesses) => incidents.update(accident, { witnesses })}
      />
      <FormSection title={t('incidents.sections.summary')}>
        <DateField
          mode="dateTime"
          label={t('incidents.fields.occurredAt')}
          maximumDate={today}
          value={accident.occurredAt}
          onChange={(occurredAt) => incidents.update(accident, { occurredAt })}
        />
        <DetailField
          label={t('incidents.fields.location')}
          hint={t('incidents.details.locationHint')}
          value={accident.location}
          onChangeText={(location) => incidents.update(accident, { location })}
        />
        {accident.position && (
          <PositionCard title={t('incidents.position.recorded')} position={accident.position}>
            <IconButton
              icon="trash-outline"
              variant="raised"
              accessibilityLabel={t('incidents.position.remove')}
              onPress={() => void confirmPositionRemoval()}
            />
          </PositionCard>
        )}
      </FormSection>
    </>
  );
}
