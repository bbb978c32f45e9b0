import { createStore, type StoreApi } from 'zustand/vanilla';

import { computeDistanceM, type Coordinates } from '@/logic/geo';
import type { Municipality } from '@/logic/municipality';
import { RegistryError } from '@/logic/registryReply';
import type { ShopCache } from '@/logic/shop';
import { toTimestamp } from '@/logic/time';
import type { LocationAccess } from '@/services/location';
import { createLastMunicipalityStorage, createShopCacheStorage } from '@/storage/shopStorage';

import type { StoreContext } from './storeContext';

/** A fix nearer than this to `riderPosition` is treated as GPS noise. */
const MIN_MOVEMENT_M = 100;

type ShopState = {
  loadStatus: 'loading' | 'loaded' | 'failed';
  cache: ShopCache | null;
  isLocating: boolean;
  /** True once an attempt to locate the rider has ended, with or without a fix. */
  hasAttemptedLocation: boolean;
  riderPosition: Coordinates | null;
  lastMunicipality: Municipality | null;
  /** True from a municipality search until the rider asks for their own position again. */
  isMunicipalityPreferred: boolean;
  selectedShopId: string | null;
};

export type ShopStore = StoreApi<ShopState> & {
  /** Loads the cache and the last municipality. Shops calls this when it opens; launch does not. */
  load(): Promise<void>;
  /** Replaces the cache from the registry. On a `RegistryError` the cache is unchanged. */
  refresh(): Promise<ShopCache>;
  /** Updates the rider's position. Resolves to false when no fix is available. Never prompts. */
  locateRider(): Promise<boolean>;
  /** Makes the rider's position the origin again, as a new object so that the map recentres. */
  preferRiderPosition(): void;
  selectMunicipality(municipality: Municipality): Promise<void>;
  selectShop(shopId: string | null): void;
};

/** An approximate position is enough to find shops, unlike for recording a ride. */
export function canLocate(access: LocationAccess): boolean {
  return access === 'granted' || access === 'approximate';
}

/** Returns the searched municipality when it, and not the rider's position, is the origin. */
export function selectOriginMunicipality(state: ShopState): Municipality | null {
  const isRiderNotFound = state.hasAttemptedLocation && !state.riderPosition;
  return state.isMunicipalityPreferred || isRiderNotFound ? state.lastMunicipality : null;
}

/** Returns the point that distances are measured from. The map recentres on each new object. */
export function selectOrigin(state: ShopState): Coordinates | null {
  return selectOriginMunicipality(state) ?? state.riderPosition;
}

/** Returns `previous` itself after a timeout or GPS noise, so that a panned map does not move. */
function getNextPosition(
  previous: Coordinates | null,
  fix: Coordinates | null,
): Coordinates | null {
  if (!previous || !fix) return fix ?? previous;
  return computeDistanceM(previous, fix) < MIN_MOVEMENT_M ? previous : fix;
}

export function createShopStore({ services, database, runWrite }: StoreContext): ShopStore {
  const cacheStorage = createShopCacheStorage(database);
  const lastMunicipalityStorage = createLastMunicipalityStorage(database);
  const store = createStore<ShopState>(() => ({
    loadStatus: 'loading',
    cache: null,
    isLocating: false,
    hasAttemptedLocation: false,
    riderPosition: null,
    lastMunicipality: null,
    isMunicipalityPreferred: false,
    selectedShopId: null,
  }));

  async function load(): Promise<void> {
    store.setState({ loadStatus: 'loading' });
    try {
      const [cache, storedMunicipality] = await Promise.all([
        cacheStorage.load(),
        lastMunicipalityStorage.load(),
      ]);
      store.setState(({ lastMunicipality }) => ({
        loadStatus: 'loaded',
        cache,
        lastMunicipality: lastMunicipality ?? storedMunicipality,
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
    store.setState(({ riderPosition }) => ({
      isLocating: false,
      hasAttemptedLocation: true,
      riderPosition: canLocate(access) ? getNextPosition(riderPosition, fix) : null,
    }));
    return fix !== null;
  }

  function preferRiderPosition(): void {
    store.setState(({ riderPosition }) => ({
      riderPosition: riderPosition && { ...riderPosition },
      isMunicipalityPreferred: false,
      selectedShopId: null,
    }));
  }

  async function selectMunicipality(municipality: Municipality): Promise<void> {
    store.setState({
      lastMunicipality: municipality,
      isMunicipalityPreferred: true,
      selectedShopId: null,
    });
    await runWrite(() => lastMunicipalityStorage.save(municipality));
  }

  return {
    ...store,
    load,
    refresh,
    locateRider,
    preferRiderPosition,
    selectMunicipality,
    selectShop: (selectedShopId) => store.setState({ selectedShopId }),
  };
}
