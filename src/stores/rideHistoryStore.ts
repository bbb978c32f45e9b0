import { createStore, type StoreApi } from 'zustand/vanilla';

import { compareRides, MAX_RIDE_COUNT, type Ride, type TrackPoint } from '@/logic/ride';
import { createRideStorage } from '@/storage/rideStorage';

import type { StoreContext } from './storeContext';

type RideHistoryState = {
  /** Newest first. */
  rides: Ride[];
};

export type RideHistoryStore = StoreApi<RideHistoryState> & {
  load(): Promise<void>;
  /** Returns null when the track is missing or damaged; rejects when the read fails. */
  loadTrack(rideId: string): Promise<TrackPoint[] | null>;
  /**
   * Saves `ride`, then removes the oldest other rides beyond the cap. Idempotent.
   * Rejects on failure instead of prompting, because it can run with no screen.
   */
  add(ride: Ride, track: readonly TrackPoint[]): Promise<void>;
  remove(rideId: string): Promise<boolean>;
  removeAll(): Promise<boolean>;
};

export function createRideHistoryStore({ database, runWrite }: StoreContext): RideHistoryStore {
  const storage = createRideStorage(database);
  const store = createStore<RideHistoryState>(() => ({ rides: [] }));

  async function removeRides(rideIds: string[]): Promise<void> {
    await storage.remove(rideIds);
    const removedIds = new Set(rideIds);
    store.setState(({ rides }) => ({ rides: rides.filter(({ id }) => !removedIds.has(id)) }));
  }

  return {
    ...store,
    async load() {
      store.setState({ rides: (await storage.loadAll()).sort(compareRides) });
      await storage.removeOrphanedTracks();
    },
    loadTrack: storage.loadTrack,
    async add(ride, track) {
      await storage.save(ride, track);
      const otherRides = store.getState().rides.filter(({ id }) => id !== ride.id);
      store.setState({ rides: [ride, ...otherRides].sort(compareRides) });
      const evictedRides = otherRides.slice(MAX_RIDE_COUNT - 1);
      if (evictedRides.length > 0) await removeRides(evictedRides.map(({ id }) => id));
    },
    remove: (rideId) => runWrite(() => removeRides([rideId])),
    removeAll: () => runWrite(() => removeRides(store.getState().rides.map(({ id }) => id))),
  };
}
