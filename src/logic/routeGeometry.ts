import { findEventPointIndexes, type Position, toPathData } from './drawing';
import { computeDistanceM, type Coordinates } from './geo';
import type { Ride, TrackPoint } from './ride';

export const ROUTE_VIEW_BOX = { width: 320, height: 180 };

const PADDING = 12;
/** Keeps the GPS noise of a ride that went nowhere from filling the drawing. */
const MIN_EXTENT_M = 100;
/** Vertices closer than this, in view box units, are not distinguishable. */
const MIN_VERTEX_SPACING = 1.5;
const MAX_SCALE_BAR_WIDTH = 72;
const METRES_PER_DEGREE_LAT = computeDistanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

/** A north-up drawing of a track, in `ROUTE_VIEW_BOX` units. */
export type RouteGeometry = {
  /** SVG path data with one subpath for each segment. */
  routePath: string;
  /** SVG path data of the stretches above the reference speed. */
  overspeedPath: string;
  start: Position;
  finish: Position;
  scaleBar: { distanceM: number; width: number };
};

type Projection = { unitsPerMetre: number; project(point: Coordinates): Position };

/** Returns the equirectangular projection that centres `track` in the view box. */
function createProjection(track: readonly TrackPoint[]): Projection {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lon } of track) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
  }
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const metresPerDegreeLon = METRES_PER_DEGREE_LAT * Math.cos((centre.lat * Math.PI) / 180);
  const { width, height } = ROUTE_VIEW_BOX;
  const unitsPerMetre = Math.min(
    (width - 2 * PADDING) / Math.max((east - west) * metresPerDegreeLon, MIN_EXTENT_M),
    (height - 2 * PADDING) / Math.max((north - south) * METRES_PER_DEGREE_LAT, MIN_EXTENT_M),
  );
  return {
    unitsPerMetre,
    project: ({ lat, lon }) => ({
      x: width / 2 + (lon - centre.lon) * metresPerDegreeLon * unitsPerMetre,
      y: height / 2 - (lat - centre.lat) * METRES_PER_DEGREE_LAT * unitsPerMetre,
    }),
  };
}

/** Returns the longest bar that fits and is 1, 2 or 5 times a power of ten metres. */
function computeScaleBar(unitsPerMetre: number): RouteGeometry['scaleBar'] {
  const maxDistanceM = MAX_SCALE_BAR_WIDTH / unitsPerMetre;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxDistanceM));
  const multiplier = [5, 2].find((candidate) => candidate * magnitudeM <= maxDistanceM) ?? 1;
  const distanceM = multiplier * magnitudeM;
  return { distanceM, width: distanceM * unitsPerMetre };
}

/** Returns each run of consecutive edges that end at an included point. No edge spans a pause. */
function findRuns(
  track: readonly TrackPoint[],
  isIncluded: (point: TrackPoint, index: number) => boolean,
): TrackPoint[][] {
  const runs: TrackPoint[][] = [];
  let currentRun: TrackPoint[] | null = null;
  track.forEach((point, index) => {
    const previousPoint = track[index - 1];
    if (previousPoint?.segmentIndex !== point.segmentIndex || !isIncluded(point, index)) {
      currentRun = null;
    } else if (currentRun) {
      currentRun.push(point);
    } else {
      currentRun = [previousPoint, point];
      runs.push(currentRun);
    }
  });
  return runs;
}

/** Drops the vertices within `MIN_VERTEX_SPACING` of the last one kept, except the final one. */
function thinLine(line: readonly Position[]): Position[] {
  let kept: Position = { x: Infinity, y: Infinity };
  return line.filter((vertex, index) => {
    const isDistinct = Math.hypot(vertex.x - kept.x, vertex.y - kept.y) >= MIN_VERTEX_SPACING;
    if (isDistinct) kept = vertex;
    return isDistinct || index === line.length - 1;
  });
}

/** Returns null when `track` is empty. */
export function computeRouteGeometry(
  ride: Ride,
  track: readonly TrackPoint[],
): RouteGeometry | null {
  const firstPoint = track[0];
  const lastPoint = track.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const { project, unitsPerMetre } = createProjection(track);
  const drawRuns = (runs: TrackPoint[][]): string =>
    toPathData(runs.map((run) => thinLine(run.map(project))));
  // A short overspeed can fall between two saved points, so its event marks that edge too.
  const eventIndexes = new Set(findEventPointIndexes(track, ride.overspeedEvents));
  const isOverspeed = (point: TrackPoint, index: number): boolean =>
    point.speedKmh > ride.refSpeedKmh || eventIndexes.has(index);

  return {
    routePath: drawRuns(findRuns(track, () => true)),
    overspeedPath: drawRuns(findRuns(track, isOverspeed)),
    start: project(firstPoint),
    finish: project(lastPoint),
    scaleBar: computeScaleBar(unitsPerMetre),
  };
}
