/** Returns a finished 7.5 km ride that started on Monday 11 January 2027 at 08:30 in Tokyo. */
export function createRide(overrides = {}) {
  return {
    id: 'ride-1',
    startedAt: '2027-01-10T23:30:00.000Z',
    endedAt: '2027-01-11T00:00:00.000Z',
    utcOffsetMinutes: 540,
    durationSec: 1800,
    distanceM: 7500,
    avgKmh: 15,
    maxKmh: 18.4,
    kcal: 120,
    refSpeedKmh: 20,
    overspeedSec: 0,
    status: 'finished',
    interruptReason: 'none',
    overspeedEvents: [],
    ...overrides,
  };
}

/** Returns a track due north from the start of `createRide()`, with one point every 5 s and 100 m. */
export function createTrack(pointOverrides) {
  return pointOverrides.map((overrides, index) => ({
    lat: 35 + index * 0.0009,
    lon: 139,
    timestampMs: Date.parse('2027-01-10T23:30:00Z') + index * 5000,
    accuracyM: 5,
    speedKmh: 15,
    segmentIndex: 0,
    ...overrides,
  }));
}
