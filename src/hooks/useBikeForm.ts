import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Bike } from '@/logic/bike';
import {
  type BikeFormValues,
  createBikeFormSchema,
  EMPTY_BIKE_FORM,
  findNewBikeDraft,
  getBikeFormValues,
} from '@/logic/bikeForm';
import { createId } from '@/logic/record';
import { toTimestamp } from '@/logic/time';

import { useServices, useStores } from './appContext';
import { navigateBack } from './navigation';
import { useToday } from './useToday';

type BikeFormController = {
  form: UseFormReturn<BikeFormValues>;
  bikeId: string;
  /** Stores the input as typed, so that it survives the end of the process. */
  saveDraft(): Promise<boolean>;
  /** Validates and saves the bike, then leaves the screen. */
  submit(): Promise<void>;
};

/** Edits `bike`, or a new bike when it is undefined. Leaving with unsaved input asks first. */
export function useBikeForm(bike: Bike | undefined): BikeFormController {
  const { t } = useTranslation();
  const { clock, haptics, lifecycle } = useServices();
  const { bikes, dialogs } = useStores();
  const navigation = useNavigation();
  const [bikeId] = useState(() => {
    const newBikeDraft = findNewBikeDraft(
      bikes.drafts.getState().records,
      bikes.getState().records,
    );
    return bike?.id ?? newBikeDraft?.id ?? createId();
  });
  const [isSaved, setIsSaved] = useState(false);

  const form = useForm<BikeFormValues>({
    resolver: zodResolver(createBikeFormSchema(useToday())),
    defaultValues: bike ? getBikeFormValues(bike) : EMPTY_BIKE_FORM,
    mode: 'onTouched',
  });
  const hasUnsavedInput = form.formState.isDirty && !isSaved;

  useEffect(() => {
    const draft = bikes.drafts.getState().records.find(({ id }) => id === bikeId);
    if (draft) form.reset(draft.values, { keepDefaultValues: true });
  }, [bikes, bikeId, form]);

  function saveDraft(): Promise<boolean> {
    return bikes.saveDraft({ id: bikeId, values: getBikeFormValues(form.getValues()) });
  }

  const onLifecycleChange = useEffectEvent((isForeground: boolean) => {
    if (!isForeground && hasUnsavedInput) void saveDraft();
  });
  useEffect(() => lifecycle.subscribe((value) => onLifecycleChange(value)), [lifecycle]);

  // Covers leaving an unchanged form, which can have a draft from an earlier edit or photo request.
  const onBeforeRemove = useEffectEvent(() => {
    if (!form.formState.isDirty) void bikes.removeDraft(bikeId);
  });
  useEffect(() => navigation.addListener('beforeRemove', () => onBeforeRemove()), [navigation]);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const shouldDiscard = await dialogs.confirm({
      title: t('bikes.form.discard.title'),
      message: t('bikes.form.discard.message'),
      confirmLabel: t('bikes.form.discard.confirm'),
      cancelLabel: t('bikes.form.discard.cancel'),
      isDestructive: true,
    });
    if (!shouldDiscard) return;
    await bikes.removeDraft(bikeId);
    navigation.dispatch(data.action);
  });

  // Leaves after the render that lifts the guard above.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  async function saveBike(values: BikeFormValues): Promise<void> {
    const createdAt = bike?.createdAt ?? toTimestamp(clock.now());
    if (!(await bikes.save({ ...values, id: bikeId, createdAt }))) return;
    await bikes.removeDraft(bikeId);
    haptics.play('success');
    setIsSaved(true);
  }

  const submit = form.handleSubmit(saveBike, () => haptics.play('error'));
  return { form, bikeId, saveDraft, submit };
}
