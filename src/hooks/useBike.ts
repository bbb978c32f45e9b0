import { useStore } from 'zustand';

import type { Bike } from '@/logic/bike';

import { useStores } from './appContext';

/** Returns the saved bike `id`, or undefined once that bike is deleted. */
export function useBike(id: string | undefined): Bike | undefined {
  return useStore(useStores().bikes, ({ records }) => records.find((bike) => bike.id === id));
}
