import { useCallback, useState } from 'react';

import { useServices } from './appContext';
import { useIsOnline } from './useIsOnline';

/** Why the list is shown although the rider did not choose it. */
export type MapIssue = 'notConfigured' | 'offline' | 'notLoaded';

export type ShopView = {
  isMapShown: boolean;
  /** False when trying the map cannot succeed. */
  canToggle: boolean;
  mapIssue: MapIssue | null;
  toggle(): void;
  reportMapTimeout(): void;
};

/** Chooses between the map and the list. */
export function useShopView(): ShopView {
  const hasToken = useServices().config.mapboxToken !== null;
  const isOnline = useIsOnline();
  const [mode, setMode] = useState<'map' | 'list' | 'mapTimedOut'>('map');
  const canToggle = hasToken && isOnline;

  function getMapIssue(): MapIssue | null {
    if (!hasToken) return 'notConfigured';
    if (!isOnline) return 'offline';
    return mode === 'mapTimedOut' ? 'notLoaded' : null;
  }

  return {
    isMapShown: canToggle && mode === 'map',
    canToggle,
    mapIssue: getMapIssue(),
    toggle: () => setMode(mode === 'map' ? 'list' : 'map'),
    reportMapTimeout: useCallback(() => setMode('mapTimedOut'), []),
  };
}
