import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { RegistryError, RegistryFailure } from '@/logic/registryReply';
import { isCacheStale, type ShopCache } from '@/logic/shop';

import { useServices, useStores } from './appContext';
import { useIsOnline } from './useIsOnline';

export type RegistryState = {
  isConfigured: boolean;
  isRefreshing: boolean;
  /** Why the last request failed; null while another is running. */
  failure: RegistryFailure | null;
  refresh(): Promise<unknown>;
};

/** Loads the shop cache, and refreshes it when it is missing or stale and the phone is online. */
export function useShopRegistry(): RegistryState {
  const { clock, config, lifecycle } = useServices();
  const { shops } = useStores();
  const cache = useStore(shops, (state) => state.cache);
  const isLoaded = useStore(shops, (state) => state.loadStatus === 'loaded');
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isConfigured = config.shopRegistryUrl !== null;
  // The cache can age while the app is in the background.
  const isRefreshDue = useSyncExternalStore(
    lifecycle.subscribe,
    () => !cache || isCacheStale(cache, clock.now()),
  );

  useEffect(() => void shops.load(), [shops]);

  const { error, isFetching, refetch } = useQuery<ShopCache, RegistryError>({
    queryKey: ['shops'],
    queryFn: () => shops.refresh(),
    // The query runs each time this becomes true, which also retries after a failure.
    enabled: isConfigured && isLoaded && isRefreshDue && isOnline && isFocused,
    // Retries would extend the timeout, and the default mode would pause offline with no error.
    retry: false,
    networkMode: 'always',
    // The store holds the shops; comparing 15,000 of them with the previous result is wasted.
    structuralSharing: false,
  });

  return {
    isConfigured,
    isRefreshing: isFetching,
    failure: isFetching ? null : (error?.failure ?? null),
    refresh: () => refetch({ cancelRefetch: false }),
  };
}
