import type { Coordinates, Fix } from '@/logic/geo';

import type { RideConditions } from './rideProfiles';

const METRES_PER_DEGREE = 111_195;
const START_POSITION: Coordinates = { lat: 35.6464, lon: 139.6532 };
const BLOCK_LENGTH_M = 260;
const STREET_GRID_HEADINGS = [80, 0, 85, 95, 10, 80, 170, 100];

export type Rider = {
  move(speedKmh: number, durationSec: number): void;
  /** Returns null when `conditions` give no fix. */
  getFix(conditions: RideConditions, timestampMs: number): Fix | null;
};

/** `blockHeadings` are the compass headings of consecutive blocks in degrees, and repeat. */
export function createRider(blockHeadings: readonly number[] = STREET_GRID_HEADINGS): Rider {
  let { lat, lon } = START_POSITION;
  let distanceM = 0;

  return {
    move(speedKmh, durationSec) {
      const stepM = (speedKmh / 3.6) * durationSec;
      const headingDegrees =
        blockHeadings[Math.floor(distanceM / BLOCK_LENGTH_M) % blockHeadings.length] ?? 0;
      const heading = (headingDegrees * Math.PI) / 180;
      lat += (stepM * Math.cos(heading)) / METRES_PER_DEGREE;
      lon += (stepM * Math.sin(heading)) / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180));
      distanceM += stepM;
    },
    getFix: ({ speedKmh, accuracyM }, timestampMs) =>
      accuracyM === null ? null : { timestampMs, lat, lon, accuracyM, speedMps: speedKmh / 3.6 },
  };
}
