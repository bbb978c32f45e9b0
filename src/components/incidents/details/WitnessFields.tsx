import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection } from '@/components/bikes/FormSection';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useStores } from '@/hooks/appContext';
import type { Witness } from '@/logic/incident';
import { createId } from '@/logic/record';

import { DetailField, PhoneField } from './DetailField';

const MAX_WITNESS_COUNT = 10;

type Props = { witnesses: readonly Witness[]; onChange(witnesses: Witness[]): void };

export function WitnessFields({ witnesses, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useStores();

  function replaceWitness(replacement: Witness): void {
    onChange(witnesses.map((witness) => (witness.id === replacement.id ? replacement : witness)));
  }

  async function removeWitness({ id, name, phone }: Witness): Promise<void> {
    const isBlank = name === '' && phone === '';
    const isConfirmed =
      isBlank ||
      (await dialogs.confirm({
        title: t('incidents.details.removeWitnessTitle'),
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.keep'),
        isDestructive: true,
        hasMascot: false,
      }));
    if (isConfirmed) onChange(witnesses.filter((witness) => witness.id !== id));
  }

  return (
    <FormSection title={t('incidents.sections.witnesses')}>
      {witnesses.map((witness, index) => (
        <Card key={witness.id}>
          <DetailField
            label={t('incidents.fields.witnessName', { number: index + 1 })}
            autoCapitalize="words"
            value={witness.name}
            onChangeText={(name) => replaceWitness({ ...witness, name })}
          />
          <PhoneField
            label={t('incidents.fields.witnessPhone', { number: index + 1 })}
            value={witness.phone}
            onChangeText={(phone) => replaceWitness({ ...witness, phone })}
          />
          <Button
            variant="text"
            label={t('incidents.details.removeWitness', { number: index + 1 })}
            onPress={() => void removeWitness(witness)}
          />
        </Card>
      ))}
      {witnesses.length < MAX_WITNESS_COUNT && (
        <Button
          variant="soft"
          icon="person-add"
          label={t('incidents.details.addWitness')}
          onPress={() => onChange([...witnesses, { id: createId(), name: '', phone: '' }])}
        />
      )}
    </FormSection>
  );
}
