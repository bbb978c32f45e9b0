import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useSyncExternalStore } from 'react';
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
  const latestCallIdRef = useRef(0);

  return async () => {
    // Of overlapping calls, as from a double tap, only the latest shows a dialog.
    const callId = ++latestCallIdRef.current;
    if (!canLocate(await locationAccess.refresh())) await locationAccess.request();
    if (callId !== latestCallIdRef.current) return;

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
    const hasFix = await shops.locateRider();
    if (!hasFix && callId === latestCallIdRef.current) {
      await dialogs.inform({ title: t('shops.noFix.title'), message: t('shops.noFix.message') });
    }
  };
}
