import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/components/photos/PhotoField';
import { useStores } from '@/hooks/appContext';
import type { Incident } from '@/logic/incident';

const MAX_PHOTO_COUNT = 12;

type Props = { incident: Incident };

export function IncidentPhotoField({ incident }: Props): ReactElement {
  const { t } = useTranslation();
  const { incidents } = useStores();
  return (
    <PhotoField
      fieldId={`incident/${incident.id}`}
      label={t('incidents.sections.photos')}
      names={incident.photoNames}
      maxCount={MAX_PHOTO_COUNT}
      onAdd={(names) => incidents.addPhotos(incident.id, names)}
      onRemove={(name) => void incidents.removePhoto(incident.id, name)}
    />
  );
}
