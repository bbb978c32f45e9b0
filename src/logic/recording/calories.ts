import { round } from 'es-toolkit/math';

function getMet(avgKmh: number): number {
  const roundedKmh = round(avgKmh, 1);
  if (roundedKmh < 16) return 4;
  return roundedKmh <= 19 ? 6 : 8;
}

export function computeAverageKmh(distanceM: number, durationSec: number): number {
  return durationSec > 0 ? distanceM / 1000 / (durationSec / 3600) : 0;
}

export function computeKcal(distanceM: number, durationSec: number, weightKg: number): number {
  return getMet(computeAverageKmh(distanceM, durationSec)) * weightKg * (durationSec / 3600);
}
