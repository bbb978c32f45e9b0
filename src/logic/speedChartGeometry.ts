import { chunk, zip } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';

import { findEventPointIndexes, type Position, toPathData } from './drawing';
import type { Ride, TrackPoint } from './ride';

export const SPEED_CHART_VIEW_BOX = { width: 300, height: 120 };

/** Leaves room for an event marker at the top and at either end. */
const PADDING = 5;
const MAX_VERTEX_COUNT = 150;
const AXIS_STEP_KMH = 10;
/** The axis is at least this multiple of the reference speed, so that their labels stay apart. */
const MIN_AXIS_RATIO = 1.25;

/** Speed against recording time, which excludes pauses, in `SPEED_CHART_VIEW_BOX` units. */
export type SpeedChartGeometry = {
  linePath: string;
  areaPath: string;
  referenceY: number;
  /** The top of the speed axis. */
  axisMax: { kmh: number; y: number };
  /** The peak of each overspeed event, which the averaged line can stay below. */
  eventPeaks: Position[];
};

type Sample = { elapsedMs: number; speedKmh: number };

function toSamples(track: readonly TrackPoint[]): Sample[] {
  let elapsedMs = 0;
  return track.map(({ timestampMs, segmentIndex, speedKmh }, index) => {
    const previousPoint = track[index - 1];
    if (previousPoint?.segmentIndex === segmentIndex) {
      elapsedMs += Math.max(0, timestampMs - previousPoint.timestampMs);
    }
    return { elapsedMs, speedKmh };
  });
}

/** Averages neighbouring samples down to at most `MAX_VERTEX_COUNT`. */
function averageSamples(samples: readonly Sample[]): Sample[] {
  return chunk(samples, Math.ceil(samples.length / MAX_VERTEX_COUNT)).map((bucket) => ({
    elapsedMs: meanBy(bucket, (sample) => sample.elapsedMs),
    speedKmh: meanBy(bucket, (sample) => sample.speedKmh),
  }));
}

/** Returns null when `track` spans no recording time. */
export function computeSpeedChartGeometry(
  ride: Ride,
  track: readonly TrackPoint[],
): SpeedChartGeometry | null {
  const samples = toSamples(track);
  const totalMs = samples.at(-1)?.elapsedMs ?? 0;
  if (totalMs === 0) return null;

  const lineSamples = averageSamples(samples);
  const eventPointIndexes = findEventPointIndexes(track, ride.overspeedEvents);
  const peakSamples = zip(ride.overspeedEvents, eventPointIndexes).map(([event, pointIndex]) => ({
    elapsedMs: samples[pointIndex]?.elapsedMs ?? totalMs,
    speedKmh: event.peakKmh,
  }));
  const highestKmh = Math.max(
    ride.refSpeedKmh * MIN_AXIS_RATIO,
    ...[...lineSamples, ...peakSamples].map((sample) => sample.speedKmh),
  );
  const axisMaxKmh = Math.ceil(highestKmh / AXIS_STEP_KMH) * AXIS_STEP_KMH;

  const { width, height } = SPEED_CHART_VIEW_BOX;
  const toY = (speedKmh: number): number => height - (speedKmh / axisMaxKmh) * (height - PADDING);
  const toPosition = ({ elapsedMs, speedKmh }: Sample): Position => ({
    x: PADDING + (elapsedMs / totalMs) * (width - 2 * PADDING),
    y: toY(speedKmh),
  });
  const line = lineSamples.map(toPosition);
  const baseline = [line.at(-1), line[0]].map((end) => ({ x: end?.x ?? 0, y: height }));

  return {
    linePath: toPathData([line]),
    areaPath: toPathData([[...line, ...baseline]]),
    referenceY: toY(ride.refSpeedKmh),
    axisMax: { kmh: axisMaxKmh, y: toY(axisMaxKmh) },
    eventPeaks: peakSamples.map(toPosition),
  };
}
