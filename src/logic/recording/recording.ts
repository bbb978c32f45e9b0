import { round } from 'es-toolkit/math';

import type { Fix } from '../geo';
import type { InterruptReason, OverspeedEvent, Ride, TrackPoint } from '../ride';
import type { Settings } from '../settings';
import { MINUTE_MS, SECOND_MS, toTimestamp } from '../time';
import { computeAverageKmh, computeKcal } from './calories';
import { getFinalDistanceM, isAccurate } from './odometer';
import { advanceSegment, createSegment, getDuePoint, getEndPoint, type Segment } from './segment';
import { advanceTimeline, createTimeline, getRideTimeMs, type Timeline } from './timeline';

const MAX_FIX_GAP_MS = 30 * MINUTE_MS;

/** The parts of a ride that grow with its length. */
export type RideLog = { points: readonly TrackPoint[]; events: readonly OverspeedEvent[] };

export const EMPTY_LOG: RideLog = { points: [], events: [] };

type Totals = { durationMs: number; distanceM: number; maxKmh: number; overspeedMs: number };

/** A ride in progress. Every function here is pure; `clockMs` is the phone's current time. */
export type Recording = Pick<Ride, 'id' | 'startedAt' | 'utcOffsetMinutes' | 'refSpeedKmh'> & {
  weightKg: number;
  timeline: Timeline;
  isLastFixAccurate: boolean;
  /** Null while paused. */
  segment: Segment | null;
  /** The count, end time and totals of the segments before `segment`. */
  closedSegmentCount: number;
  closedAtMs: number;
  closedTotals: Totals;
  /** The entries that the recorder has not yet moved to storage. */
  log: RideLog;
};

type StartOptions = Pick<Ride, 'id' | 'utcOffsetMinutes'> &
  Pick<Settings, 'refSpeedKmh' | 'weightKg'>;

export function startRecording(
  { id, utcOffsetMinutes, refSpeedKmh, weightKg }: StartOptions,
  clockMs: number,
): Recording {
  return {
    id,
    startedAt: toTimestamp(clockMs),
    utcOffsetMinutes,
    refSpeedKmh,
    weightKg,
    timeline: createTimeline(clockMs, clockMs),
    isLastFixAccurate: false,
    segment: createSegment(0, clockMs),
    closedSegmentCount: 0,
    closedAtMs: clockMs,
    closedTotals: { durationMs: 0, distanceM: 0, maxKmh: 0, overspeedMs: 0 },
    log: EMPTY_LOG,
  };
}

/** Reopens the saved `ride` with a new segment, as if it had been paused since it ended. */
export function continueRecording(
  ride: Ride,
  points: readonly TrackPoint[],
  weightKg: number,
  clockMs: number,
): Recording {
  const startMs = Math.max(clockMs, Date.parse(ride.endedAt));
  const closedSegmentCount = (points.at(-1)?.segmentIndex ?? 0) + 1;
  return {
    ...startRecording({ ...ride, weightKg }, startMs),
    startedAt: ride.startedAt,
    timeline: createTimeline(startMs, clockMs),
    segment: createSegment(closedSegmentCount, startMs),
    closedSegmentCount,
    closedTotals: {
      durationMs: ride.durationSec * SECOND_MS,
      distanceM: ride.distanceM,
      maxKmh: ride.maxKmh,
      overspeedMs: ride.overspeedSec * SECOND_MS,
    },
    log: { points, events: ride.overspeedEvents },
  };
}

function appendToLog(
  log: RideLog,
  point: TrackPoint | null,
  event: OverspeedEvent | null,
): RideLog {
  return {
    points: point ? [...log.points, point] : log.points,
    events: event ? [...log.events, { ...event, peakKmh: round(event.peakKmh, 1) }] : log.events,
  };
}

/** True when the current segment has had no fix for the maximum gap at ride time `timeMs`. */
export function hasFixTimeout({ segment, timeline }: Recording, timeMs: number): boolean {
  if (!segment) return false;
  return (
    timeMs - Math.max(segment.startMs, timeline.lastFixMs ?? segment.startMs) >= MAX_FIX_GAP_MS
  );
}

export function addFix(recording: Recording, reportedFix: Fix, clockMs: number): Recording {
  const timeline = advanceTimeline(recording.timeline, reportedFix.timestampMs, clockMs);
  const timestampMs = timeline.lastFixMs;
  if (timestampMs === null || timestampMs === recording.timeline.lastFixMs)
    return { ...recording, timeline };

  // Android suspends timers in the background, so only a later fix can reveal a timeout.
  // That fix is dropped, and the recorder ends the ride at the one before it.
  if (hasFixTimeout(recording, timestampMs)) return recording;

  const fix = { ...reportedFix, timestampMs };
  const isLastFixAccurate = isAccurate(fix);
  if (!recording.segment || timestampMs < recording.segment.startMs)
    return { ...recording, timeline, isLastFixAccurate };

  const segment = advanceSegment(recording.segment, fix, recording.refSpeedKmh);
  const point = getDuePoint(recording.segment, segment);
  const closedEvent = segment.overspeed.openEvent ? null : recording.segment.overspeed.openEvent;
  return {
    ...recording,
    timeline,
    isLastFixAccurate,
    segment: point ? { ...segment, lastPoint: point } : segment,
    log: appendToLog(recording.log, point, closedEvent),
  };
}

/** Ends the current segment at ride time `endMs`. */
function closeSegment(recording: Recording, endMs: number): Recording {
  const { segment, closedTotals } = recording;
  if (!segment) return recording;
  const closedAtMs = Math.max(endMs, segment.startMs);
  return {
    ...recording,
    segment: null,
    closedSegmentCount: segment.index + 1,
    closedAtMs,
    closedTotals: {
      durationMs: closedTotals.durationMs + closedAtMs - segment.startMs,
      distanceM: closedTotals.distanceM + getFinalDistanceM(segment.odometer),
      maxKmh: Math.max(closedTotals.maxKmh, segment.maxKmh),
      overspeedMs: closedTotals.overspeedMs + segment.overspeedMs,
    },
    log: appendToLog(recording.log, getEndPoint(segment), segment.overspeed.openEvent),
  };
}

export function pauseRecording(recording: Recording, clockMs: number): Recording {
  return closeSegment(recording, getRideTimeMs(recording.timeline, clockMs));
}

export function resumeRecording(recording: Recording, clockMs: number): Recording {
  if (recording.segment) return recording;
  const startMs = Math.max(getRideTimeMs(recording.timeline, clockMs), recording.closedAtMs);
  return { ...recording, segment: createSegment(recording.closedSegmentCount, startMs) };
}

export type RideSnapshot = { summary: Omit<Ride, 'overspeedEvents'>; log: RideLog };

/** Returns the ride as it would be saved now. An interrupted ride ends at its last fix. */
export function takeSnapshot(
  recording: Recording,
  interruptReason: InterruptReason,
  clockMs: number,
): RideSnapshot {
  const { timeline } = recording;
  const isInterrupted = interruptReason !== 'none';
  const endMs = isInterrupted
    ? (timeline.lastFixMs ?? timeline.startMs)
    : getRideTimeMs(timeline, clockMs);
  const { closedTotals, closedAtMs, log } = closeSegment(recording, endMs);
  const { distanceM } = closedTotals;
  const durationSec = Math.round(closedTotals.durationMs / SECOND_MS);
  const avgKmh = computeAverageKmh(distanceM, durationSec);
  return {
    summary: {
      id: recording.id,
      startedAt: recording.startedAt,
      endedAt: toTimestamp(closedAtMs),
      utcOffsetMinutes: recording.utcOffsetMinutes,
      durationSec,
      distanceM: round(distanceM, 1),
      avgKmh: round(avgKmh, 1),
      maxKmh: round(closedTotals.maxKmh, 1),
      kcal: round(computeKcal(distanceM, durationSec, recording.weightKg), 1),
      refSpeedKmh: recording.refSpeedKmh,
      overspeedSec: Math.round(closedTotals.overspeedMs / SECOND_MS),
      status: isInterrupted ? 'interrupted' : 'finished',
      interruptReason,
    },
    log,
  };
}
