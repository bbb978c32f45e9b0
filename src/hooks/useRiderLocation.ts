import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { canLocate } from '@/stores/shopStore';

import { useServices, useStores } from './appContext';

/** Locates the rider each time the calling screen comes into view, asking for access if needed. */
export function useLocateOnFocus(): void {
  const { lifecycle } = useServices();
  const { locationAccess, shops } = useStores();
  const access = useStore(locationAccess, (state) => state.access);
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);

  useFocusEffect(
    useCallback(() => {
      if (access === 'undetermined') void locationAccess.request().then(shops.locateRider);
    }, [access, locationAccess, shops]),
  );

  useFocusEffect(
    useCallback(() => {
      if (access !== 'undetermined' && isForeground) void shops.locateRider();
    }, [access, isForeground, shops]),
  );
}

/** Returns the action behind "Use my location", which says why when there is no position. */
export function useSearchNearRider(): () => Promise<void> {
  const { links } = useServices();
  const { dialogs, locationAccess, shops } = useStores();
  const { t } = useTranslation();

  return async () => {
    if (!canLocate(await locationAccess.refresh())) await locationAccess.request();

    if (!canLocate(locationAccess.getState().access)) {
      const shouldOpenSettings = await dialogs.confirm({
        title: t('shops.noAccess.title'),
        message: t('shops.noAccess.message'),
        confirmLabel: t('common.openSettings'),
      });
      if (shouldOpenSettings) await links.openAppSettings();
      return;
    }

    shops.preferRiderPosition();
    if (!(await shops.locateRider())) {
      await dialogs.inform({ title: t('shops.noFix.title'), message: t('shops.noFix.message') });
    }
  };
}
