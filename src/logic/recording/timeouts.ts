import type { InterruptReason, Ride } from '../ride';
import { HOUR_MS, SECOND_MS } from '../time';
import { hasFixTimeout, type Recording } from './recording';
import { getRideTimeMs } from './timeline';

export const MAX_PAUSE_MS = 2 * HOUR_MS;
const CONTINUE_WINDOW_MS = HOUR_MS;
const MAX_WARNING_DELAY_MS = 6 * SECOND_MS;

/** Returns how a timeout ends `recording`: `none` is a normal finish. Null if it goes on. */
export function getTimeoutReason(recording: Recording, clockMs: number): InterruptReason | null {
  const { segment, timeline, closedAtMs } = recording;
  const nowMs = getRideTimeMs(timeline, clockMs);
  if (!segment) return nowMs - closedAtMs >= MAX_PAUSE_MS ? 'none' : null;
  return hasFixTimeout(recording, nowMs) ? 'gps' : null;
}

/** True when the speed is recent enough that a warning about it still makes sense. */
export function isSpeedCurrent({ segment, timeline }: Recording, clockMs: number): boolean {
  if (!segment) return false;
  return (
    getRideTimeMs(timeline, clockMs) - segment.speedometer.lastSampleMs <= MAX_WARNING_DELAY_MS
  );
}

export function canContinueRide(ride: Ride, clockMs: number): boolean {
  return ride.status === 'interrupted' && clockMs - Date.parse(ride.endedAt) <= CONTINUE_WINDOW_MS;
}
