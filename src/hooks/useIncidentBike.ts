import { useStore } from 'zustand';

import type { Bike } from '@/logic/bike';
import type { Incident } from '@/logic/incident';

import { useStores } from './appContext';

/** Returns the saved bike that `incident` refers to, or undefined once that bike is deleted. */
export function useIncidentBike(incident: Incident): Bike | undefined {
  const { bikes } = useStores();
  return useStore(bikes, ({ records }) => records.find(({ id }) => id === incident.bike?.id));
}
