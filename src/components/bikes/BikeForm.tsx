import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useBikeForm } from '@/hooks/useBikeForm';
import { useToday } from '@/hooks/useToday';
import type { Bike } from '@/logic/bike';

import { BikeDateField } from './BikeDateField';
import { BikePhotoField } from './BikePhotoField';
import { BikeTextField } from './BikeTextField';
import { ColourSwatches } from './ColourSwatches';
import { FormSection } from './FormSection';

const IDENTIFIER_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;

export type BikeFormSection = 'identification' | 'insurance';

type Props = {
  /** Undefined adds a new bike. */
  bike?: Bike;
  /** The section whose first field takes the focus. */
  focusedSection?: BikeFormSection;
};

export function BikeForm({ bike, focusedSection }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { form, bikeId, saveDraft, submit } = useBikeForm(bike);

  return (
    <FormProvider {...form}>
      <Screen
        header={<ScreenHeader title={t(bike ? 'bikes.form.editTitle' : 'bikes.form.addTitle')} />}
        footer={
          <Button
            label={t('common.save')}
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
        }
      >
        <BikeTextField
          name="nickname"
          nextName="maker"
          label={t('bikes.fields.nickname')}
          placeholder={t('bikes.form.placeholders.nickname')}
          hint={t('bikes.form.hints.nickname')}
        />
        <BikeTextField
          name="maker"
          nextName="model"
          label={t('bikes.fields.maker')}
          placeholder={t('bikes.form.placeholders.maker')}
          autoCapitalize="words"
        />
        <BikeTextField
          name="model"
          nextName="colour"
          label={t('bikes.fields.model')}
          placeholder={t('bikes.form.placeholders.model')}
          autoCapitalize="words"
        />
        <BikeTextField
          name="colour"
          label={t('bikes.fields.colour')}
          placeholder={t('bikes.form.placeholders.colour')}
        />
        <ColourSwatches />
        <BikeDateField
          name="purchaseDate"
          label={t('bikes.fields.purchaseDate')}
          maximumDate={today}
        />
        <BikePhotoField name="photoNames" bikeId={bikeId} saveDraft={saveDraft} />

        <FormSection title={t('bikes.sections.identification')}>
          <BikeTextField
            name="antiTheftRegNo"
            nextName="frameNo"
            autoFocus={focusedSection === 'identification'}
            label={t('bikes.fields.antiTheftRegNo')}
            placeholder={t('bikes.form.placeholders.antiTheftRegNo')}
            hint={t('bikes.form.hints.antiTheftRegNo')}
            // Keeps the default keyboard and its suggestions, because the number can hold kanji.
            autoCapitalize="characters"
          />
          <BikeTextField
            name="frameNo"
            label={t('bikes.fields.frameNo')}
            placeholder={t('bikes.form.placeholders.frameNo')}
            hint={t('bikes.form.hints.frameNo')}
            keyboardType="ascii-capable"
            {...IDENTIFIER_INPUT}
          />
          <BikePhotoField name="slipPhotoNames" bikeId={bikeId} saveDraft={saveDraft} />
        </FormSection>

        <FormSection title={t('bikes.sections.insurance')}>
          <BikeTextField
            name="insurance.insurer"
            nextName="insurance.policyNo"
            autoFocus={focusedSection === 'insurance'}
            label={t('bikes.fields.insurer')}
            autoCapitalize="words"
          />
          <BikeTextField
            name="insurance.policyNo"
            nextName="insurance.claimsPhone"
            label={t('bikes.fields.policyNo')}
            {...IDENTIFIER_INPUT}
          />
          <BikeTextField
            name="insurance.claimsPhone"
            label={t('bikes.fields.claimsPhone')}
            placeholder={t('bikes.form.placeholders.claimsPhone')}
            keyboardType="phone-pad"
          />
          <BikeDateField name="insurance.validUntil" label={t('bikes.fields.validUntil')} />
        </FormSection>
      </Screen>
    </FormProvider>
  );
}
