import { useLocalSearchParams } from 'expo-router';

import type { Bike } from '@/logic/bike';

import { useBike } from './useBike';

/** Returns the bike that the route's `id` parameter names, if it exists. */
export function useRouteBike(): Bike | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useBike(id);
}
