import { distance } from '@turf/distance';

export type Coordinates = { lat: number; lon: number };

/** One position report from the phone. */
export type Fix = Coordinates & {
  timestampMs: number;
  /** Null, zero or negative when unknown. */
  accuracyM: number | null;
  /** Null or negative when unknown. Some Android phones report 0 while moving. */
  speedMps: number | null;
};

/** Returns the great-circle distance in metres. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}
