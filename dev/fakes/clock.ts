import type { Clock } from '@/services/clock';

export type FakeClock = Clock & {
  setTime(timeMs: number): void;
  advance(durationMs: number): void;
  setUtcOffsetMinutes(offsetMinutes: number): void;
};

/** Starts on Monday 11 January 2027, 09:00 in Tokyo, and moves only when told to. */
export function createFakeClock(): FakeClock {
  let nowMs = Date.parse('2027-01-11T00:00:00Z');
  let utcOffsetMinutes = 540;
  return {
    now: () => nowMs,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    setTime: (timeMs) => void (nowMs = timeMs),
    advance: (durationMs) => void (nowMs += durationMs),
    setUtcOffsetMinutes: (offsetMinutes) => void (utcOffsetMinutes = offsetMinutes),
  };
}
