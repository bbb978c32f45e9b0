import { router } from 'expo-router';

import type { IncidentKind } from '@/logic/incident';

import { useStores } from './appContext';

/** Returns a function that opens a guide synchronously, resuming its ongoing incident if any. */
export function useOpenGuide(): (kind: IncidentKind) => void {
  const { incidents, bikes } = useStores();
  return (kind) => {
    const { id } = incidents.resumeOrCreate(kind, bikes.getState().records);
    router.navigate(`/incidents/${id}`);
  };
}
