import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'zustand';

import type { Bike } from '@/logic/bike';

import { useStores } from './appContext';

/** Returns the bike that the route's `id` parameter names, if it exists. */
export function useRouteBike(): Bike | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useStore(useStores().bikes, ({ records }) => records.find((bike) => bike.id === id));
}
