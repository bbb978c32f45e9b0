import { MINUTE_MS, SECOND_MS } from '../time';

const MIN_FIX_INTERVAL_MS = 500;
const MAX_CLOCK_SKEW_MS = MINUTE_MS;
const SKEWED_FIX_COUNT_TO_REBASE = 3;

/** Maps fix timestamps and the phone's clock to ride time, which never runs backwards. */
export type Timeline = {
  startMs: number;
  /** The ride time of the latest accepted fix. */
  lastFixMs: number | null;
  fixShiftMs: number;
  clockShiftMs: number;
  /** The count of consecutive fixes that were far from the timeline. */
  skewedFixCount: number;
};

export function createTimeline(startMs: number, clockMs: number): Timeline {
  const shiftMs = startMs - clockMs;
  return {
    startMs,
    lastFixMs: null,
    fixShiftMs: shiftMs,
    clockShiftMs: shiftMs,
    skewedFixCount: 0,
  };
}

export function getRideTimeMs(timeline: Timeline, clockMs: number): number {
  return Math.max(clockMs + timeline.clockShiftMs, timeline.lastFixMs ?? timeline.startMs);
}

/** Accepts the fix at `timestampMs` by moving `lastFixMs` to it; drops it otherwise. */
export function advanceTimeline(
  timeline: Timeline,
  timestampMs: number,
  clockMs: number,
): Timeline {
  const fixMs = timestampMs + timeline.fixShiftMs;
  const previousMs = timeline.lastFixMs ?? timeline.startMs;
  const nowMs = getRideTimeMs(timeline, clockMs);

  if (fixMs < previousMs - MAX_CLOCK_SKEW_MS || fixMs > nowMs + MAX_CLOCK_SKEW_MS) {
    const skewedFixCount = timeline.skewedFixCount + 1;
    if (skewedFixCount < SKEWED_FIX_COUNT_TO_REBASE) return { ...timeline, skewedFixCount };
    // The clock was changed. The skewed fixes are assumed to be one second apart.
    const lastFixMs = Math.max(nowMs, previousMs + skewedFixCount * SECOND_MS);
    return {
      ...timeline,
      lastFixMs,
      fixShiftMs: lastFixMs - timestampMs,
      clockShiftMs: lastFixMs - clockMs,
      skewedFixCount: 0,
    };
  }

  const earliestMs =
    timeline.lastFixMs === null ? timeline.startMs : previousMs + MIN_FIX_INTERVAL_MS;
  return {
    ...timeline,
    lastFixMs: fixMs >= earliestMs ? fixMs : timeline.lastFixMs,
    skewedFixCount: 0,
  };
}
