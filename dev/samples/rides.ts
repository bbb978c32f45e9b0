import { noop } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';

import type { AppDependencies } from '@/hooks/appContext';
import { computeAverageKmh, computeKcal } from '@/logic/recording/calories';
import { KMH_PER_MPS } from '@/logic/recording/odometer';
import {
  type InterruptReason,
  MAX_RIDE_COUNT,
  type OverspeedEvent,
  type Ride,
  type TrackPoint,
} from '@/logic/ride';
import { DEFAULT_SETTINGS } from '@/logic/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, toCalendarDate, toTimestamp } from '@/logic/time';
import { createDatabase } from '@/storage/database';
import { createRideStorage } from '@/storage/rideStorage';

import { createStreetTrack, POINT_INTERVAL_SEC, WEAK_ACCURACY_M } from './streetTrack';

const ID_PREFIX = 'sample-ride-';
const TOKYO_OFFSET_MINUTES = 540;
const { refSpeedKmh, weightKg } = DEFAULT_SETTINGS;

// These cycles have different lengths, so that their combinations vary from ride to ride.
const DAILY_START_HOURS = [
  [7.6],
  [18.1, 7.75],
  [17.5],
  [],
  [18.4, 7.55],
  [14.2],
  [],
  [19, 7.7],
  [10.3],
];
const DURATIONS_SEC = [1800, 1265, 2140, 845, 1510, 2835, 1090];
const INTERRUPT_REASONS: Record<number, InterruptReason> = {
  3: 'background',
  11: 'heat',
  17: 'gps',
};
const INTERRUPT_CYCLE_LENGTH = 23;
const PAUSE_CYCLE_LENGTH = 4;

export type SampleRide = { ride: Ride; track: TrackPoint[] };

type SampleOptions = { index: number; startMs: number; durationSec: number };

function findOverspeedEvents(track: readonly TrackPoint[]): OverspeedEvent[] {
  const events: OverspeedEvent[] = [];
  let currentEvent: OverspeedEvent | null = null;
  for (const { timestampMs, speedKmh, accuracyM } of track) {
    if (speedKmh <= refSpeedKmh) {
      currentEvent = null;
    } else if (currentEvent) {
      currentEvent.peakKmh = Math.max(currentEvent.peakKmh, speedKmh);
    } else {
      const suspect = accuracyM === WEAK_ACCURACY_M;
      currentEvent = { at: toTimestamp(timestampMs), peakKmh: speedKmh, suspect };
      events.push(currentEvent);
    }
  }
  return events;
}

/** Returns a ride in Tokyo whose totals match its track. `index` selects its ID and its route. */
export function createSampleRide({ index, startMs, durationSec }: SampleOptions): SampleRide {
  const hasPause = index % PAUSE_CYCLE_LENGTH === 1;
  const track = createStreetTrack({ seed: index, startMs, durationSec, hasPause });
  const distanceM = sumBy(track, ({ speedKmh }) => (speedKmh / KMH_PER_MPS) * POINT_INTERVAL_SEC);
  const interruptReason = INTERRUPT_REASONS[index % INTERRUPT_CYCLE_LENGTH] ?? 'none';
  const ride: Ride = {
    id: ID_PREFIX + index,
    startedAt: toTimestamp(startMs),
    endedAt: toTimestamp(track.at(-1)?.timestampMs ?? startMs),
    utcOffsetMinutes: TOKYO_OFFSET_MINUTES,
    durationSec,
    distanceM,
    avgKmh: computeAverageKmh(distanceM, durationSec),
    maxKmh: Math.max(...track.map(({ speedKmh }) => speedKmh)),
    kcal: computeKcal(distanceM, durationSec, weightKg),
    refSpeedKmh,
    overspeedSec:
      track.filter(({ speedKmh }) => speedKmh > refSpeedKmh).length * POINT_INTERVAL_SEC,
    status: interruptReason === 'none' ? 'finished' : 'interrupted',
    interruptReason,
    overspeedEvents: findOverspeedEvents(track),
  };
  return { ride, track };
}

/** Returns `rideCount` start times, newest first, all at least an hour before `nowMs`. */
function listStartTimesMs(nowMs: number, rideCount: number): number[] {
  const today = toCalendarDate(nowMs, TOKYO_OFFSET_MINUTES);
  const midnightMs = Date.parse(today) - TOKYO_OFFSET_MINUTES * MINUTE_MS;
  const startTimesMs: number[] = [];
  for (let dayIndex = 0; startTimesMs.length < rideCount; dayIndex += 1) {
    for (const hour of DAILY_START_HOURS[dayIndex % DAILY_START_HOURS.length] ?? []) {
      const startMs = midnightMs - dayIndex * DAY_MS + Math.round(hour * HOUR_MS);
      if (startMs <= nowMs - HOUR_MS) startTimesMs.push(startMs);
    }
  }
  return startTimesMs.slice(0, rideCount);
}

/** Stores `rideCount` sample rides, or as many as fit under the cap beside the recorded ones. */
export async function loadSampleRides(
  { services, stores }: AppDependencies,
  rideCount: number,
): Promise<void> {
  const { keyValueStore, clock } = services;
  const recordedRides = stores.rideHistory
    .getState()
    .rides.filter(({ id }) => !id.startsWith(ID_PREFIX));
  const sampleCount = Math.min(rideCount, MAX_RIDE_COUNT - recordedRides.length);

  // Writing past the store renders the screens once, instead of once for each ride.
  const storage = createRideStorage(createDatabase({ keyValueStore, clock, onDamagedValue: noop }));
  await Promise.all(
    listStartTimesMs(clock.now(), sampleCount).map((startMs, index) => {
      const durationSec = DURATIONS_SEC[index % DURATIONS_SEC.length] ?? 0;
      const { ride, track } = createSampleRide({ index, startMs, durationSec });
      return storage.save(ride, track);
    }),
  );
  await stores.rideHistory.load();
}
