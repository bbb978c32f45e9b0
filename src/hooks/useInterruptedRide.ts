import { useStore } from 'zustand';

import type { Ride } from '@/logic/ride';

import { useStores } from './appContext';

/** Returns the interrupted ride whose notice the rider has not yet dismissed. */
export function useInterruptedRide(): Ride | undefined {
  const { rideCompletion, rideHistory } = useStores();
  const rideId = useStore(rideCompletion, (state) => state.interruptedRideId);
  return useStore(rideHistory, (state) => state.rides.find(({ id }) => id === rideId));
}
