import { createSampleRide } from '../../dev/samples/rides';
import { createRide, createTrack } from '../../tests/support/savedRides';
import { computeDistanceM } from './geo';
import { computeRouteGeometry, ROUTE_VIEW_BOX } from './routeGeometry';

/** Returns the number of vertices in each subpath. */
function countVertices(pathData) {
  return pathData
    .split('M')
    .slice(1)
    .map((subpath) => subpath.split('L').length);
}

test('an empty track has no geometry', () => {
  expect(computeRouteGeometry(createRide(), [])).toBeNull();
});

test('a single point is centred', () => {
  const { start } = computeRouteGeometry(createRide(), createTrack([{}]));

  expect(start).toEqual({ x: ROUTE_VIEW_BOX.width / 2, y: ROUTE_VIEW_BOX.height / 2 });
});

test('north is up and east is right', () => {
  const { start, finish } = computeRouteGeometry(createRide(), createTrack([{}, { lon: 139.001 }]));

  expect(finish.y).toBeLessThan(start.y);
  expect(finish.x).toBeGreaterThan(start.x);
});

test.each([
  ['north', { lat: 35.02, lon: 139 }],
  ['east', { lat: 35, lon: 139.02 }],
])('the scale bar measures a ride due %s correctly', (_direction, destination) => {
  const track = createTrack([{}, destination]);

  const { start, finish, scaleBar } = computeRouteGeometry(createRide(), track);

  const barCount = Math.hypot(finish.x - start.x, finish.y - start.y) / scaleBar.width;
  expect(barCount * scaleBar.distanceM).toBeCloseTo(computeDistanceM(track[0], track[1]), 0);
});

test('no line crosses a pause', () => {
  const track = createTrack([{}, {}, {}, { segmentIndex: 1 }, { segmentIndex: 1 }]);

  expect(countVertices(computeRouteGeometry(createRide(), track).routePath)).toEqual([3, 2]);
});

test('each stretch above the reference speed is marked', () => {
  const track = createTrack([15, 25, 25, 20, 15, 21].map((speedKmh) => ({ speedKmh })));

  expect(countVertices(computeRouteGeometry(createRide(), track).overspeedPath)).toEqual([3, 2]);
});

test('an overspeed event between two saved points is marked', () => {
  const ride = createRide({
    overspeedEvents: [{ at: '2027-01-10T23:30:08.000Z', peakKmh: 24, suspect: false }],
  });

  const { overspeedPath } = computeRouteGeometry(ride, createTrack([{}, {}, {}, {}]));

  expect(countVertices(overspeedPath)).toEqual([2]);
});

test('a ten-hour route is drawn with under 1,000 vertices', () => {
  const { ride, track } = createSampleRide({ index: 0, startMs: 0, durationSec: 36_000 });

  expect(countVertices(computeRouteGeometry(ride, track).routePath)[0]).toBeLessThan(1000);
});
