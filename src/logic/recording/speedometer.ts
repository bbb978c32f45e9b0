import type { Fix } from '../geo';
import { SECOND_MS } from '../time';
import { type AccurateFix, computeImpliedKmh, KMH_PER_MPS, type Odometer } from './odometer';

/** After this long without a fix, the GPS is lost and earlier samples no longer apply. */
export const SIGNAL_TIMEOUT_MS = 15 * SECOND_MS;

const MEDIAN_SAMPLE_COUNT = 3;
const MIN_WINDOW_MS = 2 * SECOND_MS;
const WINDOW_MS_PER_ACCURACY_METRE = 800;
/** Over a full window, a lower speed is a displacement within the fix's accuracy. */
const NOISE_FLOOR_KMH = (SECOND_MS / WINDOW_MS_PER_ACCURACY_METRE) * KMH_PER_MPS;

export type Speedometer = {
  /** Recent accepted fixes, oldest first, from which an unreported speed is derived. */
  window: readonly AccurateFix[];
  samplesKmh: readonly number[];
  lastSampleMs: number;
};

export const INITIAL_SPEEDOMETER: Speedometer = {
  window: [],
  samplesKmh: [],
  lastSampleMs: -Infinity,
};

/** Returns the median of the samples; with two, the lower, so that one spike has no effect. */
export function getSpeedKmh({ samplesKmh }: Speedometer): number {
  const sortedSamples = [...samplesKmh].sort((first, second) => first - second);
  return sortedSamples[Math.floor((sortedSamples.length - 1) / 2)] ?? 0;
}

export function hasFullMedian({ samplesKmh }: Speedometer): boolean {
  return samplesKmh.length === MEDIAN_SAMPLE_COUNT;
}

function getWindowStartMs(fix: AccurateFix): number {
  return fix.timestampMs - Math.max(MIN_WINDOW_MS, WINDOW_MS_PER_ACCURACY_METRE * fix.accuracyM);
}

/** Keeps the fixes inside the window, and the newest one before it. */
function extendWindow(window: readonly AccurateFix[], fix: AccurateFix): AccurateFix[] {
  const startMs = getWindowStartMs(fix);
  const baseIndex = window.findLastIndex(({ timestampMs }) => timestampMs <= startMs);
  return [...window.slice(Math.max(0, baseIndex)), fix];
}

function deriveSampleKmh(window: readonly AccurateFix[]): number | null {
  const [base, newest] = [window[0], window.at(-1)];
  if (!base || !newest || base === newest) return null;
  const speedKmh = computeImpliedKmh(base, newest);
  const isWindowFull = base.timestampMs <= getWindowStartMs(newest);
  return isWindowFull && speedKmh < NOISE_FLOOR_KMH ? 0 : speedKmh;
}

/** `odometer` has already processed `fix`. */
export function advanceSpeedometer(
  speedometer: Speedometer,
  fix: Fix,
  odometer: Odometer | null,
): Speedometer {
  const isAccepted = odometer?.lastAcceptedFix === fix;
  const window = isAccepted
    ? extendWindow(
        odometer.lastStep === 'restarted' ? [] : speedometer.window,
        odometer.lastAcceptedFix,
      )
    : speedometer.window;

  // A reported 0 is not trusted, because some Android phones report it while moving.
  const reportedKmh = fix.speedMps !== null && fix.speedMps > 0 ? fix.speedMps * KMH_PER_MPS : null;
  const sampleKmh = reportedKmh ?? (isAccepted ? deriveSampleKmh(window) : null);
  if (sampleKmh === null) return { ...speedometer, window };

  const hasGap = fix.timestampMs - speedometer.lastSampleMs >= SIGNAL_TIMEOUT_MS;
  const earlierSamples = hasGap ? [] : speedometer.samplesKmh.slice(1 - MEDIAN_SAMPLE_COUNT);
  return { window, samplesKmh: [...earlierSamples, sampleKmh], lastSampleMs: fix.timestampMs };
}
