import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/logic/geo';
import type { Municipality } from '@/logic/municipality';
import { RegistryError } from '@/logic/registryReply';
import type { ShopCache } from '@/logic/shop';
import { toTimestamp } from '@/logic/time';
import type { LocationAccess } from '@/services/location';
import { createLastPlaceStorage, createShopCacheStorage } from '@/storage/shopStorage';

import type { StoreContext } from './storeContext';

type ShopState = {
  loadStatus: 'loading' | 'loaded' | 'failed';
  cache: ShopCache | null;
  isLocating: boolean;
  /** True once an attempt to locate the rider has ended, with or without a fix. */
  hasAttemptedLocation: boolean;
  riderPosition: Coordinates | null;
  lastPlace: Municipality | null;
  /** True from a place search until the rider asks for their own position again. */
  isPlacePreferred: boolean;
  selectedShopId: string | null;
};

export type ShopStore = StoreApi<ShopState> & {
  /** Loads the cache and the last place. Shops calls this when it opens; launch does not. */
  load(): Promise<void>;
  /** Replaces the cache from the registry. On a `RegistryError` the cache is unchanged. */
  refresh(): Promise<ShopCache>;
  /** Updates the rider's position. Resolves to false when no fix is available. Never prompts. */
  locateRider(): Promise<boolean>;
  /** Makes the rider's position the origin again. */
  preferRiderPosition(): void;
  selectPlace(place: Municipality): Promise<void>;
  selectShop(shopId: string | null): void;
};

/** An approximate position is enough to find shops, unlike for recording a ride. */
export function canLocate(access: LocationAccess): boolean {
  return access === 'granted' || access === 'approximate';
}

/** Returns the searched place when it, and not the rider's position, is the origin. */
export function selectOriginPlace(state: ShopState): Municipality | null {
  const isRiderNotFound = state.hasAttemptedLocation && !state.riderPosition;
  return state.isPlacePreferred || isRiderNotFound ? state.lastPlace : null;
}

/** Returns the point that distances are measured from. */
export function selectOrigin(state: ShopState): Coordinates | null {
  return selectOriginPlace(state) ?? state.riderPosition;
}

export function createShopStore({ services, database, runWrite }: StoreContext): ShopStore {
  const cacheStorage = createShopCacheStorage(database);
  const lastPlaceStorage = createLastPlaceStorage(database);
  const store = createStore<ShopState>(() => ({
    loadStatus: 'loading',
    cache: null,
    isLocating: false,
    hasAttemptedLocation: false,
    riderPosition: null,
    lastPlace: null,
    isPlacePreferred: false,
    selectedShopId: null,
  }));

  async function load(): Promise<void> {
    store.setState({ loadStatus: 'loading' });
    try {
      const [cache, storedPlace] = await Promise.all([
        cacheStorage.load(),
        lastPlaceStorage.load(),
      ]);
      store.setState(({ lastPlace }) => ({
        loadStatus: 'loaded',
        cache,
        lastPlace: lastPlace ?? storedPlace,
      }));
    } catch {
      store.setState({ loadStatus: 'failed' });
    }
  }

  async function refresh(): Promise<ShopCache> {
    if (!services.network.isOnline()) throw new RegistryError('unreachable');
    const shops = await services.shopRegistry.fetchShops();
    const cache = { fetchedAt: toTimestamp(services.clock.now()), shops };
    // The shops are usable even if they cannot be saved.
    store.setState({ cache });
    await runWrite(() => cacheStorage.save(cache));
    return cache;
  }

  async function locateRider(): Promise<boolean> {
    store.setState({ isLocating: true });
    const fix = await services.location.getCurrentFix();
    const access = await services.location.getAccess();
    // After a timeout the previous position is still the best estimate; without access it is not.
    const position = fix ?? (canLocate(access) ? store.getState().riderPosition : null);
    store.setState({ isLocating: false, hasAttemptedLocation: true, riderPosition: position });
    return fix !== null;
  }

  async function selectPlace(place: Municipality): Promise<void> {
    store.setState({ lastPlace: place, isPlacePreferred: true, selectedShopId: null });
    await runWrite(() => lastPlaceStorage.save(place));
  }

  return {
    ...store,
    load,
    refresh,
    locateRider,
    preferRiderPosition: () => store.setState({ isPlacePreferred: false, selectedShopId: null }),
    selectPlace,
    selectShop: (selectedShopId) => store.setState({ selectedShopId }),
  };
}
