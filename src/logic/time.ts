import { UTCDateMini } from '@date-fns/utc/date/mini';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/**
 * Returns a date whose fields are the wall-clock time at `utcOffsetMinutes`, whatever the phone's
 * time zone. It is for date-fns calculations and formatting; it is not the original instant.
 */
export function toWallClock(time: number | string, utcOffsetMinutes: number): Date {
  return new UTCDateMini(new Date(time).getTime() + utcOffsetMinutes * MINUTE_MS);
}

/** Returns the YYYY-MM-DD day of `time` at `utcOffsetMinutes`. */
export function toCalendarDate(time: number | string, utcOffsetMinutes: number): string {
  return toWallClock(time, utcOffsetMinutes).toISOString().slice(0, 10);
}

/** Returns the number of days since the epoch. A YYYY-MM-DD day parses as midnight UTC. */
export function toDayIndex(calendarDate: string): number {
  return Date.parse(calendarDate) / DAY_MS;
}
