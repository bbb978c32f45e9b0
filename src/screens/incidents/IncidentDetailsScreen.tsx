import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection } from '@/components/bikes/FormSection';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { AccidentFields } from '@/components/incidents/details/AccidentFields';
import { DetailField } from '@/components/incidents/details/DetailField';
import { TheftFields } from '@/components/incidents/details/TheftFields';
import { IncidentPhotoField } from '@/components/incidents/IncidentPhotoField';
import { UnsavedBanner } from '@/components/incidents/UnsavedBanner';
import { useStores } from '@/hooks/appContext';
import { navigateBack } from '@/hooks/navigation';
import { useRouteIncident } from '@/hooks/useRouteIncident';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';

const MAX_NOTES_LENGTH = 5000;

export function IncidentDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { incidents } = useStores();
  const incident = useRouteIncident();
  if (!incident) return <NotFoundScreen />;

  return (
    <Screen
      header={<ScreenHeader title={t('incidents.record.details')} />}
      footer={
        <>
          <UnsavedBanner isCompact />
          <Button label={t('incidents.details.done')} onPress={navigateBack} />
        </>
      }
    >
      <Note icon="save-outline" text={t('incidents.details.autosave')} />
      {incident.kind === 'accident' ? (
        <AccidentFields accident={incident} />
      ) : (
        <TheftFields theft={incident} />
      )}
      <FormSection title={t('incidents.sections.police')}>
        <DetailField
          label={t('incidents.fields.reportNo')}
          value={incident.reportNo}
          onChangeText={(reportNo) => incidents.update(incident, { reportNo })}
        />
        <DetailField
          label={t('incidents.fields.policeStation')}
          value={incident.policeStation}
          onChangeText={(policeStation) => incidents.update(incident, { policeStation })}
        />
      </FormSection>
      <FormSection title={t('incidents.details.photosAndNotes')}>
        <IncidentPhotoField incident={incident} />
        <DetailField
          multiline
          label={t('incidents.sections.notes')}
          hint={t(`incidents.details.notesHint.${incident.kind}`)}
          maxLength={MAX_NOTES_LENGTH}
          value={incident.notes}
          onChangeText={(notes) => incidents.update(incident, { notes })}
        />
      </FormSection>
    </Screen>
  );
}
