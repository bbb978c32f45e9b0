import { useStore } from 'zustand';

import { useStores } from './appContext';

export type StartProblem = 'unsaved' | 'denied' | 'approximate' | 'disabled' | 'heat' | 'tracking';

type StartStatus = { problem: StartProblem | null; isStartBlocked: boolean };

/** Returns the most important reason that a ride cannot start, or did not. */
export function useStartProblem(): StartStatus {
  const { rideCompletion, locationAccess, rideRecorder } = useStores();
  const hasUnsavedRide = useStore(rideCompletion, (state) => state.unsavedRide !== null);
  const access = useStore(locationAccess, (state) => state.access);
  const startFailure = useStore(rideRecorder, (state) => state.startFailure);

  if (hasUnsavedRide) return { problem: 'unsaved', isStartBlocked: true };
  if (access !== 'granted' && access !== 'undetermined')
    return { problem: access, isStartBlocked: true };
  return { problem: startFailure, isStartBlocked: false };
}
