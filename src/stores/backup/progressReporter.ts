import { delay } from 'es-toolkit/promise';

import type { Clock } from '@/services/clock';
import type { ReportProgress } from '@/storage/backup/entries';

const YIELD_INTERVAL_MS = 30;

/**
 * File reads and writes are synchronous on a phone, so a long loop would block rendering and
 * touches. The returned function publishes progress and yields to the event loop periodically.
 */
export function createProgressReporter(
  clock: Clock,
  onProgress: (fraction: number) => void,
  signal?: AbortSignal,
): ReportProgress {
  let lastYieldMs = clock.now();
  return async (fraction) => {
    if (signal?.aborted) throw new Error('The operation was cancelled');
    if (Math.abs(clock.now() - lastYieldMs) < YIELD_INTERVAL_MS) return;
    onProgress(fraction);
    await delay(0);
    lastYieldMs = clock.now();
  };
}
