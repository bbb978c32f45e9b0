import { format } from 'date-fns/format';
import { groupBy } from 'es-toolkit/array';
import { escape } from 'html-escaper';

import type { Ride, TrackPoint } from './ride';
import { toTimestamp, toWallClock } from './time';

export const GPX_MIME_TYPE = 'application/gpx+xml';
export const GPX_UTI = 'com.topografix.gpx';

const COORDINATE_DIGITS = 5;

function formatPoint({ lat, lon, timestampMs }: TrackPoint): string {
  const position = `lat="${lat.toFixed(COORDINATE_DIGITS)}" lon="${lon.toFixed(COORDINATE_DIGITS)}"`;
  return `      <trkpt ${position}><time>${toTimestamp(timestampMs)}</time></trkpt>`;
}

/** Returns a GPX 1.1 document with UTC times and a new segment after each pause. */
export function createGpx(ride: Ride, track: readonly TrackPoint[], trackName: string): string {
  const segments = Object.values(groupBy(track, (point) => point.segmentIndex));
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Chirin" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata><time>${ride.startedAt}</time></metadata>`,
    '  <trk>',
    `    <name>${escape(trackName)}</name>`,
    '    <type>cycling</type>',
    ...segments.flatMap((points) => ['    <trkseg>', ...points.map(formatPoint), '    </trkseg>']),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}

/** Returns a name such as `chirin-2027-01-11-0830.gpx`, at the ride's own UTC offset. */
export function getGpxFileName({ startedAt, utcOffsetMinutes }: Ride): string {
  return `chirin-${format(toWallClock(startedAt, utcOffsetMinutes), 'yyyy-MM-dd-HHmm')}.gpx`;
}
