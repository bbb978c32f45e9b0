import { XMLParser, XMLValidator } from 'fast-xml-parser';

import type { Fix } from '@/logic/geo';

import { parseField, parseIsoTime, parseOptionalField } from './fields';

/** GPX has no accuracy field. This is typical of a phone or a bike computer outdoors. */
const ASSUMED_ACCURACY_M = 5;

type GpxPoint = {
  lat?: string;
  lon?: string;
  time?: string;
  speed?: string;
  extensions?: {
    speed?: string;
    accuracy_horizontal?: string;
    TrackPointExtension?: { speed?: string };
  };
};

type GpxDocument = { gpx?: { trk?: { trkseg?: { trkpt?: GpxPoint[] }[] }[] } };

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (tagName) => ['trk', 'trkseg', 'trkpt'].includes(tagName),
});

function toFix({ lat, lon, time, speed, extensions }: GpxPoint, pointIndex: number): Fix {
  const source = `track point ${pointIndex + 1}`;
  if (!time) throw new Error(`${source} has no <time>; a planned route cannot be replayed`);
  return {
    timestampMs: parseIsoTime(time, source),
    lat: parseField('latitude', lat, source),
    lon: parseField('longitude', lon, source),
    accuracyM:
      parseOptionalField('accuracy_m', extensions?.accuracy_horizontal, source) ??
      ASSUMED_ACCURACY_M,
    speedMps: parseOptionalField(
      'speed_mps',
      speed ?? extensions?.speed ?? extensions?.TrackPointExtension?.speed,
      source,
    ),
  };
}

export function parseGpxTrack(text: string): Fix[] {
  const xml = text.trimStart();
  const validation = XMLValidator.validate(xml);
  if (validation !== true)
    throw new Error(`line ${validation.err.line}: malformed XML (${validation.err.code})`);
  const { gpx }: GpxDocument = parser.parse(xml);
  return (gpx?.trk ?? [])
    .flatMap((track) => track.trkseg ?? [])
    .flatMap((segment) => segment.trkpt ?? [])
    .map(toFix);
}
