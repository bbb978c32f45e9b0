import { z } from 'zod';

import type { Coordinates } from './geo';
import { idSchema, timestampSchema } from './record';

export const MAX_RIDE_COUNT = 500;
/** The ride count from which the rider is told about `MAX_RIDE_COUNT`. */
export const RIDE_CAP_NOTICE_COUNT = 480;

export const overspeedEventSchema = z.object({
  at: timestampSchema,
  peakKmh: z.number().nonnegative(),
  suspect: z.boolean(),
});

export const interruptReasonSchema = z.enum(['none', 'heat', 'background', 'gps']);

/** A saved ride. Duration, distance, average speed and kcal exclude pauses. */
export const rideSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** The phone's offset at `startedAt`. The ride's times are always shown at this offset. */
  utcOffsetMinutes: z.number().min(-1440).max(1440),
  durationSec: z.int().nonnegative(),
  distanceM: z.number().nonnegative(),
  avgKmh: z.number().nonnegative(),
  maxKmh: z.number().nonnegative(),
  kcal: z.number().nonnegative(),
  refSpeedKmh: z.number().positive(),
  /** The time spent above `refSpeedKmh`. */
  overspeedSec: z.int().nonnegative(),
  status: z.enum(['finished', 'interrupted']),
  interruptReason: interruptReasonSchema,
  overspeedEvents: z.array(overspeedEventSchema),
});

export type OverspeedEvent = z.infer<typeof overspeedEventSchema>;
export type InterruptReason = z.infer<typeof interruptReasonSchema>;
export type Ride = z.infer<typeof rideSchema>;

export type TrackPoint = Coordinates & {
  timestampMs: number;
  accuracyM: number;
  speedKmh: number;
  /** Starts at 0 and increases at each Resume. */
  segmentIndex: number;
};

/** Orders rides newest first. */
export function compareRides(first: Ride, second: Ride): number {
  if (first.startedAt === second.startedAt) return 0;
  return first.startedAt < second.startedAt ? 1 : -1;
}
