import { SECOND_MS } from '../time';
import { computeKcal } from './calories';
import type { Recording } from './recording';
import { getSpeedKmh, SIGNAL_TIMEOUT_MS } from './speedometer';
import { getRideTimeMs } from './timeline';

/** `searching` is the wait for the first fix, which becomes `lost` like any other gap. */
export type GpsStatus = 'searching' | 'ok' | 'weak' | 'lost';

/** What the ride screen shows. */
export type Readout = {
  durationSec: number;
  distanceM: number;
  kcal: number;
  /** Null while paused, and without a recent sample. */
  speedKmh: number | null;
  refSpeedKmh: number;
  gpsStatus: GpsStatus;
  isOverspeed: boolean;
};

export const EMPTY_READOUT: Readout = {
  durationSec: 0,
  distanceM: 0,
  kcal: 0,
  speedKmh: null,
  refSpeedKmh: 0,
  gpsStatus: 'searching',
  isOverspeed: false,
};

function getGpsStatus({ timeline, isLastFixAccurate }: Recording, nowMs: number): GpsStatus {
  if (nowMs - (timeline.lastFixMs ?? timeline.startMs) >= SIGNAL_TIMEOUT_MS) return 'lost';
  if (timeline.lastFixMs === null) return 'searching';
  return isLastFixAccurate ? 'ok' : 'weak';
}

export function getReadout(recording: Recording, clockMs: number): Readout {
  const { segment, closedTotals, refSpeedKmh } = recording;
  const nowMs = getRideTimeMs(recording.timeline, clockMs);
  const segmentMs = segment ? Math.max(0, nowMs - segment.startMs) : 0;
  const durationSec = Math.floor((closedTotals.durationMs + segmentMs) / SECOND_MS);
  const distanceM = closedTotals.distanceM + (segment?.odometer?.distanceM ?? 0);
  const hasSpeed = segment !== null && nowMs - segment.speedometer.lastSampleMs < SIGNAL_TIMEOUT_MS;
  const speedKmh = hasSpeed ? getSpeedKmh(segment.speedometer) : null;
  return {
    durationSec,
    distanceM,
    kcal: computeKcal(distanceM, durationSec, recording.weightKg),
    speedKmh,
    refSpeedKmh,
    gpsStatus: getGpsStatus(recording, nowMs),
    isOverspeed:
      speedKmh !== null && speedKmh > refSpeedKmh && Boolean(segment?.overspeed.openEvent),
  };
}
