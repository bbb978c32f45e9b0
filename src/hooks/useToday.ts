import { useSyncExternalStore } from 'react';

import { toCalendarDate } from '@/logic/time';

import { useServices } from './appContext';

/** Returns the phone's day as YYYY-MM-DD, and updates when the app returns to the foreground. */
export function useToday(): string {
  const { clock, lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, () => {
    const nowMs = clock.now();
    return toCalendarDate(nowMs, clock.getUtcOffsetMinutes(nowMs));
  });
}
