import type { OverspeedEvent } from '../ride';
import { SECOND_MS, toTimestamp } from '../time';

const HOLD_MS = 3 * SECOND_MS;
const REARM_MARGIN_KMH = 2;

export type OverspeedMonitor = {
  /** When speed last rose above the reference; null while it is not above. */
  aboveSinceMs: number | null;
  /** The event whose peak can still rise; null while the warning is armed. */
  openEvent: OverspeedEvent | null;
};

export const INITIAL_OVERSPEED_MONITOR: OverspeedMonitor = { aboveSinceMs: null, openEvent: null };

type SpeedReading = { timeMs: number; speedKmh: number; isWeak: boolean; isAfterGap: boolean };

export function advanceOverspeedMonitor(
  monitor: OverspeedMonitor,
  { timeMs, speedKmh, isWeak, isAfterGap }: SpeedReading,
  refSpeedKmh: number,
): OverspeedMonitor {
  if (speedKmh <= refSpeedKmh - REARM_MARGIN_KMH) return INITIAL_OVERSPEED_MONITOR;
  if (speedKmh <= refSpeedKmh) return { ...monitor, aboveSinceMs: null };

  const aboveSinceMs = isAfterGap ? timeMs : (monitor.aboveSinceMs ?? timeMs);
  if (monitor.openEvent) {
    const peakKmh = Math.max(monitor.openEvent.peakKmh, speedKmh);
    return { aboveSinceMs, openEvent: { ...monitor.openEvent, peakKmh } };
  }
  if (timeMs - aboveSinceMs < HOLD_MS) return { aboveSinceMs, openEvent: null };
  return {
    aboveSinceMs,
    openEvent: { at: toTimestamp(timeMs), peakKmh: speedKmh, suspect: isWeak },
  };
}
