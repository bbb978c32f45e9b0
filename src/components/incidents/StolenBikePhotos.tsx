import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { useIncidentBike } from '@/hooks/useIncidentBike';
import { getBikePhotoNames } from '@/logic/bike';
import type { Theft } from '@/logic/incident';

type Props = { theft: Theft };

export function StolenBikePhotos({ theft }: Props): ReactElement | null {
  const { t } = useTranslation();
  const bike = useIncidentBike(theft);
  if (!bike) return null;
  return <PhotoGrid label={t('incidents.sections.photos')} names={getBikePhotoNames(bike)} />;
}
