import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Ride, TrackPoint } from '@/logic/ride';

import { useStores } from './appContext';

/** Reads the track of `ride` from storage. The data is null when it is missing or damaged. */
export function useRideTrack(ride: Ride): UseQueryResult<TrackPoint[] | null> {
  const { rideHistory } = useStores();
  return useQuery({
    // A continued ride keeps its ID, but has a later end and a longer track.
    queryKey: ['rideTrack', ride.id, ride.endedAt],
    queryFn: () => rideHistory.loadTrack(ride.id),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
