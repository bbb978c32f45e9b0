import type { Coordinates, Fix } from '@/logic/geo';

import type { RideConditions } from './rideProfiles';

const METRES_PER_DEGREE = 111_195;
const BLOCK_LENGTH_M = 260;
/** Compass headings of consecutive blocks, in degrees. */
const BLOCK_HEADINGS = [80, 0, 85, 95, 10, 80, 170, 100];

/** A simulated rider on a street grid. */
export type Rider = {
  move(speedKmh: number, durationSec: number): void;
  /** Returns null when `conditions` give no fix. */
  getFix(conditions: RideConditions, timestampMs: number): Fix | null;
};

export function createRider(start: Coordinates = { lat: 35.6464, lon: 139.6532 }): Rider {
  let { lat, lon } = start;
  let distanceM = 0;

  return {
    move(speedKmh, durationSec) {
      const stepM = (speedKmh / 3.6) * durationSec;
      const headingDegrees =
        BLOCK_HEADINGS[Math.floor(distanceM / BLOCK_LENGTH_M) % BLOCK_HEADINGS.length] ?? 0;
      const heading = (headingDegrees * Math.PI) / 180;
      lat += (stepM * Math.cos(heading)) / METRES_PER_DEGREE;
      lon += (stepM * Math.sin(heading)) / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180));
      distanceM += stepM;
    },
    getFix: ({ speedKmh, accuracyM }, timestampMs) =>
      accuracyM === null ? null : { timestampMs, lat, lon, accuracyM, speedMps: speedKmh / 3.6 },
  };
}
