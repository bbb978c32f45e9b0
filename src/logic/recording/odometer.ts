import { computeDistanceM, type Fix } from '../geo';
import { SECOND_MS } from '../time';

export const KMH_PER_MPS = 3.6;

const MAX_ACCURACY_M = 30;
const MAX_PLAUSIBLE_KMH = 60;
const MAX_STATIONARY_SPEED_MPS = 1;
/** Displacement counts once it exceeds the fixes' accuracy times one of these factors. */
const MOVING_ACCURACY_FACTOR = 2;
const STATIONARY_ACCURACY_FACTOR = 4;

export type AccurateFix = Fix & { accuracyM: number };

/** Measures one segment. Counting from an anchor keeps position noise out of the distance. */
export type Odometer = {
  distanceM: number;
  /** The position up to which `distanceM` is counted. */
  anchor: AccurateFix;
  lastAcceptedFix: AccurateFix;
  /** `skipped`: the latest fix was a jump. `restarted`: it is the first at a new position. */
  lastStep: 'accepted' | 'skipped' | 'restarted';
};

export function isAccurate(fix: Fix): fix is AccurateFix {
  return fix.accuracyM !== null && fix.accuracyM > 0 && fix.accuracyM <= MAX_ACCURACY_M;
}

/** Returns the speed of a straight move between two fixes. */
export function computeImpliedKmh(from: Fix, to: Fix): number {
  const elapsedSec = (to.timestampMs - from.timestampMs) / SECOND_MS;
  return (computeDistanceM(from, to) / elapsedSec) * KMH_PER_MPS;
}

/** Includes the remainder past the anchor, unless the rider never left the starting point. */
export function getFinalDistanceM(odometer: Odometer | null): number {
  if (!odometer || odometer.distanceM === 0) return 0;
  return odometer.distanceM + computeDistanceM(odometer.anchor, odometer.lastAcceptedFix);
}

function getNoiseThresholdM(anchor: AccurateFix, fix: AccurateFix): number {
  const isStationary =
    fix.speedMps !== null && fix.speedMps >= 0 && fix.speedMps < MAX_STATIONARY_SPEED_MPS;
  const factor = isStationary ? STATIONARY_ACCURACY_FACTOR : MOVING_ACCURACY_FACTOR;
  return factor * Math.max(anchor.accuracyM, fix.accuracyM);
}

export function advanceOdometer(odometer: Odometer | null, fix: AccurateFix): Odometer {
  if (!odometer) return { distanceM: 0, anchor: fix, lastAcceptedFix: fix, lastStep: 'restarted' };

  if (computeImpliedKmh(odometer.lastAcceptedFix, fix) > MAX_PLAUSIBLE_KMH) {
    if (odometer.lastStep !== 'skipped') return { ...odometer, lastStep: 'skipped' };
    // Two jumps in a row mean that the earlier position was the wrong one.
    return {
      distanceM: getFinalDistanceM(odometer),
      anchor: fix,
      lastAcceptedFix: fix,
      lastStep: 'restarted',
    };
  }

  const displacementM = computeDistanceM(odometer.anchor, fix);
  const hasMoved = displacementM > getNoiseThresholdM(odometer.anchor, fix);
  return {
    distanceM: odometer.distanceM + (hasMoved ? displacementM : 0),
    anchor: hasMoved ? fix : odometer.anchor,
    lastAcceptedFix: fix,
    lastStep: 'accepted',
  };
}
