import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { useServices, useStores } from '@/hooks/appContext';
import { canLocate } from '@/stores/shopStore';

import { ScrollableMessage } from './ScrollableMessage';

/** Shown until there is a position or a municipality to measure distances from. */
export function NoOrigin(): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const { locationAccess, shops } = useStores();
  const hasAccess = useStore(locationAccess, (state) => canLocate(state.access));
  const isLocating = useStore(shops, (state) => state.isLocating || !state.hasAttemptedLocation);

  if (isLocating) return <LoadingState message={t('shops.locating')} />;
  return (
    <ScrollableMessage
      pose="thinking"
      title={t('shops.noOrigin.title')}
      message={hasAccess ? t('shops.noOrigin.noFix') : t('shops.noOrigin.noAccess')}
    >
      <Button
        icon="search"
        label={t('shops.noOrigin.search')}
        onPress={() => router.navigate('/shops/search')}
      />
      {hasAccess ? (
        <Button variant="text" label={t('common.retry')} onPress={shops.locateRider} />
      ) : (
        <Button variant="text" label={t('common.openSettings')} onPress={links.openAppSettings} />
      )}
    </ScrollableMessage>
  );
}
