import { KMH_PER_MPS } from '@/logic/recording/odometer';
import type { TrackPoint } from '@/logic/ride';
import { MINUTE_MS, SECOND_MS } from '@/logic/time';

export const POINT_INTERVAL_SEC = 5;
export const WEAK_ACCURACY_M = 38;

const ORIGIN = { lat: 35.6464, lon: 139.6532 };
const METRES_PER_DEGREE_LAT = 111_195;
const METRES_PER_DEGREE_LON = METRES_PER_DEGREE_LAT * Math.cos((ORIGIN.lat * Math.PI) / 180);
const PAUSE_MS = 6 * MINUTE_MS;

export type TrackOptions = {
  seed: number;
  startMs: number;
  durationSec: number;
  hasPause: boolean;
};

/** Returns a number from `min` up to `max`. */
type Random = (min: number, max: number) => number;

type Step = { headingRad: number; targetKmh: number; accuracyM: number };

/** Returns a Park–Miller generator, which gives the same sequence for the same `seed`. */
function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 1_234_567_891) % modulus;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

/** Returns the steps along one street: mostly level, sometimes downhill, then a junction. */
function createStreetSteps(random: Random, headingRad: number): Step[] {
  const isDownhill = random(0, 1) < 0.06;
  const hasWeakSignal = isDownhill && random(0, 1) < 0.3;
  const hasRedLight = random(0, 1) < 0.25;
  const cruiseKmh = isDownhill ? random(22, 27) : random(15, 18.5);
  const curvatureRad = random(-0.015, 0.015);
  const stepCount = Math.round(isDownhill ? random(8, 14) : random(12, 36));
  const junctionSpeedsKmh = hasRedLight ? [6, 0, 0, 0, 0, 0] : [11];

  const cruiseSpeedsKmh = Array.from({ length: stepCount }, () => cruiseKmh + random(-1, 1));
  return [...cruiseSpeedsKmh, ...junctionSpeedsKmh].map((targetKmh, index) => ({
    headingRad: headingRad + curvatureRad * index,
    targetKmh,
    accuracyM: hasWeakSignal ? WEAK_ACCURACY_M : Math.round(random(4, 9)),
  }));
}

/** Returns `stepCount` steps on a street grid, turning at each junction but never back. */
function createSteps(random: Random, stepCount: number): Step[] {
  const mainHeadingRad = Math.PI / 2 + random(-0.6, 0.6);
  const steps: Step[] = [];
  for (let streetIndex = 0; steps.length < stepCount; streetIndex += 1) {
    const sideTurnRad = random(0, 1) < 0.6 ? -Math.PI / 2 : Math.PI / 2;
    const turnRad = streetIndex % 2 === 0 ? 0 : sideTurnRad;
    steps.push(...createStreetSteps(random, mainHeadingRad + turnRad));
  }
  return steps.slice(0, stepCount);
}

/** Returns a synthetic city track. Each point is `speedKmh` × the interval from the one before. */
export function createStreetTrack({
  seed,
  startMs,
  durationSec,
  hasPause,
}: TrackOptions): TrackPoint[] {
  const steps = createSteps(createRandom(seed), durationSec / POINT_INTERVAL_SEC);
  const pauseIndex = hasPause ? Math.floor(steps.length / 2) : null;
  let point: TrackPoint = {
    ...ORIGIN,
    timestampMs: startMs,
    accuracyM: 5,
    speedKmh: 0,
    segmentIndex: 0,
  };
  const track = [point];

  for (const [index, { headingRad, targetKmh, accuracyM }] of steps.entries()) {
    if (index === pauseIndex) {
      point = { ...point, timestampMs: point.timestampMs + PAUSE_MS, speedKmh: 0, segmentIndex: 1 };
      track.push(point);
    }
    const speedKmh = 0.4 * point.speedKmh + 0.6 * targetKmh;
    const stepM = (speedKmh / KMH_PER_MPS) * POINT_INTERVAL_SEC;
    point = {
      lat: point.lat + (stepM * Math.cos(headingRad)) / METRES_PER_DEGREE_LAT,
      lon: point.lon + (stepM * Math.sin(headingRad)) / METRES_PER_DEGREE_LON,
      timestampMs: point.timestampMs + POINT_INTERVAL_SEC * SECOND_MS,
      accuracyM,
      speedKmh,
      segmentIndex: point.segmentIndex,
    };
    track.push(point);
  }
  return track;
}
