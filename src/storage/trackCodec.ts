import { decode, encode } from 'vlq';
import { z } from 'zod';

import type { TrackPoint } from '@/logic/ride';

// Stored resolution: 0.1 s, 0.00001 degrees (about 1 m), 1 m of accuracy and 0.1 km/h.
const TIME_UNIT_MS = 100;
const UNITS_PER_DEGREE = 100_000;
const UNITS_PER_KMH = 10;
const FIELD_COUNT = 6;

/** `deltas` holds each field's difference from the previous point, as base64 VLQ integers. */
export const encodedTrackSchema = z.object({
  startMs: z.number(),
  deltas: z.string().regex(/^[A-Za-z0-9+/]*$/),
});

export type EncodedTrack = z.infer<typeof encodedTrackSchema>;

export function encodeTrack(points: readonly TrackPoint[]): EncodedTrack {
  const startMs = points[0]?.timestampMs ?? 0;
  const deltas: number[] = [];
  let previousFields: number[] = [];
  for (const point of points) {
    const fields = [
      Math.round((point.timestampMs - startMs) / TIME_UNIT_MS),
      Math.round(point.lat * UNITS_PER_DEGREE),
      Math.round(point.lon * UNITS_PER_DEGREE),
      Math.round(point.accuracyM),
      Math.round(point.speedKmh * UNITS_PER_KMH),
      point.segmentIndex,
    ];
    deltas.push(...fields.map((field, index) => field - (previousFields[index] ?? 0)));
    previousFields = fields;
  }
  return { startMs, deltas: encode(deltas) };
}

export function decodeTrack({ startMs, deltas }: EncodedTrack): TrackPoint[] {
  const values = decode(deltas);
  const points: TrackPoint[] = [];
  let [time, lat, lon, accuracyM, speed, segmentIndex] = [0, 0, 0, 0, 0, 0];
  for (let offset = 0; offset + FIELD_COUNT <= values.length; offset += FIELD_COUNT) {
    time += values[offset] ?? 0;
    lat += values[offset + 1] ?? 0;
    lon += values[offset + 2] ?? 0;
    accuracyM += values[offset + 3] ?? 0;
    speed += values[offset + 4] ?? 0;
    segmentIndex += values[offset + 5] ?? 0;
    points.push({
      timestampMs: startMs + time * TIME_UNIT_MS,
      lat: lat / UNITS_PER_DEGREE,
      lon: lon / UNITS_PER_DEGREE,
      accuracyM,
      speedKmh: speed / UNITS_PER_KMH,
      segmentIndex,
    });
  }
  return points;
}
