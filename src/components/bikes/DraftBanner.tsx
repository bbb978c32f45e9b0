import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useStores } from '@/hooks/appContext';

/** Offers to resume a form that was open when the process ended. */
export function DraftBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { bikes } = useStores();
  const savedBikes = useStore(bikes, (state) => state.records);
  const draft = useStore(bikes.drafts, (state) => state.records[0]);
  // While a form covers the list, its draft is not an interrupted one.
  const isFocused = useIsFocused();
  if (!draft || !isFocused) return null;

  const isSavedBike = savedBikes.some((bike) => bike.id === draft.id);
  const href = isSavedBike ? (`/bike/${draft.id}/edit` as const) : '/bike/new';
  return (
    <Banner icon="create" title={t('bikes.draft.title')} message={t('bikes.draft.message')}>
      <Button
        label={t('bikes.draft.resume')}
        variant="white"
        onPress={() => router.navigate(href)}
      />
    </Banner>
  );
}
