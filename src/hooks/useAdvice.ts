import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type Advice, selectAdvice } from '@/logic/advice';

import { useServices, useStores } from './appContext';
import { useToday } from './useToday';

export function useAdvice(): Advice {
  const { clock } = useServices();
  const stores = useStores();
  const incidents = useStore(stores.incidents, (state) => state.records);
  const checks = useStore(stores.checks, (state) => state.records);
  const bikes = useStore(stores.bikes, (state) => state.records);
  const today = useToday();
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(clock.now());

  return useMemo(
    () => selectAdvice({ incidents, checks, bikes, today, utcOffsetMinutes }),
    [incidents, checks, bikes, today, utcOffsetMinutes],
  );
}
