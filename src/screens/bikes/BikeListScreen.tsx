import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BikeCard } from '@/components/bikes/BikeCard';
import { DraftBanner } from '@/components/bikes/DraftBanner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useStores } from '@/hooks/appContext';

export function BikeListScreen(): ReactElement {
  const { t } = useTranslation();
  const bikes = useStore(useStores().bikes, (state) => state.records);
  const isEmpty = bikes.length === 0;

  return (
    <Screen
      header={<ScreenHeader isTab title={t('common.tabs.bikes')} />}
      footer={
        <Button
          label={t(isEmpty ? 'bikes.add' : 'bikes.addAnother')}
          icon="add"
          onPress={() => router.navigate('/bike/new')}
        />
      }
    >
      <DraftBanner />
      {isEmpty ? (
        <EmptyState title={t('bikes.empty.title')} message={t('bikes.empty.message')} />
      ) : (
        <>
          {bikes.map((bike) => (
            <BikeCard key={bike.id} bike={bike} />
          ))}
          <Note icon="lock-closed-outline" text={t('bikes.storedOnPhone')} />
        </>
      )}
    </Screen>
  );
}
