import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_PAUSE_MS } from '@/logic/recording/timeouts';
import {
  type Checkpoint,
  createActiveRideStorage,
  createInterruptionStorage,
} from '@/storage/activeRideStorage';

import type { RideHistoryStore } from '../rideHistoryStore';
import { createSerialQueue } from '../serialQueue';
import type { StoreContext } from '../storeContext';

type RideCompletionState = {
  /** An ended ride whose save failed. No ride can start until it is saved. */
  unsavedRide: Checkpoint | null;
  /** The interrupted ride whose notice the rider has not yet dismissed. */
  interruptedRideId: string | null;
};

/** Moves an ended ride into the history. Saves resolve to the ride's ID, or to null on failure. */
export type RideCompletionStore = StoreApi<RideCompletionState> & {
  /** Saves the ride that an earlier process left unfinished, if any. */
  load(): Promise<void>;
  saveRide(checkpoint: Checkpoint): Promise<string | null>;
  retrySave(): Promise<string | null>;
  dismissInterruption(): Promise<boolean>;
};

export function createRideCompletionStore(
  context: StoreContext,
  history: RideHistoryStore,
): RideCompletionStore {
  const { services, database, runWrite } = context;
  const storage = createActiveRideStorage(database);
  const interruptionStorage = createInterruptionStorage(database);
  const store = createStore<RideCompletionState>(() => ({
    unsavedRide: null,
    interruptedRideId: null,
  }));

  const enqueueRetry = createSerialQueue();
  let lastAddedCheckpoint: Checkpoint | null = null;

  async function setInterruptedRideId(rideId: string | null): Promise<void> {
    await (rideId ? interruptionStorage.save(rideId) : interruptionStorage.remove());
    store.setState({ interruptedRideId: rideId });
  }

  /** The checkpoint is written first, so the next launch completes a partial save. */
  async function addToHistory(checkpoint: Checkpoint): Promise<void> {
    await storage.saveCheckpoint(checkpoint);
    const { ride, track } = await storage.loadRide(checkpoint);
    await history.add(ride, track);
    await setInterruptedRideId(ride.status === 'interrupted' ? ride.id : null);
    lastAddedCheckpoint = checkpoint;
  }

  /** Idempotent. */
  async function saveRide(checkpoint: Checkpoint): Promise<string | null> {
    try {
      // A failed `clear` can have removed chunks, so adding the ride again would cut its track.
      if (checkpoint !== lastAddedCheckpoint) await addToHistory(checkpoint);
      await storage.clear();
      store.setState({ unsavedRide: null });
      return checkpoint.summary.id;
    } catch {
      store.setState({ unsavedRide: checkpoint });
      return null;
    }
  }

  /** A ride that has been paused past the limit counts as finished, not as interrupted. */
  function applyPauseTimeout(checkpoint: Checkpoint): Checkpoint {
    const pausedMs = services.clock.now() - Date.parse(checkpoint.summary.endedAt);
    if (!checkpoint.isPaused || pausedMs < MAX_PAUSE_MS) return checkpoint;
    return {
      ...checkpoint,
      summary: { ...checkpoint.summary, status: 'finished', interruptReason: 'none' },
    };
  }

  return {
    ...store,
    async load() {
      store.setState({ interruptedRideId: await interruptionStorage.load() });
      const checkpoint = await storage.loadCheckpoint();
      if (!checkpoint) return;
      await saveRide(applyPauseTimeout(checkpoint));
      // The OS restores the location task after the process ends.
      await services.location.stopTracking();
    },
    saveRide,
    retrySave: () =>
      enqueueRetry(async () => {
        const { unsavedRide } = store.getState();
        return unsavedRide && saveRide(unsavedRide);
      }),
    dismissInterruption: () => runWrite(() => setInterruptedRideId(null)),
  };
}
