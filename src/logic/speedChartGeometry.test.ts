import { createRide, createTrack } from '../../tests/support/savedRides';
import { computeSpeedChartGeometry, SPEED_CHART_VIEW_BOX } from './speedChartGeometry';

function parseVertices(pathData) {
  return pathData
    .slice(1)
    .split('L')
    .map((vertex) => vertex.split(' ').map(Number));
}

function createRideWithEvent(peakKmh) {
  return createRide({
    overspeedEvents: [{ at: '2027-01-10T23:30:04.000Z', peakKmh, suspect: false }],
  });
}

test.each([0, 1])('a track of %d points has no chart', (pointCount) => {
  expect(
    computeSpeedChartGeometry(createRide(), createTrack(Array(pointCount).fill({}))),
  ).toBeNull();
});

test('riding at the reference speed lies on the reference line', () => {
  const track = createTrack([{ speedKmh: 20 }, { speedKmh: 20 }]);

  const { linePath, referenceY } = computeSpeedChartGeometry(createRide(), track);

  expect(parseVertices(linePath)[0][1]).toBeCloseTo(referenceY, 1);
});

test('a pause takes no width', () => {
  const resumeMs = Date.parse('2027-01-11T00:30:00Z');
  const track = createTrack([
    {},
    {},
    { segmentIndex: 1, timestampMs: resumeMs },
    { segmentIndex: 1, timestampMs: resumeMs + 5000 },
  ]);

  const [, [pauseX], [resumeX]] = parseVertices(
    computeSpeedChartGeometry(createRide(), track).linePath,
  );

  expect(resumeX).toBe(pauseX);
});

test('an event is marked at its time', () => {
  const { eventPeaks } = computeSpeedChartGeometry(
    createRideWithEvent(24),
    createTrack([{}, {}, {}]),
  );

  expect(eventPeaks).toMatchObject([{ x: SPEED_CHART_VIEW_BOX.width / 2 }]);
});

test('the axis reaches a peak that the saved points missed', () => {
  const { axisMax } = computeSpeedChartGeometry(createRideWithEvent(43), createTrack([{}, {}, {}]));

  expect(axisMax.kmh).toBe(50);
});

test('a ten-hour track is drawn with at most 150 vertices', () => {
  const { linePath } = computeSpeedChartGeometry(createRide(), createTrack(Array(7201).fill({})));

  expect(parseVertices(linePath).length).toBeLessThanOrEqual(150);
});
