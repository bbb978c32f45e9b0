import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { Ride } from './ride';
import { toCalendarDate, toWallClock } from './time';

export type PeriodUnit = 'week' | 'month';

/** An inclusive range of YYYY-MM-DD days. */
export type Period = { firstDay: string; lastDay: string };

export type RideTotals = {
  rideCount: number;
  distanceM: number;
  durationSec: number;
  kcal: number;
};

export type DayDistance = { day: string; distanceM: number };

export type PeriodTotals = RideTotals & {
  /** One entry for each day of the period, in order. */
  days: DayDistance[];
};

// ISO weeks start on Monday.
const PERIOD_FUNCTIONS = {
  week: { add: addWeeks, getStart: startOfISOWeek, getEnd: endOfISOWeek },
  month: { add: addMonths, getStart: startOfMonth, getEnd: endOfMonth },
};

/** Returns the YYYY-MM-DD day on which `ride` started, at the ride's own UTC offset. */
export function getRideDay(ride: Ride): string {
  return toCalendarDate(ride.startedAt, ride.utcOffsetMinutes);
}

/** Returns the week or month `offset` periods after the one that contains `today`. */
export function getPeriod(unit: PeriodUnit, today: string, offset = 0): Period {
  const { add, getStart, getEnd } = PERIOD_FUNCTIONS[unit];
  const date = add(toWallClock(today, 0), offset);
  return {
    firstDay: toCalendarDate(getStart(date).getTime(), 0),
    lastDay: toCalendarDate(getEnd(date).getTime(), 0),
  };
}

function listDays({ firstDay, lastDay }: Period): string[] {
  const dates = eachDayOfInterval({
    start: toWallClock(firstDay, 0),
    end: toWallClock(lastDay, 0),
  });
  return dates.map((date) => toCalendarDate(date.getTime(), 0));
}

function sumDistanceM(rides: readonly Ride[]): number {
  return sumBy(rides, (ride) => ride.distanceM);
}

export function computePeriodTotals(rides: readonly Ride[], period: Period): PeriodTotals {
  const ridesByDay = groupBy(rides, getRideDay);
  const days = listDays(period);
  const periodRides = days.flatMap((day) => ridesByDay[day] ?? []);
  return {
    rideCount: periodRides.length,
    distanceM: sumDistanceM(periodRides),
    durationSec: sumBy(periodRides, (ride) => ride.durationSec),
    kcal: sumBy(periodRides, (ride) => ride.kcal),
    days: days.map((day) => ({ day, distanceM: sumDistanceM(ridesByDay[day] ?? []) })),
  };
}

/** Returns the totals of the Monday-to-Sunday week that contains the YYYY-MM-DD day `today`. */
export function computeWeekTotals(rides: readonly Ride[], today: string): RideTotals {
  return computePeriodTotals(rides, getPeriod('week', today));
}

export type RideMonth = { firstDay: string; distanceM: number; rides: Ride[] };

/** Groups `rides` by calendar month, keeping their order. */
export function groupRidesByMonth(rides: readonly Ride[]): RideMonth[] {
  const ridesByMonth = groupBy(rides, (ride) => getRideDay(ride).slice(0, 'YYYY-MM'.length));
  return Object.entries(ridesByMonth).map(([month, monthRides]) => ({
    firstDay: `${month}-01`,
    distanceM: sumDistanceM(monthRides),
    rides: monthRides,
  }));
}

/** Returns the share of the ride at or below its reference speed: 100 only with no overspeed. */
export function computeWithinReferencePercent({ durationSec, overspeedSec }: Ride): number {
  if (overspeedSec === 0) return 100;
  if (overspeedSec >= durationSec) return 0;
  return Math.floor((100 * (durationSec - overspeedSec)) / durationSec);
}
