/** The conditions in one second of a simulated ride. A null `accuracyM` means no fix. */
export type RideConditions = { speedKmh: number; accuracyM: number | null };

export type RideProfile = (elapsedSec: number) => RideConditions;

/** Pairs of elapsed seconds and km/h: a burst over 20 km/h, a cruise and a red light. */
const CITY_KEYFRAMES = [
  [0, 0],
  [5, 16],
  [10, 25],
  [20, 26],
  [27, 16],
  [60, 18],
  [85, 15],
  [92, 0],
  [104, 0],
  [112, 14],
  [150, 17],
  [174, 13],
  [180, 0],
] as const;
const CITY_CYCLE_SEC = 180;

function getCitySpeedKmh(elapsedSec: number): number {
  const cycleSec = elapsedSec % CITY_CYCLE_SEC;
  const nextIndex = CITY_KEYFRAMES.findIndex(([sec]) => sec > cycleSec);
  const [fromSec, fromKmh] = CITY_KEYFRAMES[nextIndex - 1] ?? [0, 0];
  const [toSec, toKmh] = CITY_KEYFRAMES[nextIndex] ?? [CITY_CYCLE_SEC, 0];
  return fromKmh + ((toKmh - fromKmh) * (cycleSec - fromSec)) / (toSec - fromSec);
}

export const RIDE_PROFILES = {
  city: (elapsedSec) => ({ speedKmh: getCitySpeedKmh(elapsedSec), accuracyM: 5 }),
  '15 km/h': () => ({ speedKmh: 15, accuracyM: 5 }),
  '25 km/h': () => ({ speedKmh: 25, accuracyM: 5 }),
  standing: () => ({ speedKmh: 0, accuracyM: 8 }),
  'weak GPS': (elapsedSec) => ({ speedKmh: getCitySpeedKmh(elapsedSec), accuracyM: 45 }),
  tunnel: () => ({ speedKmh: 15, accuracyM: null }),
} satisfies Record<string, RideProfile>;

export type RideProfileName = keyof typeof RIDE_PROFILES;
