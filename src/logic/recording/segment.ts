import type { Fix } from '../geo';
import type { TrackPoint } from '../ride';
import { SECOND_MS } from '../time';
import { type AccurateFix, advanceOdometer, isAccurate, type Odometer } from './odometer';
import {
  advanceOverspeedMonitor,
  INITIAL_OVERSPEED_MONITOR,
  type OverspeedMonitor,
} from './overspeed';
import {
  advanceSpeedometer,
  getSpeedKmh,
  hasFullMedian,
  INITIAL_SPEEDOMETER,
  SIGNAL_TIMEOUT_MS,
  type Speedometer,
} from './speedometer';

const TRACK_INTERVAL_MS = 5 * SECOND_MS;

/** The stretch of a ride from Start or Resume to Pause or Stop. */
export type Segment = {
  index: number;
  startMs: number;
  odometer: Odometer | null;
  speedometer: Speedometer;
  overspeed: OverspeedMonitor;
  maxKmh: number;
  overspeedMs: number;
  lastPoint: TrackPoint | null;
};

export function createSegment(index: number, startMs: number): Segment {
  return {
    index,
    startMs,
    odometer: null,
    speedometer: INITIAL_SPEEDOMETER,
    overspeed: INITIAL_OVERSPEED_MONITOR,
    maxKmh: 0,
    overspeedMs: 0,
    lastPoint: null,
  };
}

export function advanceSegment(segment: Segment, fix: Fix, refSpeedKmh: number): Segment {
  const odometer = isAccurate(fix) ? advanceOdometer(segment.odometer, fix) : segment.odometer;
  const speedometer = advanceSpeedometer(segment.speedometer, fix, odometer);
  if (speedometer.lastSampleMs !== fix.timestampMs) return { ...segment, odometer, speedometer };

  const speedKmh = getSpeedKmh(speedometer);
  const sampleIntervalMs = fix.timestampMs - segment.speedometer.lastSampleMs;
  const isAfterGap = sampleIntervalMs >= SIGNAL_TIMEOUT_MS;
  const reading = { timeMs: fix.timestampMs, speedKmh, isWeak: !isAccurate(fix), isAfterGap };
  return {
    ...segment,
    odometer,
    speedometer,
    overspeed: advanceOverspeedMonitor(segment.overspeed, reading, refSpeedKmh),
    maxKmh: hasFullMedian(speedometer) ? Math.max(segment.maxKmh, speedKmh) : segment.maxKmh,
    overspeedMs:
      segment.overspeedMs + (speedKmh > refSpeedKmh && !isAfterGap ? sampleIntervalMs : 0),
  };
}

function createPoint(segment: Segment, fix: AccurateFix): TrackPoint {
  const { lastPoint, odometer } = segment;
  // Until the odometer counts a move, the position is repeated, so that drift draws no line.
  const isStationary =
    lastPoint && odometer && odometer.anchor.timestampMs <= lastPoint.timestampMs;
  const { lat, lon } = isStationary ? lastPoint : fix;
  return {
    timestampMs: fix.timestampMs,
    lat,
    lon,
    accuracyM: fix.accuracyM,
    speedKmh: getSpeedKmh(segment.speedometer),
    segmentIndex: segment.index,
  };
}

/** Returns the track point that is due now that a fix has advanced `previous` to `segment`. */
export function getDuePoint(previous: Segment, segment: Segment): TrackPoint | null {
  const { odometer, lastPoint } = segment;
  if (!odometer || !previous.odometer) return null;
  if (!lastPoint) {
    // A first position is often wrong, so it starts the track only once a second fix confirms it.
    return odometer.lastStep === 'accepted'
      ? createPoint(segment, previous.odometer.lastAcceptedFix)
      : null;
  }
  const fix = odometer.lastAcceptedFix;
  return fix.timestampMs - lastPoint.timestampMs >= TRACK_INTERVAL_MS
    ? createPoint(segment, fix)
    : null;
}

/** Returns the point that completes the track if `segment` ends now, if it needs one. */
export function getEndPoint(segment: Segment): TrackPoint | null {
  const { odometer, lastPoint } = segment;
  if (!odometer || !lastPoint || lastPoint.timestampMs === odometer.lastAcceptedFix.timestampMs)
    return null;
  return createPoint(segment, odometer.lastAcceptedFix);
}
