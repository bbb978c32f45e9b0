import type { Clock } from '@/services/clock';

export function createDeviceClock(): Clock {
  return {
    now: () => Date.now(),
    getUtcOffsetMinutes: (timeMs) => -new Date(timeMs).getTimezoneOffset(),
  };
}
