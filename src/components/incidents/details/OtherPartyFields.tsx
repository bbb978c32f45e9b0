import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection } from '@/components/bikes/FormSection';
import type { Accident } from '@/logic/incident';

import { DetailField, PhoneField } from './DetailField';

type OtherParty = Accident['otherParty'];
type Props = { otherParty: OtherParty; onChange(otherParty: OtherParty): void };
type FieldProps = { label: string; value: string; onChangeText(text: string): void };

export function OtherPartyFields({ otherParty, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  function getFieldProps(name: keyof OtherParty): FieldProps {
    return {
      label: t(`incidents.fields.${name}`),
      value: otherParty[name],
      onChangeText: (text) => onChange({ ...otherParty, [name]: text }),
    };
  }

  return (
    <FormSection title={t('incidents.sections.otherParty')}>
      <DetailField autoCapitalize="words" {...getFieldProps('name')} />
      <PhoneField {...getFieldProps('phone')} />
      <DetailField {...getFieldProps('address')} />
      <DetailField {...getFieldProps('numberPlate')} />
      <DetailField {...getFieldProps('insurer')} />
    </FormSection>
  );
}
