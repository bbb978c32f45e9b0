import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { windowed } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { createSampleRide } from '../../dev/samples/rides';
import { launchStores } from '../../tests/support/launchStores';
import { createRide, createTrack } from '../../tests/support/savedRides';
import { computeDistanceM } from './geo';
import { createGpx, getGpxFileName } from './gpx';

function parseXml(text) {
  return new DOMParser().parseFromString(text, 'text/xml');
}

function parseTrackFeature(text) {
  return gpx(parseXml(text)).features[0];
}

function computeLineDistanceM(positions) {
  const points = positions.map(([lon, lat]) => ({ lat, lon }));
  return sumBy(windowed(points, 2), ([from, to]) => computeDistanceM(from, to));
}

test('the document is GPX 1.1', () => {
  const root = parseXml(createGpx(createRide(), createTrack([{}, {}]), 'Ride')).documentElement;

  expect(root.getAttribute('version')).toBe('1.1');
  expect(root.namespaceURI).toBe('http://www.topografix.com/GPX/1/1');
});

test('times are in UTC', () => {
  const { properties } = parseTrackFeature(createGpx(createRide(), createTrack([{}, {}]), 'Ride'));

  expect(properties.coordinateProperties.times).toEqual([
    '2027-01-10T23:30:00.000Z',
    '2027-01-10T23:30:05.000Z',
  ]);
});

test('each pause starts a new segment', () => {
  const track = createTrack([0, 0, 0, 1, 1, 2, 2].map((segmentIndex) => ({ segmentIndex })));

  const { geometry } = parseTrackFeature(createGpx(createRide(), track, 'Ride'));

  expect(geometry.coordinates.map((segment) => segment.length)).toEqual([3, 2, 2]);
});

test('markup in the track name stays text', () => {
  const name = `ちりん </name> & "Tom's" <b>`;

  const { properties } = parseTrackFeature(createGpx(createRide(), createTrack([{}, {}]), name));

  expect(properties.name).toBe(name);
});

test('the distance of a stored ride, read back by togeojson, is within 3%', async () => {
  const { stores } = await launchStores();
  const { ride, track } = createSampleRide({ index: 1, startMs: 0, durationSec: 3600 });
  await stores.rideHistory.add(ride, track);

  const text = createGpx(ride, await stores.rideHistory.loadTrack(ride.id), 'Ride');

  const distanceM = sumBy(parseTrackFeature(text).geometry.coordinates, computeLineDistanceM);
  expect(Math.abs(distanceM / ride.distanceM - 1)).toBeLessThan(0.03);
});

test('the file is named after the local start time', () => {
  expect(getGpxFileName(createRide())).toBe('chirin-2027-01-11-0830.gpx');
});
