import { createRide } from '../../tests/support/savedRides';
import {
  computePeriodTotals,
  computeWeekTotals,
  computeWithinReferencePercent,
  getPeriod,
  groupRidesByMonth,
} from './rideTotals';

describe('getPeriod', () => {
  test.each([
    ['week', '2027-01-11', 0, '2027-01-11', '2027-01-17'],
    ['week', '2027-01-10', 0, '2027-01-04', '2027-01-10'],
    ['week', '2027-01-04', -1, '2026-12-28', '2027-01-03'],
    ['month', '2027-01-01', 0, '2027-01-01', '2027-01-31'],
    ['month', '2028-03-31', -1, '2028-02-01', '2028-02-29'],
  ])('the %s of %s at offset %d is %s to %s', (unit, today, offset, firstDay, lastDay) => {
    expect(getPeriod(unit, today, offset)).toEqual({ firstDay, lastDay });
  });
});

describe('computeWeekTotals', () => {
  test('adds up the rides of the week', () => {
    const rides = [createRide({ startedAt: '2027-01-17T14:59:00.000Z' }), createRide()];

    expect(computeWeekTotals(rides, '2027-01-13')).toMatchObject({
      rideCount: 2,
      distanceM: 15_000,
      durationSec: 3600,
      kcal: 240,
    });
  });

  test('assigns a ride to a week by its own UTC offset', () => {
    const sundayRideInLondon = createRide({ utcOffsetMinutes: 0 });

    expect(computeWeekTotals([sundayRideInLondon], '2027-01-11').rideCount).toBe(0);
  });
});

describe('computePeriodTotals', () => {
  test('gives the distance of every day, with or without rides', () => {
    const { days } = computePeriodTotals(
      [createRide(), createRide()],
      getPeriod('week', '2027-01-11'),
    );

    expect(days.map((day) => day.distanceM)).toEqual([15_000, 0, 0, 0, 0, 0, 0]);
  });

  test('lists each day once in a month with a daylight saving change', () => {
    const { days } = computePeriodTotals([], getPeriod('month', '2027-03-14'));

    expect(days.map(({ day }) => Number(day.slice(-2)))).toEqual(
      Array.from({ length: 31 }, (_, index) => index + 1),
    );
  });
});

test('groupRidesByMonth keeps the newest month first', () => {
  const rides = [
    createRide({ startedAt: '2026-12-31T15:00:00.000Z' }),
    createRide({ startedAt: '2026-12-31T14:00:00.000Z' }),
    createRide({ startedAt: '2026-12-01T00:00:00.000Z' }),
  ];

  expect(groupRidesByMonth(rides)).toMatchObject([
    { firstDay: '2027-01-01', distanceM: 7500 },
    { firstDay: '2026-12-01', distanceM: 15_000 },
  ]);
});

test.each([
  [0, 1800, 100],
  [1, 1800, 99],
  [108, 1800, 94],
  [0, 0, 100],
  [6, 5, 0],
])('%d s of overspeed in %d s is %d%% within reference', (overspeedSec, durationSec, expected) => {
  expect(computeWithinReferencePercent(createRide({ overspeedSec, durationSec }))).toBe(expected);
});
