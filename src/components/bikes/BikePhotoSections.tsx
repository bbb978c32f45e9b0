import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common/Section';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { translateBilingually } from '@/i18n/bilingual';
import type { BikePhotos } from '@/logic/bike';

const FIELDS = ['slipPhotoNames', 'photoNames'] as const;

type Props = { bike: BikePhotos; isBilingual?: boolean };

/** One section for each kind of photo that `bike` has. */
export function BikePhotoSections({ bike, isBilingual = false }: Props): ReactElement[] {
  const { t } = useTranslation();
  return FIELDS.filter((field) => bike[field].length > 0).map((field) => {
    const key = `bikes.fields.${field}` as const;
    return (
      <Section key={field} title={isBilingual ? translateBilingually(t, key) : t(key)}>
        <PhotoGrid label={t(key)} names={bike[field]} />
      </Section>
    );
  });
}
