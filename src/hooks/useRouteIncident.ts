import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'zustand';

import type { Incident } from '@/logic/incident';

import { useStores } from './appContext';

/** Returns the incident that the route's `id` parameter names. */
export function useRouteIncident(): Incident | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { incidents } = useStores();
  return useStore(incidents, ({ records }) => records.find((record) => record.id === id));
}
