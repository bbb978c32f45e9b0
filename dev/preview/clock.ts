import { createDeviceClock } from '@/device/clock';
import type { Clock } from '@/services/clock';

/** The real clock, plus the time that fast playback has skipped. */
export type PreviewClock = Clock & { skip(durationMs: number): void };

export function createPreviewClock(): PreviewClock {
  const clock = createDeviceClock();
  let skippedMs = 0;
  return {
    ...clock,
    now: () => clock.now() + skippedMs,
    skip: (durationMs) => void (skippedMs += durationMs),
  };
}
