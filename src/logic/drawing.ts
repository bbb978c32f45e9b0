import type { OverspeedEvent, TrackPoint } from './ride';

/** A position in an SVG view box, whose y axis points down. */
export type Position = { x: number; y: number };

/** Returns SVG path data with one subpath for each of `lines`. */
export function toPathData(lines: readonly (readonly Position[])[]): string {
  return lines
    .map((line) => `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
}

/**
 * Returns, for each of the chronological `events`, the index of the first point of `track` at or
 * after it, or of the last point.
 */
export function findEventPointIndexes(
  track: readonly TrackPoint[],
  events: readonly OverspeedEvent[],
): number[] {
  let index = 0;
  return events.map((event) => {
    const eventMs = Date.parse(event.at);
    while (index < track.length - 1 && (track[index]?.timestampMs ?? eventMs) < eventMs) index += 1;
    return index;
  });
}
