import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/common/DateField';
import type { BikeFormValues } from '@/logic/bikeForm';

type Props = {
  name: 'purchaseDate' | 'insurance.validUntil';
  label: string;
  maximumDate?: string;
};

export function BikeDateField({ name, label, maximumDate }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<BikeFormValues, Props['name']>({ name });
  return (
    <DateField
      label={label}
      value={field.value}
      maximumDate={maximumDate}
      error={fieldState.invalid ? t('bikes.form.errors.futureDate') : undefined}
      onChange={field.onChange}
    />
  );
}
