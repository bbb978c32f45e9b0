import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/components/photos/PhotoField';
import type { BikePhotos } from '@/logic/bike';

const MAX_COUNTS = { photoNames: 6, slipPhotoNames: 2 };

type Props = { name: keyof BikePhotos; bikeId: string; saveDraft(): Promise<boolean> };

export function BikePhotoField({ name, bikeId, saveDraft }: Props): ReactElement {
  const { t } = useTranslation();
  const { getValues } = useFormContext<BikePhotos>();
  const { field } = useController<BikePhotos, keyof BikePhotos>({ name });

  function addPhotos(addedNames: string[]): void {
    field.onChange([...getValues(name), ...addedNames]);
    void saveDraft();
  }

  function removePhoto(removedName: string): void {
    field.onChange(getValues(name).filter((photoName) => photoName !== removedName));
    // Deletes the file, unless the saved bike still references it.
    void saveDraft();
  }

  return (
    <PhotoField
      fieldId={`bike/${bikeId}/${name}`}
      label={t(`bikes.fields.${name}`)}
      hint={t(`bikes.form.hints.${name}`)}
      names={field.value}
      maxCount={MAX_COUNTS[name]}
      onAdd={addPhotos}
      onRemove={removePhoto}
      onBeforePick={saveDraft}
    />
  );
}
